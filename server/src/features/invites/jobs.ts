import type { Context } from "../../context.ts";
import { findClient, type ClientRecord } from "../../db/clientRecords.ts";
import { invites } from "../../db/tables/clients.ts";
import type { Job } from "../../jobs/job.ts";
import { getTranslator } from "../../locales/translator.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, DAY_MS } from "../../utils/dates.ts";
import { renderEmail } from "../../website/renderEmail.tsx";
import { findUserByEmail } from "../users/service.ts";

const INVITE_DURATION_MS = 7 * DAY_MS;

async function createInviteUrl(
  { db, clock, config }: Context,
  client: ClientRecord,
): Promise<string> {
  const token = generateToken();
  const invite = {
    clientId: client.id,
    email: client.email,
    tokenHash: hashToken(token),
    expiresAt: addMilliseconds(clock.getCurrentTime(), INVITE_DURATION_MS),
  };
  await db
    .insert(invites)
    .values(invite)
    .onConflictDoUpdate({ target: invites.clientId, set: invite });
  return `${config.publicUrl}/invites/${token}`;
}

/** Creates the token when it sends it, so that the queue never holds one. */
export const sendInviteJob: Job<{ clientId: string }> = {
  name: "send_invite",
  async run(context, { clientId }) {
    const client = await findClient(context.db, clientId);
    if (!client || client.userId) return;
    const t = getTranslator(client.educatorLanguage);
    const names = { clientName: client.name, educatorName: client.educatorName };
    const greeting = t("invites.email.greeting", names);
    const content = (await findUserByEmail(context.db, client.email))
      ? { paragraphs: [greeting, t("invites.email.existingAccount", names)] }
      : {
          paragraphs: [greeting, t("invites.email.body", names)],
          links: [
            { label: t("invites.email.action"), url: await createInviteUrl(context, client) },
          ],
          footnote: t("invites.email.footnote"),
        };
    const subject = t("invites.email.subject", names);
    await context.mailer.sendEmail(
      renderEmail(context.config, {
        ...content,
        to: client.email,
        language: client.educatorLanguage,
        subject,
      }),
    );
  },
};
