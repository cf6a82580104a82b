import { and, count, desc, eq, getTableColumns, gte, inArray, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { sumIntegers } from "../../db/columns.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import {
  charges,
  payments,
  providerCharges,
  type ChargeRecord,
  type ProviderCharge,
} from "../../db/tables/billing.ts";
import { clients } from "../../db/tables/clients.ts";
import { matchText } from "../../db/textSearch.ts";
import type { SessionUser } from "../../http/access.ts";
import { requireRow } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import { groupItems } from "../../utils/collections.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { getInstant } from "../../utils/intervals.ts";
import { getCycleDate } from "./cycles.ts";
import { describePaymentAccount } from "./paymentAccounts.ts";
import type { Charge, ChargeList, ChargeQuery, Payment, Sales } from "./schemas.ts";

type ChargeRow = ChargeRecord & Pick<Charge, "clientName" | "refundedCents">;

/** `providerRows` are latest first. */
function serializeCharge(
  { config, clock }: Context,
  charge: ChargeRow,
  providerRows: ProviderCharge[],
): Charge {
  const now = clock.getCurrentTime();
  const payableRow = providerRows.find(
    (row) =>
      charge.status === "pending" &&
      row.status === "pending" &&
      row.pixCode &&
      (!row.expiresAt || row.expiresAt > now),
  );
  const cycles = providerRows.filter((row) => row.kind === "cycle");
  const [latestCycle] = cycles;
  const getNextDueDate = (): string | null =>
    latestCycle?.status === "pending"
      ? latestCycle.dueDate
      : getCycleDate(charge, (latestCycle?.cycleIndex ?? -1) + 1);
  return {
    ...charge,
    paymentUrl: `${config.publicUrl}/pay/${charge.linkToken}`,
    pixCode: payableRow?.pixCode ?? null,
    expiresAt: payableRow?.expiresAt ?? null,
    nextDueDate: charge.status === "active_subscription" ? getNextDueDate() : null,
    renewals: cycles.flatMap(({ dueDate, status }) => (dueDate ? { dueDate, status } : [])),
  };
}

export async function selectCharges(
  context: Context,
  condition: SQL | undefined,
  pageQuery: PageQuery,
): Promise<Page<Charge>> {
  const { db } = context;
  const refunds = db
    .select({ cents: sumIntegers(payments.refundedCents) })
    .from(payments)
    .where(eq(payments.chargeId, charges.id));
  const query = db
    .select({
      ...getTableColumns(charges),
      clientName: clients.name,
      refundedCents: sql`${refunds}`.mapWith(Number),
    })
    .from(charges)
    .innerJoin(clients, eq(clients.id, charges.clientId))
    .where(condition)
    .orderBy(desc(charges.createdAt), charges.id);
  const page = await fetchPage(query, pageQuery);
  const providerRows = await db
    .select()
    .from(providerCharges)
    .where(
      inArray(
        providerCharges.chargeId,
        page.items.map(({ id }) => id),
      ),
    )
    .orderBy(desc(providerCharges.cycleIndex), desc(providerCharges.createdAt));
  const rowsByChargeId = groupItems(providerRows, (row) => row.chargeId);
  return {
    ...page,
    items: page.items.map((charge) =>
      serializeCharge(context, charge, rowsByChargeId.get(charge.id) ?? []),
    ),
  };
}

export async function requireCharge(context: Context, condition: SQL | undefined): Promise<Charge> {
  return requireRow((await selectCharges(context, condition, { limit: 1 })).items, "charge");
}

const querySalesRows = defineQuery((db, getPlaceholder) =>
  db
    .select({ salesCents: sumIntegers(sql`${payments.amountCents} - ${payments.refundedCents}`) })
    .from(payments)
    .where(
      and(
        eq(payments.educatorId, getPlaceholder("educatorId")),
        gte(payments.paidAt, getPlaceholder("startTime")),
      ),
    ),
);

export function queryMonthSales({ clock }: Context, { id, timeZone }: SessionUser): Query<Sales> {
  const month = getLocalMonth(clock.getCurrentTime(), timeZone);
  const startTime = getInstant(`${month}-01`, "00:00", timeZone);
  return querySalesRows({ educatorId: id, startTime }).map((rows) => ({
    ...getOnlyRow(rows),
    month,
  }));
}

export async function listCharges(
  context: Context,
  educator: SessionUser,
  { status, search, ...pageQuery }: ChargeQuery,
): Promise<ChargeList> {
  const isOwn = eq(charges.educatorId, educator.id);
  const monthlyCents = sql`round(${charges.amountCents} / case ${charges.interval} when 'quarterly' then 3.0 else 1 end)`;
  const [page, totals, sales, paymentAccount] = await Promise.all([
    selectCharges(
      context,
      and(
        isOwn,
        status && eq(charges.status, status),
        matchText(search, clients.name, charges.description),
      ),
      pageQuery,
    ),
    context.db
      .select({
        chargeCount: count(),
        pendingCents: sumIntegers(
          sql`case ${charges.status} when 'pending' then ${charges.amountCents} end`,
        ),
        monthlyRecurringCents: sumIntegers(
          sql`case ${charges.status} when 'active_subscription' then ${monthlyCents} end`,
        ),
      })
      .from(charges)
      .where(isOwn),
    queryMonthSales(context, educator).run(context.db),
    describePaymentAccount(context, educator.id),
  ]);
  return { ...page, summary: { ...getOnlyRow(totals), ...sales }, paymentAccount };
}

export function listPayments(
  db: Database,
  educatorId: string,
  pageQuery: PageQuery,
): Promise<Page<Payment>> {
  const query = db
    .select({
      ...getTableColumns(payments),
      clientName: clients.name,
      description: charges.description,
    })
    .from(payments)
    .leftJoin(charges, eq(charges.id, payments.chargeId))
    .leftJoin(clients, eq(clients.id, charges.clientId))
    .where(eq(payments.educatorId, educatorId))
    .orderBy(desc(payments.paidAt), payments.id);
  return fetchPage(query, pageQuery);
}
