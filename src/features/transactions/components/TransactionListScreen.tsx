import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AmountVisibilityButton, MonthPicker, ScreenLayout, Toolbar } from "@/shared/components";
import { StateMessage } from "@/shared/design";
import type { TransactionFilter } from "../hooks/transactionQueries";
import { TransactionList } from "./TransactionList";

/** The transactions behind a total. */
export function TransactionListScreen({
  route,
}: StaticScreenProps<{ clientId: string; title: string; filter: TransactionFilter }>): ReactNode {
  const { clientId, title, filter } = route.params;
  const { t } = useTranslation();
  const [month, setMonth] = useState(filter.month);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  return (
    <ScreenLayout title={title} actions={<AmountVisibilityButton />}>
      {month !== undefined && (
        <Toolbar>
          <MonthPicker month={month} onChange={setMonth} />
        </Toolbar>
      )}
      <TransactionList
        clientId={clientId}
        filter={{ ...filter, month }}
        emptyState={
          <StateMessage
            icon="receipt-text-outline"
            title={t("transactions.count", { count: 0 })}
            description={t("transactions.tryAnotherMonth")}
          />
        }
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </ScreenLayout>
  );
}
