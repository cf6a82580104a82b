import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenChargesCard, useOpenCharges } from "@/features/billing";
import { NextMeetingCard } from "@/features/calendar";
import { PlanRow } from "@/features/plans";
import { ReviewNotice } from "@/features/review";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Card } from "@/shared/design";
import { useOwnClientId, useRefetchOnFocus, useUser } from "@/shared/hooks";
import { getFirstName } from "@/shared/utils";
import { useClientHome } from "../hooks/homeQueries";
import { BankNotice, FirstDataCard } from "./BankPrompts";
import { HomeActions } from "./HomeActions";
import { MonthLimitsCard } from "./MonthLimitsCard";
import { MonthSummaryCard } from "./MonthSummaryCard";
import { ProgressTiles } from "./ProgressTiles";
import { TodayExpensesCard } from "./TodayExpensesCard";

export function ClientHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useUser();
  const clientId = useOwnClientId();
  const query = useClientHome(clientId);
  const chargesQuery = useOpenCharges(clientId);
  useRefetchOnFocus(chargesQuery.refetch);
  return (
    <ScreenLayout
      title={t("home.greetings.client", { name: getFirstName(name) })}
      actions={<HomeActions />}
    >
      <QueryBoundary hasHero query={query}>
        {(home) => (
          <ScrollPage onRefresh={() => Promise.all([query.refetch(), chargesQuery.refetch()])}>
            <BankNotice clientId={clientId} home={home} />
            {home.lastTransactionDate === null ? (
              <FirstDataCard clientId={clientId} home={home} />
            ) : (
              <TodayExpensesCard clientId={clientId} home={home} />
            )}
            {home.limits.length > 0 && <MonthLimitsCard clientId={clientId} home={home} />}
            <ProgressTiles clientId={clientId} home={home} />
            {home.reviewCount > 0 && <ReviewNotice clientId={clientId} count={home.reviewCount} />}
            <NextMeetingCard meeting={home.nextMeeting} />
            <OpenChargesCard charges={chargesQuery.data} />
            <MonthSummaryCard clientId={clientId} home={home} />
            {home.latestPlan && (
              <Card isList title={t("home.latestPlan")}>
                <PlanRow clientId={clientId} plan={home.latestPlan} />
              </Card>
            )}
          </ScrollPage>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
