import type { ReactNode } from "react";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { Form, TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import type { LinkPurpose } from "../purposes.ts";

export function RequestLinkPage({
  purpose,
  state,
}: {
  purpose: LinkPurpose;
  state?: FormState;
}): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t(`passwordLinks.${purpose}.title`)}
      description={t(`passwordLinks.${purpose}.description`)}
    >
      <Form state={state} submitLabel={t("passwordLinks.sendLink")}>
        {purpose === "sign_up" && (
          <TextField name="name" label={t("website.name")} autoComplete="name" />
        )}
        <TextField name="email" type="email" label={t("website.email")} autoComplete="email" />
      </Form>
      {purpose === "sign_up" && <small className="muted">{t("passwordLinks.clientNote")}</small>}
    </CardPage>
  );
}

export function LinkSentPage({
  purpose,
  email,
}: {
  purpose: LinkPurpose;
  email: string;
}): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t("passwordLinks.sentTitle")}
      description={t(`passwordLinks.${purpose}.sent`, { email })}
    />
  );
}
