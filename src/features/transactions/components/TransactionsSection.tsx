import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ImportButton } from "@/features/imports";
import { ReviewNotice } from "@/features/review";
import { MonthPicker, NoResults, Toolbar } from "@/shared/components";
import { Button, Chip, ChipGroup, IconButton, Row, SearchBar, StateMessage } from "@/shared/design";
import {
  useDateFormatter,
  useDebouncedValue,
  useSelectedMonth,
  type ClientSectionProps,
} from "@/shared/hooks";
import type { TransactionFilter } from "../hooks/transactionQueries";
import { FilterChips } from "./FilterChips";
import { TransactionFormSheet } from "./TransactionFormSheet";
import { TransactionList } from "./TransactionList";
import { TransactionMenuButton } from "./TransactionMenuButton";

export function TransactionsSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [month, setMonth] = useSelectedMonth(clientId);
  const [filter, setFilter] = useState<TransactionFilter>({});
  /** Null while the search bar is closed. */
  const [typedSearch, setTypedSearch] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const search = useDebouncedValue(typedSearch);

  function clearFilters(): void {
    setFilter({});
    setTypedSearch(null);
  }

  const monthActions = (
    <>
      <IconButton
        icon="magnify"
        label={t("transactions.search")}
        onPress={() => setTypedSearch("")}
      />
      <TransactionMenuButton
        clientId={clientId}
        month={month}
        onStartSelection={() => setSelectedIds([])}
      />
    </>
  );
  const emptyMonth = (
    <StateMessage
      icon="receipt-text-outline"
      title={t("transactions.emptyTitle", { month: formatDate(month, "monthName") })}
      description={t("transactions.emptyDescription")}
    />
  );
  return (
    <>
      <Toolbar>
        {typedSearch === null ? (
          <MonthPicker month={month} onChange={setMonth} actions={monthActions} />
        ) : (
          <Row>
            <View style={styles.search}>
              <SearchBar
                autoFocus
                placeholder={t("transactions.search")}
                value={typedSearch}
                onChangeText={setTypedSearch}
              />
            </View>
            <Button
              variant="text"
              label={t("common.cancel")}
              onPress={() => setTypedSearch(null)}
            />
          </Row>
        )}
        <ChipGroup isScrollable>
          <FilterChips clientId={clientId} filter={filter} onChange={setFilter} />
          <Chip
            requiresConnection
            icon="plus"
            label={t("common.add")}
            onPress={() => setIsAdding(true)}
          />
        </ChipGroup>
      </Toolbar>
      <TransactionList
        clientId={clientId}
        filter={search === null ? { ...filter, month } : { ...filter, search }}
        emptyState={
          search || filter.categoryId || filter.accountId ? (
            <NoResults onClear={clearFilters} />
          ) : (
            emptyMonth
          )
        }
        renderHeader={({ reviewCount }) =>
          reviewCount > 0 &&
          search === null && <ReviewNotice clientId={clientId} count={reviewCount} />
        }
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
      {!selectedIds && <ImportButton clientId={clientId} appearance="floating" />}
      {isAdding && <TransactionFormSheet clientId={clientId} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
