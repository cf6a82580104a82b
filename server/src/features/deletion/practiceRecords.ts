import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { clients } from "../../db/tables/clients.ts";
import { leads } from "../../db/tables/leads.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { enqueueEventExport } from "../calendarSync/eventExport.ts";
import { requireLead } from "../leads/queries.ts";
import { deleteSubjectNotifications } from "../notifications/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";

/** Upcoming meetings also leave the linked calendar. */
async function deleteMeetings(context: Context, condition: SQL): Promise<void> {
  const { db, clock } = context;
  for (const meeting of await db.delete(meetings).where(condition).returning()) {
    await deleteSubjectNotifications(db, meeting.id);
    if (meeting.end > clock.getCurrentTime()) await enqueueEventExport(context, meeting);
  }
}

async function deleteLeads(context: Context, ids: string[]): Promise<void> {
  await deleteMeetings(context, inArray(meetings.leadId, ids));
  await context.db.delete(leads).where(inArray(leads.id, ids));
  for (const id of ids) await deleteSubjectNotifications(context.db, id);
}

/** A converted lead's client and meetings stay. */
export function deleteLead(context: Context, educatorId: string, id: string): Promise<void> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    await requireLead(context.db, educatorId, id);
    await deleteLeads(context, [id]);
  });
}

/** Deletes the client's meetings, their converted lead and any lead with their e-mail. Call it inside a transaction. */
export async function deleteClientPracticeRecords(
  context: Context,
  clientId: string,
): Promise<void> {
  const isSamePerson = or(eq(leads.clientId, clients.id), eq(leads.email, clients.email));
  const clientLeads = await context.db
    .select({ id: leads.id })
    .from(clients)
    .innerJoin(leads, and(eq(leads.educatorId, clients.educatorId), isSamePerson))
    .where(eq(clients.id, clientId));
  await deleteMeetings(context, eq(meetings.clientId, clientId));
  await deleteLeads(
    context,
    clientLeads.map((lead) => lead.id),
  );
}
