import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Button, Text } from "@/shared/design";
import { FormChoiceField, FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showErrorToast, showToast } from "@/shared/utils";
import { useSaveCategory, useToggleArchived, type CategoryFields } from "../hooks/categoryQueries";
import { CATEGORY_KINDS, CUSTOM_ICONS, type CustomIcon } from "../utils/categoryAppearance";

interface CategoryFormSheetProps {
  /** The category to edit. Without it, the sheet adds one. */
  category?: Schema<"Category">;
  onClose(): void;
}

export function CategoryFormSheet({ category, onClose }: CategoryFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveCategory = useSaveCategory(category?.id);
  const toggleArchived = useToggleArchived();

  function handleSaved(): void {
    showToast(t("common.saved"));
    onClose();
  }

  const form = useSubmittableForm<CategoryFields>({
    defaultValues: {
      name: category?.name ?? "",
      kind: category?.kind ?? "expense",
      icon: category?.icon ?? "tag",
    },
    onSubmit: (fields) => saveCategory.mutateAsync(fields).then(handleSaved),
  });
  const kindOptions = CATEGORY_KINDS.map((value) => ({
    value,
    label: t(`categories.kinds.${value}`),
  }));
  const iconOptions = (Object.keys(CUSTOM_ICONS) as CustomIcon[]).map((value) => ({
    value,
    icon: CUSTOM_ICONS[value],
    label: t(`categories.icons.${value}`),
  }));
  return (
    <FormSheet
      form={form}
      title={t(category ? "categories.edit" : "categories.add")}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label={t("common.name")} />
      {!category && (
        <FormChoiceField
          form={form}
          name="kind"
          label={t("common.type")}
          hint={t("categories.kindHint")}
          options={kindOptions}
          isSegmented
        />
      )}
      {!category?.key && (
        <FormChoiceField
          form={form}
          name="icon"
          label={t("categories.icon")}
          options={iconOptions}
        />
      )}
      {category && !category.isSystem && (
        <>
          <Text color="onSurfaceVariant">{t("categories.archiveHint")}</Text>
          <Button
            requiresConnection
            variant="tonal"
            icon={category.isArchived ? "archive-arrow-up-outline" : "archive-outline"}
            label={t(category.isArchived ? "categories.restore" : "categories.archive")}
            isLoading={toggleArchived.isPending}
            onPress={() => toggleArchived.mutateAsync(category).then(handleSaved, showErrorToast)}
          />
        </>
      )}
    </FormSheet>
  );
}
