import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import {
  AmountVisibilityButton,
  NoResults,
  PagedList,
  QueryBoundary,
  ScreenLayout,
  Toolbar,
} from "@/shared/components";
import {
  Avatar,
  Button,
  Chip,
  ChipGroup,
  FloatingButton,
  HeroCard,
  IconButton,
  MoneyText,
  SearchBar,
  StateMessage,
  StatGroup,
} from "@/shared/design";
import { useDateFormatter, useDebouncedValue } from "@/shared/hooks";
import { useCharge, useCharges, type ChargeList } from "../hooks/billingQueries";
import { CHARGE_STATUSES } from "../utils/chargeLabels";
import { ChargeRow } from "./ChargeRow";
import { ChargeSheet } from "./ChargeSheet";
import { NewChargeFlow } from "./NewChargeFlow";
import { PaymentAccountPrompt } from "./PaymentAccountPrompt";

/** `chargeId` opens that charge's sheet. */
export type BillingParams = { chargeId?: string } | undefined;

type Status = Schema<"Charge">["status"];

interface BillingHeaderProps extends Pick<ChargeList, "summary"> {
  status: Status | undefined;
  onStatusChange(status: Status | undefined): void;
}

function BillingHeader({ summary, status, onStatusChange }: BillingHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const openPayments = (): void => navigation.navigate("Payments");
  return (
    <>
      <HeroCard
        label={t("billing.salesInMonth", { month: formatDate(summary.month, "monthName") })}
        cents={summary.salesCents}
        onPress={openPayments}
      >
        <StatGroup
          stats={[
            {
              label: t("billing.statuses.pending"),
              value: <MoneyText cents={summary.pendingCents} />,
              onPress: () => onStatusChange("pending"),
            },
            {
              label: t("billing.recurring"),
              value: <MoneyText cents={summary.monthlyRecurringCents} />,
              onPress: () => onStatusChange("active_subscription"),
            },
          ]}
        />
        <Button
          variant="tonal"
          icon="history"
          label={t("billing.payments.title")}
          onPress={openPayments}
        />
      </HeroCard>
      <ChipGroup isScrollable>
        {[undefined, ...CHARGE_STATUSES].map((option) => (
          <Chip
            key={option ?? "all"}
            label={t(`billing.filters.${option ?? "all"}`)}
            isSelected={option === status}
            onPress={() => onStatusChange(option)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

export function BillingScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<{ Billing: BillingParams }>): ReactNode {
  const { t } = useTranslation();
  const { data: linkedCharge } = useCharge(route.params?.chargeId);
  const [status, setStatus] = useState<Status>();
  /** Null while the search bar is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<Schema<"Charge"> | "new" | null>(null);
  const query = useCharges({ status, search: useDebouncedValue(search ?? "") });
  const closeSheet = (): void => setOpenSheet(null);

  function clearFilters(): void {
    setStatus(undefined);
    setSearch(null);
  }

  function renderEmptyState({ summary, paymentAccount }: ChargeList): ReactElement {
    if (summary.chargeCount > 0) return <NoResults onClear={clearFilters} />;
    if (paymentAccount.status !== "linked")
      return <PaymentAccountPrompt status={paymentAccount.status} />;
    return (
      <StateMessage
        icon="receipt-text-outline"
        title={t("billing.emptyTitle")}
        description={t("billing.emptyDescription")}
      />
    );
  }

  const actions = (
    <>
      <AmountVisibilityButton />
      <IconButton
        icon={search === null ? "magnify" : "magnify-close"}
        label={t(search === null ? "billing.search" : "billing.closeSearch")}
        onPress={() => setSearch(search === null ? "" : null)}
      />
    </>
  );
  const hasActivity =
    query.data !== undefined &&
    (query.data.summary.chargeCount > 0 || query.data.summary.salesCents > 0);
  return (
    <ScreenLayout title={t("billing.title")} actions={actions}>
      {search !== null && (
        <Toolbar>
          <SearchBar
            autoFocus
            placeholder={t("billing.search")}
            value={search}
            onChangeText={setSearch}
          />
        </Toolbar>
      )}
      <QueryBoundary hasHero query={query}>
        {(list) => (
          <PagedList
            query={query}
            items={list.items}
            header={
              hasActivity && (
                <BillingHeader summary={list.summary} status={status} onStatusChange={setStatus} />
              )
            }
            getKey={(charge) => charge.id}
            renderRow={(charge) => (
              <ChargeRow
                charge={charge}
                leading={<Avatar name={charge.clientName} />}
                title={charge.clientName}
                subtitle={charge.description}
                onPress={() => setOpenSheet(charge)}
              />
            )}
            emptyState={renderEmptyState(list)}
          />
        )}
      </QueryBoundary>
      {(hasActivity || query.data?.paymentAccount.status === "linked") && (
        <FloatingButton label={t("billing.newCharge")} onPress={() => setOpenSheet("new")} />
      )}
      {openSheet === "new" ? (
        <NewChargeFlow onClose={closeSheet} />
      ) : (
        openSheet && <ChargeSheet charge={openSheet} onClose={closeSheet} />
      )}
      {linkedCharge && (
        <ChargeSheet
          charge={linkedCharge}
          onClose={() => tabNavigation.setParams({ chargeId: undefined })}
        />
      )}
    </ScreenLayout>
  );
}
