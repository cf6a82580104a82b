import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormChoiceField, FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useSaveLead, type LeadFields } from "../hooks/leadQueries";
import { getSourceLabel, type Lead } from "../utils/leads";

const OFFERED_SOURCES = ["referral", "instagram", "whatsapp", "event", "manual"];
const EMPTY_FIELDS = { name: "", email: "", phone: "", source: "manual", notes: "" };

interface LeadFormSheetProps {
  /** The lead to edit. Without it, the sheet adds one. */
  lead?: Lead;
  onClose(): void;
}

export function LeadFormSheet({ lead, onClose }: LeadFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveLead = useSaveLead(lead?.id);
  const { name, email, phone, source, notes } = lead ?? EMPTY_FIELDS;
  const form = useSubmittableForm<LeadFields>({
    defaultValues: { name, email, phone, source, notes },
    async onSubmit(fields) {
      await saveLead.mutateAsync(fields);
      showToast(lead ? t("common.saved") : t("leads.added", { name: fields.name }));
      onClose();
    },
  });
  const sourceOptions = [...new Set([...OFFERED_SOURCES, source])].map((value) => ({
    value,
    label: getSourceLabel(value, t),
  }));
  return (
    <FormSheet form={form} title={t(lead ? "leads.edit" : "leads.add")} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t("common.name")}
        nextField="email"
      />
      <FormTextField
        form={form}
        name="email"
        kind="email"
        errorMessages={{ already_exists: t("leads.emailTaken") }}
        label={t("common.email")}
        nextField="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t("common.phone")}
        nextField="notes"
        isOptional
      />
      <FormChoiceField
        form={form}
        name="source"
        label={t("leads.source")}
        options={sourceOptions}
      />
      <FormTextField
        form={form}
        name="notes"
        kind="multiline"
        label={t("leads.notes")}
        isOptional
      />
    </FormSheet>
  );
}
