export const OPEN_FINANCE_ERROR_CODES = [
  "consent_invalid",
  "quota_exceeded",
  "rate_limited",
  "unavailable",
] as const;
export type OpenFinanceErrorCode = (typeof OPEN_FINANCE_ERROR_CODES)[number];

export class OpenFinanceError extends Error {
  readonly code: OpenFinanceErrorCode;

  constructor(code: OpenFinanceErrorCode) {
    super(`Open Finance request failed with code ${code}`);
    this.code = code;
  }
}

export interface ConnectSessionRequest {
  clientId: string;
  /** CPF, digits only. */
  taxId: string;
  /** The widget redirects here, with the parameters that `completeConnectSession` takes. */
  returnUrl: string;
  /** The connection whose consent is being renewed. */
  connectionId?: string;
}

export interface ProviderConnection {
  /** `updating` while a refresh is running. */
  status: "active" | "updating";
  institution: string;
  consentExpiresAt?: Date;
  refreshedAt?: Date;
}

export interface ProviderAccount {
  id: string;
  /** Includes the institution, as in "Cartão Nubank". */
  name: string;
  type: "checking" | "savings" | "credit_card" | "investment";
  /** Negative when money is owed. */
  balanceCents: number;
}

export interface ProviderTransaction {
  /** Can change while `status` is `pending`, and when the bank is linked again. */
  externalId: string;
  /** In São Paulo. An installment carries the date on which it is billed. */
  date: string;
  description: string;
  /** Negative for money out, card purchases included. */
  amountCents: number;
  status: "pending" | "posted";
  mcc?: number;
  billId?: string;
  installmentNumber?: number;
  installmentCount?: number;
}

/** Both dates are inclusive. */
export interface DateWindow {
  from: string;
  to: string;
}

export interface ProviderTransactionPage {
  items: ProviderTransaction[];
  nextCursor?: string;
}

/**
 * Bank data through a licensed Open Finance partner. Every method can throw `OpenFinanceError`;
 * `consent_invalid` stands for a consent that was refused, has expired or was revoked.
 */
export interface OpenFinanceProvider {
  createConnectSession(request: ConnectSessionRequest): Promise<{ sessionId: string; url: string }>;
  /** Returns the connection's id. */
  completeConnectSession(sessionId: string, callbackParams: URLSearchParams): Promise<string>;
  getConnection(connectionId: string): Promise<ProviderConnection>;
  /** May return before the refresh has finished. */
  refreshConnection(connectionId: string): Promise<void>;
  listAccounts(connectionId: string): Promise<ProviderAccount[]>;
  listTransactions(
    connectionId: string,
    accountId: string,
    query: DateWindow & { cursor?: string },
  ): Promise<ProviderTransactionPage>;
  revokeConnection(connectionId: string): Promise<void>;
}

/** Any other exception counts as `unavailable`. */
export function getOpenFinanceErrorCode(error: unknown): OpenFinanceErrorCode {
  return error instanceof OpenFinanceError ? error.code : "unavailable";
}
