import type { ReactNode } from "react";
import { CheckboxField, TextField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import { HONEYPOT_FIELD_NAME } from "../contactForm.ts";

export function ContactFields({ educatorName }: { educatorName: string }): ReactNode {
  const { t } = usePage();
  return (
    <>
      <TextField name="name" label={t("website.name")} autoComplete="name" />
      <TextField name="email" type="email" label={t("website.email")} autoComplete="email" />
      <TextField
        name="phone"
        type="tel"
        label={t("leads.phone")}
        placeholder="(11) 98765-4321"
        autoComplete="tel"
      />
      <input className="honeypot" name={HONEYPOT_FIELD_NAME} autoComplete="off" />
      <CheckboxField name="consent" label={t("leads.consent", { educatorName })} />
    </>
  );
}
