import { randomUUID } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { bankConnections, connectSessions } from "../../db/tables/banks.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { getOpenFinanceErrorCode } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/dates.ts";
import { APP_URL } from "../../website/links.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { requireConnection, requireProvider } from "./connectionRecords.ts";
import { enqueueSync } from "./jobs.ts";
import { revokeConnections, revokeConsentJob } from "./revocation.ts";
import type { ConnectResult, NewConnectSession } from "./schemas.ts";

/** Open Finance gives the account holder 60 minutes to authorize a consent. */
const SESSION_DURATION_MS = HOUR_MS;

type ConnectSession = typeof connectSessions.$inferSelect;

/** Returns the address of the provider's widget. */
export async function startConnectSession(
  context: Context,
  clientId: string,
  { taxId, connectionId, returnUrl = "" }: NewConnectSession,
): Promise<string> {
  const { db, clock, config } = context;
  const connection = connectionId ? await requireConnection(db, clientId, connectionId) : undefined;
  const token = generateToken();
  const { sessionId, url } = await requireProvider(context).createConnectSession({
    clientId,
    taxId,
    returnUrl: `${config.publicUrl}/banks/callback/${token}`,
    connectionId: connection?.status === "revoked" ? undefined : connection?.itemId,
  });
  await db.insert(connectSessions).values({
    tokenHash: hashToken(token),
    clientId,
    connectionId,
    providerSessionId: sessionId,
    appUrl: returnUrl.startsWith(APP_URL) && URL.canParse(returnUrl) ? returnUrl : null,
    expiresAt: addMilliseconds(clock.getCurrentTime(), SESSION_DURATION_MS),
  });
  return url;
}

async function saveConnection(
  context: Context,
  { clientId, connectionId }: ConnectSession,
  itemId: string,
): Promise<void> {
  const { institution, consentExpiresAt = null } =
    await requireProvider(context).getConnection(itemId);
  await runWithClientLock(context, clientId, async ({ db, clock }) => {
    const connections = await db
      .select()
      .from(bankConnections)
      .where(eq(bankConnections.clientId, clientId));
    const previous =
      connections.find((connection) => connection.itemId === itemId) ??
      connections.find((connection) => connection.id === connectionId);
    const id = previous?.id ?? randomUUID();
    if (previous && previous.itemId !== itemId)
      await revokeConnections(db, eq(bankConnections.id, id));

    const state = {
      itemId,
      institution,
      consentExpiresAt,
      status: "updating",
      error: null,
    } as const;
    await db
      .insert(bankConnections)
      .values({ ...state, id, clientId, createdAt: clock.getCurrentTime() })
      .onConflictDoUpdate({ target: bankConnections.id, set: state });
    await enqueueSync(db, id);
  });
}

async function connectBank(
  context: Context,
  session: ConnectSession,
  callbackParams: URLSearchParams,
): Promise<void> {
  const { db } = context;
  const itemId = await requireProvider(context).completeConnectSession(
    session.providerSessionId,
    callbackParams,
  );
  try {
    await saveConnection(context, session, itemId);
  } catch (error) {
    // The client could never revoke a consent that no connection holds.
    const isStored = (await db.$count(bankConnections, eq(bankConnections.itemId, itemId))) > 0;
    if (!isStored) await enqueueJob(db, revokeConsentJob, { itemId });
    throw error;
  }
}

/** Handles the widget's callback. `token` works once. */
export async function finishConnectSession(
  context: Context,
  token: string,
  callbackParams: URLSearchParams,
): Promise<{ result: ConnectResult; appUrl: string | null }> {
  const { db, clock, logger } = context;
  const [session] = await db
    .delete(connectSessions)
    .where(
      and(
        eq(connectSessions.tokenHash, hashToken(token)),
        gt(connectSessions.expiresAt, clock.getCurrentTime()),
      ),
    )
    .returning();
  if (!session) return { result: "expired", appUrl: null };
  try {
    await connectBank(context, session, callbackParams);
    return { result: "connected", appUrl: session.appUrl };
  } catch (error) {
    const isRefused = getOpenFinanceErrorCode(error) === "consent_invalid";
    if (!isRefused) logger.error({ error }, "bank connection failed");
    return { result: isRefused ? "cancelled" : "failed", appUrl: session.appUrl };
  }
}
