import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { Card, Icon, ListRow } from "@/shared/design";
import { useMoneyFormatter } from "@/shared/hooks";

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionsCardProps {
  suggestions: Schema<"LimitSuggestion">[];
  onSelect(suggestion: Schema<"LimitSuggestion">): void;
}

/** The first suggestions whose category has no limit yet. */
export function SuggestionsCard({ suggestions, onSelect }: SuggestionsCardProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const openSuggestions = suggestions.filter((suggestion) => !suggestion.hasLimit);
  if (openSuggestions.length === 0) return null;
  return (
    <Card isList title={t("limits.suggestions")}>
      {openSuggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <ListRow
          key={suggestion.category.id}
          requiresConnection
          leading={<CategoryAvatar category={suggestion.category} />}
          title={suggestion.category.name}
          subtitle={t("limits.average", { amount: formatMoney(suggestion.averageCents) })}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </Card>
  );
}
