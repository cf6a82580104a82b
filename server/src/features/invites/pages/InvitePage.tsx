import type { ReactNode } from "react";
import type { ClientRecord } from "../../../db/clientRecords.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { CheckboxField, Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import { NewPasswordFields } from "../../users/pages/NewPasswordFields.tsx";

interface InvitePageProps {
  client: ClientRecord;
  state?: FormState;
}

export function InvitePage({ client, state }: InvitePageProps): ReactNode {
  const { t } = usePage();
  const names = { clientName: client.name, educatorName: client.educatorName };
  return (
    <CardPage title={t("invites.title", names)} description={t("invites.description", names)}>
      <Form state={state} submitLabel={t("invites.submit")}>
        <NewPasswordFields email={client.email} />
        <CheckboxField name="consent" label={t("invites.consent", names)} />
      </Form>
    </CardPage>
  );
}
