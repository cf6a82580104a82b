import { and, desc, eq, gte, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { matchAppliedChange, selectLimitAmounts } from "../../db/limitUsage.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";
import { clients } from "../../db/tables/clients.ts";
import { limitAlerts, limitChanges, limits } from "../../db/tables/limits.ts";
import { plans } from "../../db/tables/plans.ts";
import type { SessionUser } from "../../http/access.ts";
import type { ClientTable } from "../../http/clientRows.ts";
import type { Language } from "../../locales/languages.ts";
import { addMilliseconds, DAY_MS, getLocalDate } from "../../utils/dates.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { compareUrgency, listClientSummaries } from "../clients/summaries.ts";
import { countOpenLeads } from "../leads/queries.ts";
import { listTodayMeetings } from "../meetings/agenda.ts";
import type { EducatorHome } from "./schemas.ts";
import { getMonthSales } from "../billing/queries.ts";

const ALERT_PERIOD_MS = 7 * DAY_MS;
const MAX_LISTED_COUNT = 5;

const isOwnClient = eq(clients.educatorId, sql.placeholder("educatorId"));

const getAlertsQuery = definePreparedQuery((db) =>
  db
    .select({
      limitId: limits.id,
      clientId: clients.id,
      clientName: clients.name,
      categoryId: limits.categoryId,
      month: limitAlerts.month,
      createdAt: limitAlerts.createdAt,
      ...selectLimitAmounts(limitAlerts.month),
    })
    .from(limitAlerts)
    .innerJoin(limits, eq(limits.id, limitAlerts.limitId))
    .innerJoin(clients, eq(clients.id, limits.clientId))
    .leftJoin(limitChanges, matchAppliedChange(limitAlerts.month))
    .where(and(isOwnClient, gte(limitAlerts.createdAt, sql.placeholder("startTime"))))
    .orderBy(desc(limitAlerts.createdAt), limits.id)
    .limit(MAX_LISTED_COUNT)
    .prepare("list_recent_limit_alerts"),
);

function selectHasRows(table: ClientTable): SQL<boolean> {
  return sql`exists (select from ${table} join ${clients} on ${eq(clients.id, table.clientId)} where ${isOwnClient})`;
}

const getFirstStepsQuery = definePreparedQuery((db) =>
  db
    .select({ hasLimit: selectHasRows(limits), hasPlan: selectHasRows(plans) })
    .from(sql`(select) as single_row`)
    .prepare("get_first_steps"),
);

export async function getEducatorHome(
  context: Context,
  educator: SessionUser,
  language: Language,
): Promise<EducatorHome> {
  const { db, clock } = context;
  const now = clock.getCurrentTime();
  const educatorId = educator.id;
  const [summaries, alerts, firstSteps, catalog, openLeadCount, todayMeetings, { salesCents }] =
    await Promise.all([
      listClientSummaries(context, educator),
      getAlertsQuery(db).execute({ educatorId, startTime: addMilliseconds(now, -ALERT_PERIOD_MS) }),
      getFirstStepsQuery(db).execute({ educatorId }),
      loadCategoryCatalog(db, educatorId, language),
      countOpenLeads(db, educatorId),
      listTodayMeetings(context, educator),
      getMonthSales(context, educator),
    ]);
  const attentionClients = summaries.filter((client) => client.needsAttention).sort(compareUrgency);
  return {
    today: getLocalDate(now, educator.timeZone),
    clientCount: summaries.length,
    salesCents,
    openLeadCount,
    todayMeetings,
    limitAlerts: alerts.map((alert) => ({ ...alert, category: catalog.getById(alert.categoryId) })),
    attentionClients: attentionClients.slice(0, MAX_LISTED_COUNT),
    attentionCount: attentionClients.length,
    firstSteps: {
      ...getOnlyRow(firstSteps),
      hasClient: summaries.length > 0,
      hasTransactions: summaries.some((client) => client.lastTransactionDate !== null),
    },
  };
}
