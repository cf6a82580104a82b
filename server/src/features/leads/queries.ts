import { and, count, desc, eq, notInArray } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { clients } from "../../db/tables/clients.ts";
import { leads, type LeadRecord } from "../../db/tables/leads.ts";
import { requireRow } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";

export function listLeads(
  db: Database,
  educatorId: string,
  query: PageQuery,
): Promise<Page<LeadRecord>> {
  return fetchPage(
    db
      .select()
      .from(leads)
      .where(eq(leads.educatorId, educatorId))
      .orderBy(leads.stage, desc(leads.stageChangedAt), leads.id),
    query,
  );
}

export async function requireLead(
  db: Database,
  educatorId: string,
  id: string,
): Promise<LeadRecord> {
  return requireRow(
    await db
      .select()
      .from(leads)
      .where(and(eq(leads.educatorId, educatorId), eq(leads.id, id))),
    "lead",
  );
}

export async function findLeadByEmail(
  db: Database,
  educatorId: string,
  email: string,
): Promise<LeadRecord | undefined> {
  const [lead] = await db
    .select()
    .from(leads)
    .where(and(eq(leads.educatorId, educatorId), eq(leads.email, email)));
  return lead;
}

export async function findClientIdByEmail(
  db: Database,
  educatorId: string,
  email: string,
): Promise<string | undefined> {
  const [client] = await db
    .select({ id: clients.id })
    .from(clients)
    .where(and(eq(clients.educatorId, educatorId), eq(clients.email, email)));
  return client?.id;
}

const queryOpenCountRows = defineQuery((db, getPlaceholder) =>
  db
    .select({ leadCount: count() })
    .from(leads)
    .where(
      and(
        eq(leads.educatorId, getPlaceholder("educatorId")),
        notInArray(leads.stage, ["won", "lost"]),
      ),
    ),
);

export function queryOpenLeadCount(educatorId: string): Query<number> {
  return queryOpenCountRows({ educatorId }).map((rows) => getOnlyRow(rows).leadCount);
}
