import { randomInt, randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import {
  BillingError,
  isOpenStatus,
  type Billing,
  type BillingAccount,
  type ChargeKey,
  type ChargeRequest,
  type ChargeState,
  type ProviderStatus,
} from "../../src/providers/billing/Billing.ts";
import { createBrCode } from "../../src/providers/billing/brCode.ts";
import { readPixEvent } from "../../src/providers/billing/pixResources.ts";
import { FakeStore } from "./FakeStore.ts";

/** The only secret that this bank refuses. */
export const REFUSED_SECRET = "wrong";

export const FAKE_BILLING_ACCOUNT: BillingAccount = {
  bankId: "test",
  clientId: "client",
  clientSecret: "secret",
  certificate: btoa("certificate"),
  privateKey: "",
  passphrase: "",
  applicationKey: "",
  pixKey: "pix@example.com",
  merchantName: "Prumo",
  merchantCity: "São Paulo",
  bankAccount: { branch: "0001", number: "123456", type: "checking", agreement: "" },
};

interface StoredCharge extends ChargeState {
  pixKey: string;
  amountCents: number;
}

export interface WebhookEvent {
  url: string;
  body: object;
}

/** A bank whose payer does what `setStatus` and `refundPayment` say. */
export class FakeBilling implements Billing {
  readonly banks = [{ id: FAKE_BILLING_ACCOUNT.bankId, name: "Banco de Testes" }];
  readonly readEvent = readPixEvent;
  isAvailable = true;
  private readonly charges: FakeStore<StoredCharge>;
  private readonly webhooks: FakeStore<{ url: string }>;

  constructor({ pool }: Pick<Context, "pool">) {
    this.charges = new FakeStore(pool, "charges");
    this.webhooks = new FakeStore(pool, "webhooks");
  }

  async linkAccount(
    account: BillingAccount,
    url: string,
    canReplace: (currentUrl: string) => boolean,
  ): Promise<void> {
    this.assertAccess(account);
    const webhook = await this.webhooks.findValue(account.pixKey);
    if (webhook && !canReplace(webhook.url))
      throw new BillingError("webhook_in_use", "another webhook is registered");
    await this.webhooks.saveValue(account.pixKey, { url });
  }

  async reserveSubscription(account: BillingAccount): Promise<string> {
    this.assertAccess(account);
    return String(randomInt(2 ** 40));
  }

  async createCharge(
    account: BillingAccount,
    { kind, requestRef, amountCents }: ChargeRequest,
  ): Promise<ChargeState> {
    const existingState = await this.getStatus(account, { requestRef });
    if (existingState) return existingState;
    const pixCode =
      kind === "cycle" ? null : createBrCode(kind, `pix.example.com/qr/${requestRef}`, account);
    const state: ChargeState = {
      providerRef: requestRef,
      status: "pending",
      pixCode,
      payments: [],
    };
    await this.charges.saveValue(requestRef, { ...state, amountCents, pixKey: account.pixKey });
    return state;
  }

  async getStatus(
    account: BillingAccount,
    { requestRef }: Pick<ChargeKey, "requestRef">,
  ): Promise<ChargeState | null> {
    this.assertAccess(account);
    const charge = await this.charges.findValue(requestRef);
    if (!charge) return null;
    const { providerRef, status, pixCode, payments } = charge;
    return {
      providerRef,
      status,
      pixCode,
      payments: payments.map((payment) => ({ ...payment, paidAt: new Date(payment.paidAt) })),
    };
  }

  async cancel(account: BillingAccount, key: ChargeKey): Promise<ChargeState | null> {
    const state = await this.getStatus(account, key);
    if (state && isOpenStatus(state.status))
      await this.charges.updateValue(key.requestRef, { status: "cancelled" });
    return this.getStatus(account, key);
  }

  /** Returns the webhook request that a bank would now send. `paid` also adds the payment. */
  async setStatus(providerRef: string, status: ProviderStatus, time: Date): Promise<WebhookEvent> {
    const { amountCents, payments } = await this.requireCharge(providerRef);
    if (status === "paid" && payments.length === 0)
      payments.push({
        providerPaymentId: randomUUID(),
        amountCents,
        refundedCents: 0,
        paidAt: time,
      });
    return this.updateCharge(providerRef, { status, payments });
  }

  async refundPayment(providerRef: string, refundedCents: number): Promise<WebhookEvent> {
    const { payments } = await this.requireCharge(providerRef);
    return this.updateCharge(providerRef, {
      payments: payments.map((payment) => ({ ...payment, refundedCents })),
    });
  }

  private async updateCharge(
    providerRef: string,
    changes: Partial<StoredCharge>,
  ): Promise<WebhookEvent> {
    await this.charges.updateValue(providerRef, changes);
    const webhook = await this.webhooks.findValue((await this.requireCharge(providerRef)).pixKey);
    return { url: `${webhook?.url}/pix`, body: { pix: [{ txid: providerRef }] } };
  }

  private async requireCharge(providerRef: string): Promise<StoredCharge> {
    const charge = await this.charges.findValue(providerRef);
    if (!charge) throw new Error(`fake bank has no charge ${providerRef}`);
    return charge;
  }

  private assertAccess({ clientSecret }: BillingAccount): void {
    if (!this.isAvailable) throw new BillingError("unavailable", "fake bank is offline");
    if (clientSecret === REFUSED_SECRET)
      throw new BillingError("invalid_credentials", "clientSecret is refused");
  }
}
