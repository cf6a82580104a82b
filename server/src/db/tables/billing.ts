import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import {
  PROVIDER_CHARGE_KINDS,
  PROVIDER_STATUSES,
  SUBSCRIPTION_INTERVALS,
} from "../../providers/billing/Billing.ts";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { createUserReference, users } from "./users.ts";

export const paymentAccounts = pgTable("payment_accounts", {
  id: column.id(),
  /** Null while it is being verified, and from unlinking until its charges are closed at the bank. */
  educatorId: uuid()
    .unique("payment_accounts_educator_id_unique")
    .references(() => users.id, { onDelete: "set null" }),
  /** A `BillingAccount` as JSON. */
  encryptedCredentials: text().notNull(),
  webhookTokenHash: text().notNull().unique("payment_accounts_webhook_token_unique"),
  createdAt: column.instant().notNull(),
});

export type PaymentAccountRecord = typeof paymentAccounts.$inferSelect;

export const chargeMethod = pgEnum("charge_method", ["link", "pix", "subscription"]);
export const chargeStatus = pgEnum("charge_status", [
  "pending",
  "paid",
  "failed",
  "cancelled",
  "active_subscription",
]);

export const charges = pgTable(
  "charges",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    clientId: createClientReference().notNull(),
    amountCents: column.cents().notNull(),
    description: text().notNull(),
    method: chargeMethod().notNull(),
    interval: text({ enum: SUBSCRIPTION_INTERVALS }),
    firstDueDate: date(),
    status: chargeStatus().notNull(),
    /** The secret part of the payment page's address. */
    linkToken: text().notNull().unique("charges_link_token_unique"),
    paidAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.educatorId, table.createdAt),
    index().on(table.clientId),
    check("charges_amount_positive", sql`${table.amountCents} > 0`),
    check(
      "charges_subscription_schedule",
      sql`(${table.method} = 'subscription') = (${table.interval} is not null and ${table.firstDueDate} is not null)`,
    ),
  ],
);

export type ChargeRecord = typeof charges.$inferSelect;

function createChargeReference() {
  return uuid().references(() => charges.id, { onDelete: "set null" });
}

/** What exists at the bank for a charge. A row outlives its charge, so that it can still be cancelled there. */
export const providerCharges = pgTable(
  "provider_charges",
  {
    id: column.id(),
    accountId: uuid()
      .notNull()
      .references(() => paymentAccounts.id, { onDelete: "cascade" }),
    chargeId: createChargeReference(),
    kind: text({ enum: PROVIDER_CHARGE_KINDS }).notNull(),
    requestRef: text().notNull(),
    providerRef: text(),
    status: text({ enum: PROVIDER_STATUSES }).notNull().default("pending"),
    pixCode: text(),
    /** Of an immediate charge. */
    expiresAt: column.instant(),
    /** Of a cycle; the first is 0. */
    cycleIndex: integer(),
    dueDate: date(),
    /** When it is next read from the bank, in case an event was missed. Null once it cannot change. */
    nextCheckAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    unique("provider_charges_cycle_unique").on(table.chargeId, table.cycleIndex),
    index().on(table.accountId, table.providerRef),
    index().on(table.nextCheckAt),
  ],
);

export type ProviderCharge = typeof providerCharges.$inferSelect;

/** Deleting the client leaves the amount and the date, so that sales figures hold. */
export const payments = pgTable(
  "payments",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    chargeId: createChargeReference(),
    providerPaymentId: text().notNull().unique("payments_provider_payment_id_unique"),
    amountCents: column.cents().notNull(),
    refundedCents: column.cents().notNull(),
    isRenewal: boolean().notNull(),
    paidAt: column.instant().notNull(),
  },
  (table) => [index().on(table.educatorId, table.paidAt), index().on(table.chargeId)],
);
