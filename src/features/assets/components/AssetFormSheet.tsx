import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RecordFields, RecordFormProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { SheetRows } from "@/shared/components";
import { SwitchRow } from "@/shared/design";
import {
  FormMoneyField,
  FormMonthField,
  FormSheet,
  FormTextField,
  useSubmittableForm,
} from "@/shared/forms";

export function AssetFormSheet({
  record: asset,
  entryMonth,
  sheetProps,
  onSave,
}: RecordFormProps<Schema<"Asset">>): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<RecordFields<"assets">>({
    defaultValues: {
      name: asset?.name ?? "",
      isEmergencyReserve: asset?.isEmergencyReserve ?? false,
      ...(!asset && { valueCents: undefined, month: entryMonth }),
    },
    onSubmit: onSave,
  });
  const { field: reserveField } = useController({
    control: form.control,
    name: "isEmergencyReserve",
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <FormTextField
        form={form}
        name="name"
        label={t("common.name")}
        placeholder={t("assets.namePlaceholder")}
        nextField={asset ? undefined : "valueCents"}
      />
      {!asset && <FormMoneyField form={form} name="valueCents" label={t("assets.amount")} />}
      {!asset && <FormMonthField form={form} name="month" label={t("tracking.asOf")} />}
      <SheetRows>
        <SwitchRow
          title={t("assets.reserve")}
          subtitle={t("assets.reserveHint")}
          isOn={Boolean(reserveField.value)}
          onChange={reserveField.onChange}
        />
      </SheetRows>
    </FormSheet>
  );
}
