import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Query } from "../../db/Query.ts";
import type { SessionUser } from "../../http/access.ts";
import { requireRow } from "../../http/errors.ts";
import { slicePage } from "../../http/pagination.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { compareNames, normalizeText } from "../../utils/text.ts";
import { listAttentionReasons } from "./attention.ts";
import {
  attentionReasonSchema,
  type ClientList,
  type ClientListQuery,
  type ClientSummary,
} from "./schemas.ts";
import { getInviteStatus } from "./service.ts";
import {
  queryClientSummaryRows,
  queryEducatorSummaryRows,
  type SummaryRow,
} from "./summaryQuery.ts";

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

function serializeSummary(row: SummaryRow, now: Date): ClientSummary {
  const status = Object.assign(row, {
    lastSyncAt: row.lastSyncAt ? new Date(row.lastSyncAt) : null,
  });
  const attentionReasons = listAttentionReasons(status, now);
  return Object.assign(status, {
    inviteStatus: getInviteStatus(row),
    attentionReasons,
    needsAttention: attentionReasons.length > 0,
  });
}

export function queryClientSummaries(
  { clock }: Context,
  educator: SessionUser,
): Query<ClientSummary[]> {
  const now = clock.getCurrentTime();
  const month = getLocalMonth(now, educator.timeZone);
  return queryEducatorSummaryRows({ educatorId: educator.id, month }).map((rows) =>
    rows.map((row) => serializeSummary(row, now)),
  );
}

export function queryClientSummary({ clock }: Context, client: ClientRecord): Query<ClientSummary> {
  const now = clock.getCurrentTime();
  const month = getLocalMonth(now, client.timeZone);
  return queryClientSummaryRows({ clientId: client.id, month }).map((rows) =>
    serializeSummary(requireRow(rows, "client"), now),
  );
}

/** Phone numbers are stored without punctuation. */
function normalizeSearch(search: string): string {
  return /^[\d\s()+-]+$/.test(search) ? search.replace(/\D/g, "") : normalizeText(search);
}

export async function searchClients(
  context: Context,
  educator: SessionUser,
  query: ClientListQuery,
): Promise<ClientList> {
  const all = await queryClientSummaries(context, educator).run(context.db);
  const attention = all.filter((client) => client.needsAttention);
  const invited = all.filter((client) => client.inviteStatus === "pending");
  const searchText = normalizeSearch(query.search ?? "");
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
