import type { ReactNode } from "react";
import {
  BANK_ACCOUNT_TYPES,
  type Billing,
  type BillingAccount,
  type BillingErrorCode,
} from "../../../providers/billing/Billing.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { CheckboxField, Form, SelectField, TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import { getPublicValues } from "./accountForm.ts";

interface PaymentAccountPageProps {
  /** Null when billing is not configured. */
  banks: Billing["banks"] | null;
  linkedCredentials: BillingAccount | undefined;
  state?: FormState;
  failure?: BillingErrorCode;
}

function CredentialsForm({
  banks,
  linkedCredentials,
  state,
  failure,
}: PaymentAccountPageProps): ReactNode {
  const { t } = usePage();
  const bankOptions = (banks ?? [])
    .filter(({ id }) => id === (linkedCredentials?.bankId ?? id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const typeOptions = BANK_ACCOUNT_TYPES.map((value) => ({
    value,
    label: t(`billing.account.types.${value}`),
  }));
  return (
    <Form
      hasFiles
      state={state ?? (linkedCredentials && { values: getPublicValues(linkedCredentials) })}
      submitLabel={t("billing.account.submit")}
    >
      <SelectField name="bankId" label={t("billing.account.bank")} options={bankOptions} />
      <TextField
        name="pixKey"
        label={t("billing.account.pixKey")}
        readOnly={Boolean(linkedCredentials)}
        autoComplete="off"
      />
      <TextField
        name="merchantCity"
        label={t("billing.account.city")}
        autoComplete="address-level2"
      />
      <TextField name="clientId" label="Client ID" autoComplete="off" />
      <TextField name="clientSecret" type="password" label="Client secret" autoComplete="off" />
      <TextField
        name="certificate"
        type="file"
        label={t("billing.account.certificate")}
        hint={t("billing.account.certificateHint")}
      />
      <TextField name="privateKey" type="file" label={t("billing.account.privateKey")} />
      <TextField
        name="passphrase"
        type="password"
        label={t("billing.account.passphrase")}
        autoComplete="off"
      />
      <TextField
        name="applicationKey"
        type="password"
        label={t("billing.account.applicationKey")}
        autoComplete="off"
      />
      <h2>{t("billing.account.subscriptions")}</h2>
      <p className="muted">{t("billing.account.subscriptionsDescription")}</p>
      <TextField name="branch" label={t("billing.account.branch")} inputMode="numeric" />
      <TextField name="accountNumber" label={t("billing.account.number")} />
      <SelectField name="accountType" label={t("billing.account.type")} options={typeOptions} />
      <TextField name="agreement" label={t("billing.account.agreement")} />
      {failure === "webhook_in_use" && (
        <CheckboxField name="replacesWebhook" label={t("billing.account.replaceWebhook")} />
      )}
    </Form>
  );
}

export function PaymentAccountPage(props: PaymentAccountPageProps): ReactNode {
  const { banks, linkedCredentials, state, failure } = props;
  const { t } = usePage();
  if (!banks)
    return (
      <CardPage title={t("billing.account.title")} description={t("billing.account.unavailable")} />
    );
  return (
    <CardPage title={t("billing.account.title")} description={t("billing.account.description")}>
      {failure && (
        <p className="notice warning" role="alert">
          {t(`billing.account.failures.${failure}`)}
        </p>
      )}
      {linkedCredentials ? (
        <>
          {!state && (
            <p className="notice">
              {t("billing.account.linked", { pixKey: linkedCredentials.pixKey })}
            </p>
          )}
          <details open={Boolean(state)}>
            <summary>{t("billing.account.update")}</summary>
            <CredentialsForm {...props} />
          </details>
          <details>
            <summary>{t("billing.account.unlink")}</summary>
            <Form
              action="/account/payments/unlink"
              submitLabel={t("billing.account.confirmUnlink")}
              submitVariant="danger"
            >
              <p className="muted">{t("billing.account.unlinkDescription")}</p>
            </Form>
          </details>
        </>
      ) : (
        <CredentialsForm {...props} />
      )}
    </CardPage>
  );
}
