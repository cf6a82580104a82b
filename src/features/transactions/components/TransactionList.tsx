import { useState, type ReactElement, type ReactNode } from "react";
import type { Schema } from "@/services/api";
import { CardSegment, QueryBoundary, VirtualList } from "@/shared/components";
import { playSelectionHaptic } from "@/shared/utils";
import {
  useTransactions,
  type TransactionFilter,
  type TransactionPage,
} from "../hooks/transactionQueries";
import { createListItems, type ListItem } from "../utils/listItems";
import { DayHeading } from "./DayHeading";
import { SelectionBar } from "./SelectionBar";
import { TransactionRow } from "./TransactionRow";
import { TransactionSheet } from "./TransactionSheet";

interface TransactionListProps {
  clientId: string;
  filter: TransactionFilter;
  emptyState: ReactElement;
  renderHeader?(page: TransactionPage): ReactNode;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[] | null): void;
}

export function TransactionList({
  clientId,
  filter,
  emptyState,
  renderHeader,
  selectedIds,
  onSelectionChange,
}: TransactionListProps): ReactNode {
  const query = useTransactions(clientId, filter);
  const [openTransaction, setOpenTransaction] = useState<Schema<"Transaction"> | null>(null);

  function toggleSelection(id: string): void {
    playSelectionHaptic();
    onSelectionChange(
      selectedIds?.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...(selectedIds ?? []), id],
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "day")
      return <DayHeading date={item.date} totalCents={item.totalCents} showsYear={!filter.month} />;
    const { transaction } = item;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <TransactionRow
          transaction={transaction}
          isSelected={selectedIds?.includes(transaction.id)}
          onPress={() =>
            selectedIds ? toggleSelection(transaction.id) : setOpenTransaction(transaction)
          }
          onLongPress={() => toggleSelection(transaction.id)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <QueryBoundary query={query}>
        {(page) => {
          const items = createListItems(page.items, page.dayTotals);
          return (
            <VirtualList
              key={JSON.stringify(filter)}
              query={query}
              data={items}
              renderItem={renderItem}
              keyExtractor={(item) => item.key}
              getItemType={(item) => item.type}
              stickyHeaderIndices={items.flatMap((item, index) =>
                item.type === "day" ? index : [],
              )}
              header={renderHeader?.(page)}
              emptyState={emptyState}
            />
          );
        }}
      </QueryBoundary>
      {selectedIds && (
        <SelectionBar
          clientId={clientId}
          selectedIds={selectedIds}
          onClose={() => onSelectionChange(null)}
        />
      )}
      {openTransaction && (
        <TransactionSheet
          clientId={clientId}
          transaction={openTransaction}
          onClose={() => setOpenTransaction(null)}
        />
      )}
    </>
  );
}
