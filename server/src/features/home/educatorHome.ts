import { and, desc, eq, gte, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { matchClientIds, matchEducatorClients } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { matchAppliedChange, selectLimitAmounts } from "../../db/limitUsage.ts";
import { combineQueries, defineQuery, SINGLE_ROW } from "../../db/Query.ts";
import { clients } from "../../db/tables/clients.ts";
import { limitAlerts, limitChanges, limits } from "../../db/tables/limits.ts";
import { plans } from "../../db/tables/plans.ts";
import type { SessionUser } from "../../http/access.ts";
import type { ClientTable } from "../../http/clientRows.ts";
import type { Language } from "../../locales/languages.ts";
import { addMilliseconds, DAY_MS, getLocalDate } from "../../utils/dates.ts";
import { queryMonthSales } from "../billing/queries.ts";
import { queryCategoryCatalog } from "../categories/catalog.ts";
import { compareUrgency, queryClientSummaries } from "../clients/summaries.ts";
import { queryOpenLeadCount } from "../leads/queries.ts";
import { queryTodayMeetings } from "../meetings/agenda.ts";
import type { EducatorHome } from "./schemas.ts";

const ALERT_PERIOD_MS = 7 * DAY_MS;
const MAX_LISTED_COUNT = 5;

const queryAlerts = defineQuery((db, getPlaceholder) =>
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
    .where(
      and(
        matchClientIds(limits.clientId, matchEducatorClients(getPlaceholder("educatorId"))),
        gte(limitAlerts.createdAt, getPlaceholder("startTime")),
      ),
    )
    .orderBy(desc(limitAlerts.createdAt), limits.id)
    .limit(MAX_LISTED_COUNT),
);

function selectHasRows(table: ClientTable, educatorId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${table} join ${clients} on ${eq(clients.id, table.clientId)} where ${matchEducatorClients(educatorId)})`;
}

const queryFirstSteps = defineQuery((db, getPlaceholder) =>
  db
    .select({
      hasLimit: selectHasRows(limits, getPlaceholder("educatorId")),
      hasPlan: selectHasRows(plans, getPlaceholder("educatorId")),
    })
    .from(SINGLE_ROW),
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
    await combineQueries(
      queryClientSummaries(context, educator),
      queryAlerts({ educatorId, startTime: addMilliseconds(now, -ALERT_PERIOD_MS) }),
      queryFirstSteps({ educatorId }),
      queryCategoryCatalog(educatorId, language),
      queryOpenLeadCount(educatorId),
      queryTodayMeetings(context, educator),
      queryMonthSales(context, educator),
    ).run(db);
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
