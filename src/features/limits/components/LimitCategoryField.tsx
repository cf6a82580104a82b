import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCategoryAppearance, useCategories } from "@/features/categories";
import { QueryBoundary } from "@/shared/components";
import { Chip, ChipGroup } from "@/shared/design";
import { ExpandableField, useFormField, type SubmittableForm } from "@/shared/forms";
import { useColors } from "@/shared/hooks";
import type { LimitFields } from "../hooks/limitQueries";

interface LimitCategoryFieldProps {
  form: SubmittableForm<LimitFields>;
  /** The categories that already have a limit. */
  excludedIds: string[];
}

export function LimitCategoryField({ form, excludedIds }: LimitCategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useCategories();
  const { value, onChange, labels } = useFormField<LimitFields, string>({
    form,
    name: "categoryId",
    label: t("common.category"),
  });
  const categories = (query.data ?? []).filter(
    ({ id, kind, isArchived, isSystem }) =>
      kind === "expense" && !isArchived && !isSystem && !excludedIds.includes(id),
  );

  function renderChips(collapsePicker: () => void): ReactNode {
    return categories.map((category) => {
      const { icon, accent } = getCategoryAppearance(category);
      return (
        <Chip
          key={category.id}
          label={category.name}
          icon={icon}
          iconTint={colors.category[accent].chart}
          isSelected={category.id === value}
          onPress={() => {
            onChange(category.id);
            collapsePicker();
          }}
        />
      );
    });
  }

  return (
    <ExpandableField
      {...labels}
      valueText={categories.find(({ id }) => id === value)?.name ?? t("limits.chooseCategory")}
      renderPicker={(collapsePicker) => (
        <QueryBoundary query={query}>
          {() => <ChipGroup>{renderChips(collapsePicker)}</ChipGroup>}
        </QueryBoundary>
      )}
    />
  );
}
