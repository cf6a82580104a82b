import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "@/constants/theme";
import { Spinner, Stack } from "../design";
import { useColors, useRefreshControl, type Page, type PagedQuery } from "../hooks";

interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType" | "stickyHeaderIndices"
> {
  query: PagedQuery<Page>;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list that refreshes on pull and loads the next page near its end. */
export function VirtualList<Item>({
  query,
  header,
  emptyState,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      {...listProps}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={styles.footer}>{query.isFetchingNextPage && <Spinner />}</View>
      }
    />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card. Consecutive segments look like one card and can still be recycled. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: colors.card },
      ]}
    >
      {children}
    </View>
  );
}

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  "query" | "header" | "emptyState"
> {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
}

/** A `VirtualList` whose rows form one card. */
export function PagedList<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  return (
    <VirtualList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { height: sizes.floatingButtonClearance, paddingTop: spacing.lg },
  // The 1 dp overlap hides the seam between rows of fractional height.
  segment: { marginHorizontal: spacing.lg, marginBottom: -1, paddingBottom: 1, overflow: "hidden" },
  firstSegment: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
