import type { ReactNode } from "react";
import type { SessionUser } from "../../../http/access.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { Form, TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";

export function DeletionPage({ user, state }: { user: SessionUser; state?: FormState }): ReactNode {
  const { t } = usePage();
  return (
    <CardPage title={t("profile.deletion.title")} description={t(`profile.deletion.${user.role}`)}>
      <Form state={state} submitLabel={t("profile.deletion.submit")} submitVariant="danger">
        <TextField
          name="password"
          type="password"
          label={t("profile.currentPassword")}
          autoComplete="current-password"
        />
      </Form>
      <a className="button text" href="/account">
        {t("profile.deletion.cancel")}
      </a>
    </CardPage>
  );
}

export function DeletedPage(): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t("profile.deletion.doneTitle")}
      description={t("profile.deletion.doneDescription")}
    />
  );
}
