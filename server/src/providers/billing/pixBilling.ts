import { z } from "zod";
import type { Environment } from "../../config.ts";
import { hashToken } from "../../utils/crypto.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import {
  BillingError,
  isOpenStatus,
  type Billing,
  type BillingAccount,
  type ChargeKey,
  type ChargeRequest,
  type ChargeState,
} from "./Billing.ts";
import { parsePixBanks } from "./pixBanks.ts";
import { PixConnection } from "./PixConnection.ts";
import { createRequestBody, createStateSchema, readPixEvent } from "./pixResources.ts";

const RESOURCE_PATHS = { immediate: "/cob", subscription: "/rec", cycle: "/cobr" };
const CANCELLED_STATUS_NAMES = {
  immediate: "REMOVIDA_PELO_USUARIO_RECEBEDOR",
  subscription: "CANCELADA",
  cycle: "CANCELADA",
};

const locationSchema = z.object({ id: z.int(), idRec: z.string().nullish() });
const webhookSchema = z.object({ webhookUrl: z.string().nullish() }).optional();

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof BillingError && error.code === "refused")) throw error;
}

async function registerWebhooks(
  connection: PixConnection,
  webhookUrl: string,
  canReplace: (currentUrl: string) => boolean,
): Promise<void> {
  const { pixKey, bankAccount } = connection.account;
  const paths = [
    `/webhook/${encodeURIComponent(pixKey)}`,
    ...(bankAccount ? ["/webhookrec", "/webhookcobr"] : []),
  ];
  for (const path of paths) {
    const currentUrl = (await connection.findResource(path, webhookSchema))?.webhookUrl;
    if (currentUrl && !canReplace(currentUrl))
      throw new BillingError("webhook_in_use", "another webhook is registered");
  }
  for (const path of paths) await connection.sendRequest("PUT", path, { webhookUrl }, z.unknown());
}

async function getStatus(
  connection: PixConnection,
  { kind, requestRef, providerRef }: ChargeKey,
): Promise<ChargeState | null> {
  const id =
    kind === "subscription"
      ? (providerRef ??
        (await connection.findResource(`/locrec/${requestRef}`, locationSchema))?.idRec)
      : requestRef;
  return id
    ? connection.findResource(
        `${RESOURCE_PATHS[kind]}/${id}`,
        createStateSchema(kind, connection.account),
      )
    : null;
}

/** Reads first, because the bank refuses a repeated `txid` and has no idempotency key for subscriptions. */
async function createCharge(
  connection: PixConnection,
  request: ChargeRequest,
): Promise<ChargeState> {
  const { kind, requestRef } = request;
  const existingState = await getStatus(connection, { kind, requestRef, providerRef: null });
  if (existingState) return existingState;

  const body = createRequestBody(request, connection.account);
  const stateSchema = createStateSchema(kind, connection.account);
  if (kind !== "subscription")
    return connection.sendRequest(
      "PUT",
      `${RESOURCE_PATHS[kind]}/${requestRef}`,
      body,
      stateSchema,
    );
  const state = await connection.sendRequest("POST", RESOURCE_PATHS[kind], body, stateSchema);
  // Only a read returns the bank's own code.
  return (
    (await getStatus(connection, { kind, requestRef, providerRef: state.providerRef })) ?? state
  );
}

async function cancelCharge(
  connection: PixConnection,
  key: ChargeKey,
): Promise<ChargeState | null> {
  const state = await getStatus(connection, key);
  if (!state || !isOpenStatus(state.status)) return state;
  // The bank refuses when the charge was paid meanwhile or is settling; the next read tells which.
  await connection
    .sendRequest(
      "PATCH",
      `${RESOURCE_PATHS[key.kind]}/${state.providerRef}`,
      { status: CANCELLED_STATUS_NAMES[key.kind] },
      z.unknown(),
    )
    .catch(ignoreRefusal);
  return getStatus(connection, key);
}

/** `Billing` on Banco Central's Pix API. Returns null when `PIX_BANKS` is not set. */
export function createPixBilling(environment: Environment): Billing | null {
  const banks = parsePixBanks(environment);
  if (!banks) return null;
  const connections = new Map<string, PixConnection>();

  function getConnection(account: BillingAccount): PixConnection {
    const cacheKey = hashToken(JSON.stringify(account));
    const cachedConnection = connections.get(cacheKey);
    if (cachedConnection) return cachedConnection;
    const bank = banks?.find(({ id }) => id === account.bankId);
    if (!bank)
      throw new BillingError("invalid_credentials", `PIX_BANKS has no bank ${account.bankId}`);
    const connection = new PixConnection(bank, account);
    connections.set(cacheKey, connection);
    setTimeout(() => connections.delete(cacheKey), HOUR_MS).unref();
    return connection;
  }

  return {
    banks: banks.map(({ id, name }) => ({ id, name })),
    linkAccount: async (account, webhookUrl, canReplace) =>
      registerWebhooks(getConnection(account), webhookUrl, canReplace),
    reserveSubscription: async (account) =>
      String(
        (await getConnection(account).sendRequest("POST", "/locrec", undefined, locationSchema)).id,
      ),
    createCharge: async (account, request) => createCharge(getConnection(account), request),
    getStatus: async (account, key) => getStatus(getConnection(account), key),
    cancel: async (account, key) => cancelCharge(getConnection(account), key),
    readEvent: readPixEvent,
  };
}
