import { randomUUID } from "node:crypto";
import type { Context } from "../../context.ts";
import type { LeadRecord } from "../../db/tables/leads.ts";
import { createNotification } from "../notifications/service.ts";
import type { Visitor } from "../practice/contactForm.ts";
import { runWithPracticeLock } from "../practice/service.ts";
import { findClientIdByEmail, findLeadByEmail } from "./queries.ts";
import { createLead, saveLeadChanges } from "./service.ts";

/** `isNew` also holds for a lost lead who came back. */
type Registration = { clientId: string } | { lead: LeadRecord; isNew: boolean };

/**
 * Finds the client or lead with the visitor's e-mail, or creates a lead. Nobody verified the
 * e-mail, so stored details are never overwritten. Call it under the practice lock.
 */
export async function registerVisitor(
  context: Context,
  educatorId: string,
  { name, email, phone, source }: Visitor,
): Promise<Registration> {
  const { db, clock } = context;
  const lead = await findLeadByEmail(db, educatorId, email);
  const clientId = (await findClientIdByEmail(db, educatorId, email)) ?? lead?.clientId;
  if (clientId) return { clientId };

  const consentedAt = clock.getCurrentTime();
  if (!lead) {
    return {
      lead: await createLead(context, educatorId, randomUUID(), {
        name,
        email,
        phone,
        source,
        consentedAt,
      }),
      isNew: true,
    };
  }
  const isNew = lead.stage === "lost";
  const changes = {
    stage: isNew ? "new" : lead.stage,
    consentedAt: lead.consentedAt ?? consentedAt,
  };
  return { lead: await saveLeadChanges(context, lead, changes), isNew };
}

/** Handles the capture page's form. A repeated submission adds no lead and no notification. */
export function captureLead(context: Context, educatorId: string, visitor: Visitor): Promise<void> {
  return runWithPracticeLock(context, educatorId, async (context) => {
    const registration = await registerVisitor(context, educatorId, visitor);
    if ("clientId" in registration || !registration.isNew) return;
    const { id, name } = registration.lead;
    await createNotification(context, {
      recipientIds: [educatorId],
      clientId: null,
      subjectId: id,
      content: { type: "lead_captured", leadName: name },
    });
  });
}
