import { randomUUID } from "node:crypto";
import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { isConstraintViolation } from "../../db/errors.ts";
import { LEAD_EMAIL_CONSTRAINT, leads, type LeadRecord } from "../../db/tables/leads.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { createValidationError, HttpError } from "../../http/errors.ts";
import { createClient } from "../clients/service.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import { findClientIdByEmail, requireLead } from "./queries.ts";
import type { LeadStage, NewLead } from "./schemas.ts";

/** Includes `lost`, because a booking reopens the lead. */
const STAGES_BEFORE_BOOKING: LeadStage[] = ["new", "contacted", "lost"];

/** A second call with the same `id` returns the first lead. */
export async function createLead(
  { db, clock }: Context,
  educatorId: string,
  id: string,
  fields: NewLead & { consentedAt?: Date },
): Promise<LeadRecord> {
  const createdAt = clock.getCurrentTime();
  await db
    .insert(leads)
    .values({ ...fields, id, educatorId, createdAt, stageChangedAt: createdAt })
    .onConflictDoNothing();
  const [lead] = await db.select().from(leads).where(eq(leads.id, id));
  if (!lead) throw createValidationError({ email: "already_exists" });
  return lead;
}

/** Call it under the practice lock. */
export async function saveLeadChanges(
  { db, clock }: Context,
  lead: LeadRecord,
  changes: Partial<LeadRecord>,
): Promise<LeadRecord> {
  const isStageChanged = changes.stage !== undefined && changes.stage !== lead.stage;
  if (isStageChanged && lead.clientId)
    throw new HttpError("invalid_state", `a converted lead cannot move to stage ${changes.stage}`);
  const stageChangedAt = isStageChanged ? clock.getCurrentTime() : lead.stageChangedAt;
  return getOnlyRow(
    await db
      .update(leads)
      .set({ ...changes, stageChangedAt })
      .where(eq(leads.id, lead.id))
      .returning(),
  );
}

export async function updateLead(
  context: Context,
  educatorId: string,
  id: string,
  changes: Partial<NewLead>,
): Promise<LeadRecord> {
  try {
    return await runWithPracticeLock(context, educatorId, async (context) =>
      saveLeadChanges(context, await requireLead(context.db, educatorId, id), changes),
    );
  } catch (error) {
    throw isConstraintViolation(error, LEAD_EMAIL_CONSTRAINT)
      ? createValidationError({ email: "already_exists" })
      : error;
  }
}

/** Leaves a lead at a later stage where it is. */
export async function advanceLeadToBooked({ db, clock }: Context, id: string): Promise<void> {
  await db
    .update(leads)
    .set({ stage: "booked", stageChangedAt: clock.getCurrentTime() })
    .where(and(eq(leads.id, id), inArray(leads.stage, STAGES_BEFORE_BOOKING)));
}

/** Creates and invites a client, unless one has the lead's e-mail. The lead's meetings pass to the client. Idempotent. */
export function convertLead(context: Context, educatorId: string, id: string): Promise<LeadRecord> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const { db } = context;
    const lead = await requireLead(db, educatorId, id);
    if (lead.clientId) return lead;
    const { name, email, phone } = lead;
    const clientId =
      (await findClientIdByEmail(db, educatorId, email)) ??
      (await createClient(context, educatorId, randomUUID(), { name, email, phone })).id;
    await db.update(meetings).set({ clientId, leadId: null }).where(eq(meetings.leadId, id));
    return saveLeadChanges(context, lead, { stage: "won", clientId });
  });
}
