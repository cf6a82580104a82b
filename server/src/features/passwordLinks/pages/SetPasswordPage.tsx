import type { ReactNode } from "react";
import type { PasswordLink } from "../../../db/tables/credentials.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import { NewPasswordFields } from "../../users/pages/NewPasswordFields.tsx";
import { TimeZoneField } from "../../users/pages/TimeZoneField.tsx";

export function SetPasswordPage({
  link,
  state,
}: {
  link: PasswordLink;
  state?: FormState;
}): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t("passwordLinks.choosePassword")}
      description={t(`passwordLinks.${link.purpose}.chooseDescription`)}
    >
      <Form state={state} submitLabel={t(`passwordLinks.${link.purpose}.submit`)}>
        <NewPasswordFields email={link.email} />
        {link.purpose === "sign_up" && <TimeZoneField />}
      </Form>
    </CardPage>
  );
}
