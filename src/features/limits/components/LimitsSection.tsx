import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { MenuSheet, MonthPicker, QueryBoundary, ScrollPage, Toolbar } from "@/shared/components";
import { Card, FloatingButton, StateMessage } from "@/shared/design";
import { useIsEducator, useSelectedMonth, type ClientSectionProps } from "@/shared/hooks";
import { useLimits, type LimitList } from "../hooks/limitQueries";
import { useOpenCategoryTransactions } from "../hooks/useOpenCategoryTransactions";
import { LimitFormSheet, type LimitFormSubject } from "./LimitFormSheet";
import { LimitRow } from "./LimitRow";
import { LimitTotalsCard } from "./LimitTotalsCard";
import { SuggestionsCard } from "./SuggestionsCard";

export function LimitsSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const [month, setMonth] = useSelectedMonth(clientId);
  const query = useLimits(clientId);
  const openTransactions = useOpenCategoryTransactions(clientId, month);
  const [menuLimit, setMenuLimit] = useState<Schema<"Limit"> | null>(null);
  const [openForm, setOpenForm] = useState<LimitFormSubject | null>(null);

  function renderLimits(list: LimitList): ReactNode {
    if (list.items.length === 0) {
      return (
        <StateMessage
          icon="gauge"
          title={t("limits.emptyTitle")}
          description={t(isEducator ? "limits.emptyForEducator" : "limits.emptyForClient")}
        />
      );
    }
    return (
      <>
        <LimitTotalsCard list={list} />
        <Card isList>
          {list.items.map((limit) => (
            <LimitRow
              key={limit.id}
              limit={limit}
              hasTransactions={list.hasTransactions}
              onPress={() => (isEducator ? setMenuLimit(limit) : openTransactions(limit.category))}
            />
          ))}
        </Card>
      </>
    );
  }

  return (
    <>
      <Toolbar>
        <MonthPicker month={month} onChange={setMonth} />
      </Toolbar>
      <QueryBoundary hasHero query={query}>
        {(list) => (
          <ScrollPage onRefresh={query.refetch}>
            {renderLimits(list)}
            {isEducator && (
              <SuggestionsCard
                suggestions={list.suggestions}
                onSelect={(initialSuggestion) => setOpenForm({ initialSuggestion })}
              />
            )}
          </ScrollPage>
        )}
      </QueryBoundary>
      {isEducator && <FloatingButton label={t("limits.add")} onPress={() => setOpenForm({})} />}
      {menuLimit && (
        <MenuSheet
          title={menuLimit.category.name}
          onClose={() => setMenuLimit(null)}
          items={[
            {
              icon: "receipt-text-outline",
              title: t("limits.seeTransactions"),
              onPress: () => openTransactions(menuLimit.category),
            },
            {
              icon: "pencil-outline",
              title: t("limits.edit"),
              requiresConnection: true,
              onPress: () => setOpenForm({ limit: menuLimit }),
            },
          ]}
        />
      )}
      {openForm && (
        <LimitFormSheet {...openForm} clientId={clientId} onClose={() => setOpenForm(null)} />
      )}
    </>
  );
}
