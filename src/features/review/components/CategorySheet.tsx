import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryChips } from "@/features/categories";
import { ModalSheet, type ModalSheetProps } from "@/shared/components";
import { Text } from "@/shared/design";
import { SubmitButton, useFormField, useSubmittableForm } from "@/shared/forms";

interface CategorySheetProps extends Pick<
  ModalSheetProps,
  "title" | "subtitle" | "actions" | "onClose" | "children"
> {
  clientId: string;
  isInflow: boolean;
  initialCategoryId?: string;
  /** Shown above the chips; `children` go below them. */
  summary?: ReactNode;
  onSave(categoryId: string): Promise<unknown>;
}

type CategoryValues = { categoryId: string };

export function CategorySheet({
  clientId,
  isInflow,
  initialCategoryId,
  summary,
  onSave,
  children,
  ...sheetProps
}: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<CategoryValues>({
    defaultValues: { categoryId: initialCategoryId },
    onSubmit: ({ categoryId }) => onSave(categoryId),
  });
  const { value, onChange, labels } = useFormField<CategoryValues, string | undefined>({
    form,
    name: "categoryId",
    label: t("common.category"),
  });
  return (
    <ModalSheet {...sheetProps} footer={<SubmitButton form={form} label={t("common.save")} />}>
      {summary}
      <CategoryChips
        clientId={clientId}
        isInflow={isInflow}
        selectedId={value}
        onSelect={onChange}
      />
      {labels.error !== undefined && (
        <Text role="alert" color="negative">
          {t("review.chooseCategory")}
        </Text>
      )}
      {children}
    </ModalSheet>
  );
}
