import { useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { PagedList, QueryBoundary } from "@/shared/components";
import { FloatingButton, StateMessage, type IconName } from "@/shared/design";
import { useIsEducator, useToday, type PagedQuery } from "@/shared/hooks";
import { getMonth } from "@/shared/utils";
import type { RecordRowProps, RecordSheetOptions, TotalsCardProps, TrackedRecord } from "../types";
import { RecordEditor } from "./RecordEditor";
import { RecordSheet } from "./RecordSheet";

interface RecordListProps<Item, Totals> extends Omit<RecordSheetOptions<Item>, "entryMonth"> {
  query: PagedQuery<{
    items: Item[];
    nextCursor: string | null;
    month: string;
    totals: Totals;
    trend: Schema<"MonthEntry">[];
  }>;
  emptyIcon: IconName;
  TotalsCard: ComponentType<TotalsCardProps<Totals>>;
  Row: ComponentType<RecordRowProps<Item>>;
}

/** The list, detail sheet and forms that assets, debts and goals share. A client only reads. */
export function RecordList<Item extends TrackedRecord, Totals>({
  query,
  emptyIcon,
  TotalsCard,
  Row,
  ...resourceOptions
}: RecordListProps<Item, Totals>): ReactNode {
  const { resource } = resourceOptions;
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const currentMonth = getMonth(useToday());
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);

  const openRecord = query.data?.items.find((record) => record.id === openId);
  const listMonth = query.data?.month ?? currentMonth;
  // The server refuses an entry for a future month.
  const entryMonth = listMonth < currentMonth ? listMonth : currentMonth;
  const options = { ...resourceOptions, entryMonth };
  const emptyState = (
    <StateMessage
      icon={emptyIcon}
      title={t(`${resource}.emptyTitle`)}
      description={t(isEducator ? `${resource}.emptyForEducator` : `${resource}.emptyForClient`)}
    />
  );
  return (
    <>
      <QueryBoundary hasHero query={query}>
        {({ items, totals, trend }) => (
          <PagedList
            query={query}
            items={items}
            header={
              totals && (
                <View style={styles.totals}>
                  <TotalsCard totals={totals} trend={trend} />
                </View>
              )
            }
            emptyState={emptyState}
            getKey={(record) => record.id}
            renderRow={(record) => <Row record={record} onPress={() => setOpenId(record.id)} />}
          />
        )}
      </QueryBoundary>
      {isEducator && (
        <FloatingButton label={t(`${resource}.add`)} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <RecordEditor options={options} onClose={() => setIsAdding(false)} />}
      {openRecord && (
        <RecordSheet options={options} record={openRecord} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ totals: { paddingVertical: spacing.xs } });
