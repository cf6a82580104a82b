import type { ReactNode } from "react";
import { ImportButton } from "@/features/imports";
import { ReviewNotice } from "@/features/review";
import { useRecentTransactions } from "@/features/transactions";
import { MonthPicker, QueryBoundary, ScrollPage, Toolbar } from "@/shared/components";
import { useRefetchOnFocus, useSelectedMonth, type ClientSectionProps } from "@/shared/hooks";
import { useOverview } from "../hooks/overviewQueries";
import { BalanceCard } from "./BalanceCard";
import { CommitmentsCard } from "./CommitmentsCard";
import { EmptyMonth } from "./EmptyMonth";
import { NetWorthCard } from "./NetWorthCard";
import type { OverviewCardProps } from "./OverviewCardProps";
import { RecentTransactionsCard } from "./RecentTransactionsCard";
import { SpendingCard } from "./SpendingCard";
import { BalanceTrendCard, MonthlyBarsCard } from "./TrendCards";

function MonthCards({ clientId, overview }: OverviewCardProps): ReactNode {
  const hasUnitemizedBill = overview.categories.some(
    ({ category }) => category.key === "unitemized_card_bill",
  );
  return (
    <>
      <BalanceCard clientId={clientId} overview={overview} />
      {overview.reviewCount > 0 && (
        <ReviewNotice clientId={clientId} count={overview.reviewCount} />
      )}
      {hasUnitemizedBill && <ImportButton clientId={clientId} appearance="invoicePrompt" />}
      <MonthlyBarsCard trend={overview.trend} />
      <BalanceTrendCard trend={overview.trend} />
      {overview.categories.length > 0 && <SpendingCard clientId={clientId} overview={overview} />}
    </>
  );
}

export function OverviewSection({ clientId }: ClientSectionProps): ReactNode {
  const query = useOverview(clientId);
  const [month, setMonth] = useSelectedMonth(clientId);
  const recentQuery = useRecentTransactions(clientId, month);
  const recentTransactions = recentQuery.data?.items ?? [];
  useRefetchOnFocus(recentQuery.refetch);
  return (
    <>
      <Toolbar>
        <MonthPicker month={month} onChange={setMonth} />
      </Toolbar>
      <QueryBoundary hasHero query={query}>
        {(overview) => (
          <ScrollPage onRefresh={() => Promise.all([query.refetch(), recentQuery.refetch()])}>
            {overview.transactionCount > 0 ? (
              <MonthCards clientId={clientId} overview={overview} />
            ) : (
              <EmptyMonth clientId={clientId} overview={overview} />
            )}
            <NetWorthCard clientId={clientId} overview={overview} />
            {overview.commitments.purchases.length > 0 && (
              <CommitmentsCard commitments={overview.commitments} />
            )}
            {recentTransactions.length > 0 && (
              <RecentTransactionsCard clientId={clientId} transactions={recentTransactions} />
            )}
          </ScrollPage>
        )}
      </QueryBoundary>
    </>
  );
}
