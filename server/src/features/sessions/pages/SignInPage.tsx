import type { ReactNode } from "react";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { Form, TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";

export function SignInPage({ state }: { state?: FormState }): ReactNode {
  const { t } = usePage();
  return (
    <CardPage title={t("profile.signIn.title")} description={t("profile.signIn.description")}>
      <Form state={state} submitLabel={t("profile.signIn.submit")}>
        <TextField name="email" type="email" label={t("website.email")} autoComplete="username" />
        <TextField
          name="password"
          type="password"
          label={t("website.password")}
          autoComplete="current-password"
        />
      </Form>
      <a className="button text" href="/password-reset">
        {t("profile.signIn.forgotPassword")}
      </a>
      <a className="button text" href="/sign-up">
        {t("landing.signUp")}
      </a>
    </CardPage>
  );
}
