import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Chip, ChipGroup, FieldFrame, Stack } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { useCategories, useFrequentCategories } from "../hooks/categoryQueries";
import { CATEGORY_KINDS, getCategoryAppearance } from "../utils/categoryAppearance";

interface CategoryChipsProps {
  clientId: string;
  /** Decides which categories are offered first. */
  isInflow: boolean;
  selectedId: string | undefined;
  onSelect(categoryId: string): void;
}

/** The client's most used categories as one-tap chips, which expand to all of them. */
export function CategoryChips({
  clientId,
  isInflow,
  selectedId,
  onSelect,
}: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: categories = [] } = useCategories();
  const frequentCategories =
    useFrequentCategories(clientId).data?.[isInflow ? "inflow" : "outflow"] ?? [];
  const [initialId] = useState(selectedId);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderChip(category: Schema<"Category">): ReactNode {
    const { icon, accent } = getCategoryAppearance(category);
    return (
      <Chip
        key={category.id}
        requiresConnection
        label={category.name}
        icon={icon}
        iconTint={colors.category[accent].chart}
        isSelected={category.id === selectedId}
        onPress={() => onSelect(category.id)}
      />
    );
  }

  if (isExpanded) {
    const selectableCategories = categories.filter(
      ({ isArchived, key }) => !isArchived && key !== "uncategorized",
    );
    return (
      <Stack>
        {CATEGORY_KINDS.map((kind) => (
          <FieldFrame key={kind} label={t(`categories.groups.${kind}`)}>
            <ChipGroup>
              {selectableCategories.filter((category) => category.kind === kind).map(renderChip)}
            </ChipGroup>
          </FieldFrame>
        ))}
      </Stack>
    );
  }
  const currentCategories = categories.filter(
    ({ id }) =>
      [initialId, selectedId].includes(id) &&
      !frequentCategories.some((frequent) => frequent.id === id),
  );
  return (
    <FieldFrame label={t("common.category")}>
      <ChipGroup>
        {[...currentCategories, ...frequentCategories].map(renderChip)}
        <Chip
          icon="dots-horizontal"
          label={t("categories.all")}
          onPress={() => setIsExpanded(true)}
        />
      </ChipGroup>
    </FieldFrame>
  );
}
