import type { ReactNode } from "react";
import { TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";

/** Includes the e-mail so that a password manager saves the pair. */
export function NewPasswordFields({ email }: { email: string }): ReactNode {
  const { t } = usePage();
  return (
    <>
      <TextField
        name="username"
        label={t("website.email")}
        defaultValue={email}
        autoComplete="username"
        readOnly
      />
      <TextField
        name="password"
        type="password"
        label={t("website.newPassword")}
        hint={t("website.passwordHint")}
        autoComplete="new-password"
      />
    </>
  );
}
