import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import {
  OpenFinanceError,
  type ConnectSessionRequest,
  type DateWindow,
  type OpenFinanceErrorCode,
  type OpenFinanceProvider,
  type ProviderAccount,
  type ProviderConnection,
  type ProviderTransaction,
  type ProviderTransactionPage,
} from "../../src/providers/openFinance/OpenFinanceProvider.ts";
import { sumValues } from "../../src/utils/collections.ts";
import { deriveUuid } from "../../src/utils/crypto.ts";
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  getLocalDate,
  getMonth,
} from "../../src/utils/dates.ts";
import { createSampleAccounts, type FakeAccount } from "./bankAccounts.ts";
import { FakeStore } from "./FakeStore.ts";

const PAGE_SIZE = 25;
const PENDING_DAY_COUNT = 2;
const CONSENT_DURATION_MS = 365 * DAY_MS;

interface FakeSession {
  customerId: string;
  returnUrl: string;
  /** Preset when a consent is renewed. */
  institution?: string;
  code?: string;
}

interface FakeConsent {
  customerId: string;
  institution: string;
  expiresAt: string;
  refreshedAt: string;
  /** Every data request fails with this code. */
  failure: OpenFinanceErrorCode | null;
}

type FakeEnvironment = Pick<Context, "config" | "clock" | "pool">;

function getCustomerKey(customerId: string, institution: string): string {
  return `${customerId} ${institution}`;
}

/** A card's balance is its open bill. */
function calculateBalance({ type, rows }: FakeAccount, today: string): number {
  const countedRows = rows.filter(
    ({ date, amountCents }) =>
      date <= today &&
      (type !== "credit_card" || (getMonth(date) === getMonth(today) && amountCents < 0)),
  );
  return sumValues(countedRows, (row) => row.amountCents);
}

/**
 * Banks behind a consent page at /dev/bank. Pages hold 25 rows, a row is pending for 2 days under an
 * id that changes daily, and every new consent changes all ids.
 */
export class FakeOpenFinance implements OpenFinanceProvider {
  private readonly environment: FakeEnvironment;
  private readonly sessions: FakeStore<FakeSession>;
  private readonly consents: FakeStore<FakeConsent>;
  private readonly accounts: FakeStore<FakeAccount[]>;

  constructor(environment: FakeEnvironment) {
    this.environment = environment;
    this.sessions = new FakeStore(environment.pool, "bank_sessions");
    this.consents = new FakeStore(environment.pool, "bank_consents");
    this.accounts = new FakeStore(environment.pool, "bank_accounts");
  }

  async createConnectSession({
    clientId,
    returnUrl,
    connectionId,
  }: ConnectSessionRequest): Promise<{ sessionId: string; url: string }> {
    const sessionId = randomUUID();
    const consent = connectionId ? await this.consents.findValue(connectionId) : undefined;
    await this.sessions.saveValue(sessionId, {
      customerId: deriveUuid(clientId),
      returnUrl,
      institution: consent?.institution,
    });
    return { sessionId, url: `${this.environment.config.publicUrl}/dev/bank?session=${sessionId}` };
  }

  async completeConnectSession(
    sessionId: string,
    callbackParams: URLSearchParams,
  ): Promise<string> {
    const session = await this.sessions.findValue(sessionId);
    await this.sessions.deleteValue(sessionId);
    if (!session?.institution || callbackParams.get("code") !== session.code) {
      throw new OpenFinanceError("consent_invalid");
    }
    const connectionId = randomUUID();
    const now = this.environment.clock.getCurrentTime();
    await this.consents.saveValue(connectionId, {
      customerId: session.customerId,
      institution: session.institution,
      expiresAt: addMilliseconds(now, CONSENT_DURATION_MS).toISOString(),
      refreshedAt: now.toISOString(),
      failure: null,
    });
    return connectionId;
  }

  async getConnection(connectionId: string): Promise<ProviderConnection> {
    const { institution, expiresAt, refreshedAt } = await this.requireConsent(connectionId);
    return {
      status: "active",
      institution,
      consentExpiresAt: new Date(expiresAt),
      refreshedAt: new Date(refreshedAt),
    };
  }

  async refreshConnection(connectionId: string): Promise<void> {
    await this.requireConsent(connectionId);
    const refreshedAt = this.environment.clock.getCurrentTime().toISOString();
    await this.consents.updateValue(connectionId, { refreshedAt });
  }

  async listAccounts(connectionId: string): Promise<ProviderAccount[]> {
    const accounts = await this.loadAccounts(await this.requireConsent(connectionId));
    return accounts.map((account) => ({
      id: deriveUuid(`${connectionId} ${account.name}`),
      name: account.name,
      type: account.type,
      balanceCents: calculateBalance(account, this.getToday()),
    }));
  }

  async listTransactions(
    connectionId: string,
    accountId: string,
    { from, to, cursor }: DateWindow & { cursor?: string },
  ): Promise<ProviderTransactionPage> {
    const today = this.getToday();
    const accounts = await this.loadAccounts(await this.requireConsent(connectionId));
    const rows =
      accounts.find(({ name }) => deriveUuid(`${connectionId} ${name}`) === accountId)?.rows ?? [];
    const matches = [...rows.entries()].filter(
      ([, { date }]) => date >= from && date <= to && date <= today,
    );
    const offset = Number(cursor ?? 0);
    const items = matches
      .slice(offset, offset + PAGE_SIZE)
      .map(([rowIndex, row]): ProviderTransaction => {
        const isPending = row.date > addDays(today, -PENDING_DAY_COUNT);
        const externalId = deriveUuid(`${accountId} ${rowIndex} ${isPending ? today : "posted"}`);
        return { ...row, externalId, status: isPending ? "pending" : "posted" };
      });
    const nextOffset = offset + PAGE_SIZE;
    return { items, nextCursor: nextOffset < matches.length ? String(nextOffset) : undefined };
  }

  async revokeConnection(connectionId: string): Promise<void> {
    const consent = await this.consents.findValue(connectionId);
    if (!consent) throw new OpenFinanceError("consent_invalid");
    if (consent.failure === "unavailable") throw new OpenFinanceError("unavailable");
    await this.consents.deleteValue(connectionId);
  }

  findSession(sessionId: string): Promise<FakeSession | undefined> {
    return this.sessions.findValue(sessionId);
  }

  findConsent(connectionId: string): Promise<FakeConsent | undefined> {
    return this.consents.findValue(connectionId);
  }

  /** Authorizes `institution`, or refuses the consent when it is null. Returns the callback's address. */
  async answerSession(sessionId: string, institution: string | null): Promise<URL> {
    const session = await this.sessions.findValue(sessionId);
    if (!session) throw new OpenFinanceError("consent_invalid");
    if (!institution) return new URL(`${session.returnUrl}?error=access_denied`);
    const code = randomUUID();
    await this.sessions.updateValue(sessionId, { institution, code });
    return new URL(`${session.returnUrl}?code=${code}`);
  }

  /** Replaces what the client holds at `institution`. Without it, they get sample accounts. */
  setAccounts(clientId: string, institution: string, accounts: FakeAccount[]): Promise<void> {
    return this.accounts.saveValue(getCustomerKey(deriveUuid(clientId), institution), accounts);
  }

  setFailure(connectionId: string, failure: OpenFinanceErrorCode | null): Promise<void> {
    return this.consents.updateValue(connectionId, { failure });
  }

  /** Adds a row dated today to the connection's last account. */
  async addPurchase(connectionId: string, description: string, amountCents: number): Promise<void> {
    const consent = await this.consents.findValue(connectionId);
    if (!consent) return;
    const accounts = await this.loadAccounts(consent);
    accounts.at(-1)?.rows.push({ date: this.getToday(), description, amountCents });
    await this.accounts.saveValue(
      getCustomerKey(consent.customerId, consent.institution),
      accounts,
    );
  }

  private getToday(): string {
    return getLocalDate(this.environment.clock.getCurrentTime(), DEFAULT_TIME_ZONE);
  }

  private async requireConsent(connectionId: string): Promise<FakeConsent> {
    const consent = await this.consents.findValue(connectionId);
    if (!consent || new Date(consent.expiresAt) <= this.environment.clock.getCurrentTime()) {
      throw new OpenFinanceError("consent_invalid");
    }
    if (consent.failure) throw new OpenFinanceError(consent.failure);
    return consent;
  }

  private async loadAccounts({ customerId, institution }: FakeConsent): Promise<FakeAccount[]> {
    const customerKey = getCustomerKey(customerId, institution);
    const storedAccounts = await this.accounts.findValue(customerKey);
    if (storedAccounts) return storedAccounts;
    const accounts = createSampleAccounts(customerKey, institution, this.getToday());
    await this.accounts.saveValue(customerKey, accounts);
    return accounts;
  }
}
