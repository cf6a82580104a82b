import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormChoiceField, FormTextField, type SubmittableForm } from "@/shared/forms";
import type { AccountFields } from "../hooks/accountQueries";
import { ACCOUNT_APPEARANCES } from "./AccountAvatar";

const ACCOUNT_TYPES = ["checking", "credit_card", "savings", "investment"] as const;

export function AccountFormFields({ form }: { form: SubmittableForm<AccountFields> }): ReactNode {
  const { t } = useTranslation();
  const typeOptions = ACCOUNT_TYPES.map((value) => ({
    value,
    label: t(`accounts.types.${value}`),
    icon: ACCOUNT_APPEARANCES[value].icon,
  }));
  return (
    <>
      <FormChoiceField form={form} name="type" label={t("common.type")} options={typeOptions} />
      <FormTextField
        form={form}
        name="name"
        label={t("common.name")}
        placeholder={t("accounts.namePlaceholder")}
      />
    </>
  );
}
