import { and, eq } from "drizzle-orm";
import type { ClientRecord } from "../../src/db/clientRecords.ts";
import { getOnlyRow } from "../../src/db/database.ts";
import { bankConnections, type ConnectionRecord } from "../../src/db/tables/banks.ts";
import {
  finishConnectSession,
  startConnectSession,
} from "../../src/features/banks/connectSessions.ts";
import { syncConnectionJob } from "../../src/features/banks/jobs.ts";
import { DAY_MS, getLocalDate } from "../../src/utils/dates.ts";
import type { DevContext } from "../devContext.ts";
import { createProfileAccounts } from "../fakes/bankAccounts.ts";
import type { ClientProfile } from "./clientProfiles.ts";
import type { CoachingProfile } from "./coachingProfiles.ts";
import { createPastContext } from "./pastContext.ts";

const SAMPLE_CPF = "52998224725";
const CARD_ISSUER = "Nubank";

async function connectBank(
  context: DevContext,
  clientId: string,
  institution: string,
): Promise<ConnectionRecord> {
  const widgetUrl = new URL(await startConnectSession(context, clientId, { taxId: SAMPLE_CPF }));
  const callbackUrl = await context.openFinance.answerSession(
    widgetUrl.searchParams.get("session") ?? "",
    institution,
  );
  await finishConnectSession(
    context,
    callbackUrl.pathname.split("/").at(-1) ?? "",
    callbackUrl.searchParams,
  );
  return getOnlyRow(
    await context.db
      .select()
      .from(bankConnections)
      .where(
        and(eq(bankConnections.clientId, clientId), eq(bankConnections.institution, institution)),
      ),
  );
}

/** Gives the fake bank the rows of the client's statements, and links the accounts that `profile` names. */
export async function seedBanks(
  context: DevContext,
  client: ClientRecord,
  profile: ClientProfile & CoachingProfile,
): Promise<void> {
  if (profile.monthCount === 0) return;
  const { openFinance, clock } = context;
  const accounts = createProfileAccounts(
    profile,
    CARD_ISSUER,
    getLocalDate(clock.getCurrentTime(), client.timeZone),
  );
  const institutions = { checking: profile.bankName, card: CARD_ISSUER };
  await openFinance.setAccounts(client.id, institutions.checking, [accounts.checking]);
  await openFinance.setAccounts(client.id, institutions.card, [accounts.card]);

  for (const accountKey of profile.linkedAccounts ?? []) {
    const { id: connectionId, itemId } = await connectBank(
      context,
      client.id,
      institutions[accountKey],
    );
    if (profile.hasExpiredConsent) {
      await syncConnectionJob.run(createPastContext(context, 2 * DAY_MS), { connectionId });
      await openFinance.setFailure(itemId, "consent_invalid");
    }
    await syncConnectionJob.run(context, { connectionId });
  }
}
