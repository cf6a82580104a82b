export const SUBSCRIPTION_INTERVALS = ["monthly", "quarterly"] as const;
export type SubscriptionInterval = (typeof SUBSCRIPTION_INTERVALS)[number];

/** A `subscription` is the payer's authorization, and a `cycle` is one debit under it. */
export const PROVIDER_CHARGE_KINDS = ["immediate", "subscription", "cycle"] as const;

/** In order of finality: a status never gives way to an earlier one. Only a subscription is `active`. */
export const PROVIDER_STATUSES = ["pending", "active", "failed", "cancelled", "paid"] as const;
export type ProviderStatus = (typeof PROVIDER_STATUSES)[number];

export const BANK_ACCOUNT_TYPES = ["checking", "savings", "payment"] as const;

/** An educator's credentials at their bank. */
export interface BillingAccount {
  bankId: string;
  clientId: string;
  clientSecret: string;
  /** Base64 of a PEM or PKCS#12 file. */
  certificate: string;
  /** Base64 of a PEM file; empty when `certificate` holds the key. */
  privateKey: string;
  passphrase: string;
  applicationKey: string;
  pixKey: string;
  merchantName: string;
  merchantCity: string;
  /** Subscriptions need it. */
  bankAccount: {
    branch: string;
    number: string;
    type: (typeof BANK_ACCOUNT_TYPES)[number];
    agreement: string;
  } | null;
}

export interface ChargeKey {
  kind: (typeof PROVIDER_CHARGE_KINDS)[number];
  /** Known before creation: 32 alphanumerics of our choice, or the result of `reserveSubscription`. */
  requestRef: string;
  /** The id that events carry; null until the provider has confirmed the creation. */
  providerRef: string | null;
}

export type ChargeRequest = { requestRef: string; amountCents: number; description: string } & (
  | { kind: "immediate"; durationMs: number }
  | {
      kind: "subscription";
      contractId: string;
      interval: SubscriptionInterval;
      firstDueDate: string;
      payer: { name: string; cpf: string };
    }
  | { kind: "cycle"; subscriptionRef: string; dueDate: string }
);

export interface ProviderPayment {
  providerPaymentId: string;
  amountCents: number;
  refundedCents: number;
  paidAt: Date;
}

export interface ChargeState {
  providerRef: string;
  status: ProviderStatus;
  /** The BR Code that the payer scans or pastes. */
  pixCode: string | null;
  payments: ProviderPayment[];
}

export type BillingErrorCode =
  "invalid_certificate" | "invalid_credentials" | "webhook_in_use" | "refused" | "unavailable";

/** Only `unavailable` can succeed on a retry. */
export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface Billing {
  /** The banks that the operator configured. */
  banks: { id: string; name: string }[];
  /** Verifies the credentials and registers `webhookUrl`. Fails with `webhook_in_use` if `canReplace` rejects the current URL. */
  linkAccount(
    account: BillingAccount,
    webhookUrl: string,
    canReplace: (currentUrl: string) => boolean,
  ): Promise<void>;
  reserveSubscription(account: BillingAccount): Promise<string>;
  /** Repeating a `requestRef` returns the first charge. */
  createCharge(account: BillingAccount, request: ChargeRequest): Promise<ChargeState>;
  /** Null when the provider never created the charge. */
  getStatus(account: BillingAccount, key: ChargeKey): Promise<ChargeState | null>;
  /** Returns the state afterwards, which is `paid` if the payer was faster. */
  cancel(account: BillingAccount, key: ChargeKey): Promise<ChargeState | null>;
  /** Returns the `providerRef`s that a webhook body mentions. Nothing else in it is trusted. */
  readEvent(body: unknown): string[];
}

export function isOpenStatus(status: ProviderStatus): boolean {
  return status === "pending" || status === "active";
}
