import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { PagedList, QueryBoundary, ScreenLayout } from "@/shared/components";
import { ListRow, StateMessage } from "@/shared/design";
import { useRules } from "../hooks/ruleQueries";
import { RuleSheet } from "./RuleSheet";

export function RulesScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const query = useRules(clientId);
  const [openRule, setOpenRule] = useState<Schema<"MerchantRule"> | null>(null);

  function renderRow(rule: Schema<"MerchantRule">): ReactNode {
    return (
      <ListRow
        leading={<CategoryAvatar category={rule.category} />}
        title={rule.merchantName}
        subtitle={`${t(rule.isInflow ? "transactions.moneyIn" : "transactions.moneyOut")} · ${rule.category.name}`}
        onPress={() => setOpenRule(rule)}
      />
    );
  }

  const emptyState = (
    <StateMessage
      icon="tag-check-outline"
      title={t("review.rules.emptyTitle")}
      description={t("review.rules.emptyDescription")}
    />
  );
  return (
    <ScreenLayout title={t("review.rules.title")}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(rule) => rule.id}
            renderRow={renderRow}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
      {openRule && (
        <RuleSheet clientId={clientId} rule={openRule} onClose={() => setOpenRule(null)} />
      )}
    </ScreenLayout>
  );
}
