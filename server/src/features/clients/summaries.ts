import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";
import { clients } from "../../db/tables/clients.ts";
import { categoryTotals } from "../../db/totals.ts";
import type { SessionUser } from "../../http/access.ts";
import { slicePage } from "../../http/pagination.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { compareNames, normalizeText } from "../../utils/text.ts";
import { listAttentionReasons, selectClientStatus } from "./attention.ts";
import {
  attentionReasonSchema,
  type ClientList,
  type ClientListQuery,
  type ClientSummary,
} from "./schemas.ts";
import { serializeClient } from "./service.ts";

function getUrgencyRank({ attentionReasons: [reason] }: ClientSummary): number {
  const { options } = attentionReasonSchema;
  return reason ? options.indexOf(reason) : options.length;
}

export function compareUrgency(a: ClientSummary, b: ClientSummary): number {
  return (
    getUrgencyRank(a) - getUrgencyRank(b) ||
    b.overLimitCount - a.overLimitCount ||
    b.reviewCount - a.reviewCount
  );
}

const COMPARATORS: Record<ClientListQuery["sort"], (a: ClientSummary, b: ClientSummary) => number> =
  {
    name: (a, b) => compareNames(a.name, b.name),
    balance: (a, b) =>
      (a.balanceCents ?? Number.MAX_SAFE_INTEGER) - (b.balanceCents ?? Number.MAX_SAFE_INTEGER),
    newest: (a, b) => b.createdAt.getTime() - a.createdAt.getTime(),
    urgency: compareUrgency,
  };

const getSummariesQuery = definePreparedQuery((db) => {
  const balance = db
    .select({ cents: sql`sum(${categoryTotals.incomeCents} - ${categoryTotals.expenseCents})` })
    .from(categoryTotals)
    .where(
      and(
        eq(categoryTotals.clientId, clients.id),
        eq(categoryTotals.month, sql.placeholder("month")),
      ),
    );
  return db
    .select({
      ...getTableColumns(clients),
      balanceCents: sql`${balance}`.mapWith((cents): number | null => Number(cents)),
      ...selectClientStatus(sql.placeholder("month")),
    })
    .from(clients)
    .where(eq(clients.educatorId, sql.placeholder("educatorId")))
    .orderBy(clients.email)
    .prepare("list_client_summaries");
});

export async function listClientSummaries(
  { db, clock }: Context,
  educator: SessionUser,
): Promise<ClientSummary[]> {
  const now = clock.getCurrentTime();
  const month = getLocalMonth(now, educator.timeZone);
  const rows = await getSummariesQuery(db).execute({ educatorId: educator.id, month });
  return rows.map((row) => {
    const attentionReasons = listAttentionReasons(row, now);
    return Object.assign(row, serializeClient(row), {
      attentionReasons,
      needsAttention: attentionReasons.length > 0,
    });
  });
}

export async function searchClients(
  context: Context,
  educator: SessionUser,
  query: ClientListQuery,
): Promise<ClientList> {
  const all = await listClientSummaries(context, educator);
  const attention = all.filter((client) => client.needsAttention);
  const invited = all.filter((client) => client.inviteStatus === "pending");
  const searchText = normalizeText(query.search ?? "");
  const matches = { all, attention, invited }[query.filter]
    .filter(
      ({ name, email, phone }) =>
        !searchText || normalizeText(`${name} ${email} ${phone}`).includes(searchText),
    )
    .sort(COMPARATORS[query.sort]);
  return {
    ...slicePage(matches, query),
    counts: { all: all.length, attention: attention.length, invited: invited.length },
  };
}
