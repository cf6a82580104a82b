import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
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
import { serializeClient } from "./service.ts";
import { getSummariesQuery, getSummaryQuery, type SummaryRow } from "./summaryQuery.ts";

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
  const attentionReasons = listAttentionReasons(row, now);
  const { inviteStatus } = serializeClient(row);
  return Object.assign(row, {
    inviteStatus,
    attentionReasons,
    needsAttention: attentionReasons.length > 0,
  });
}

export async function listClientSummaries(
  { db, clock }: Context,
  educator: SessionUser,
): Promise<ClientSummary[]> {
  const now = clock.getCurrentTime();
  const month = getLocalMonth(now, educator.timeZone);
  const rows = await getSummariesQuery(db).execute({ id: educator.id, month });
  return rows.map((row) => serializeSummary(row, now));
}

export async function getClientSummary(
  { db, clock }: Context,
  client: ClientRecord,
): Promise<ClientSummary> {
  const now = clock.getCurrentTime();
  const month = getLocalMonth(now, client.timeZone);
  const rows = await getSummaryQuery(db).execute({ id: client.id, month });
  return serializeSummary(requireRow(rows, "client"), now);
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
  const all = await listClientSummaries(context, educator);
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
