import { and, eq, inArray } from "drizzle-orm";
import { z } from "zod";
import { charges } from "../../db/tables/billing.ts";
import { requireClientAccess } from "../../http/access.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { describePaymentAccount } from "./paymentAccounts.ts";
import { listCharges, listPayments, requireCharge, selectCharges } from "./queries.ts";
import {
  chargeListSchema,
  chargeQuerySchema,
  chargeSchema,
  newChargeSchema,
  paymentAccountSchema,
  paymentSchema,
} from "./schemas.ts";
import { cancelCharge, createCharge, handleProviderEvent, matchChargeId } from "./service.ts";

/** Banks append /pix, /rec or /cobr to the registered address, and some call the address itself to test it. */
const EVENT_PATHS = [
  "/billing-events/{webhookToken}",
  "/billing-events/{webhookToken}/{topic}",
] as const;

export const billingRoutes = [
  defineRoute({
    method: "get",
    path: "/charges",
    role: "educator",
    summary: "List charges, with this month's sales",
    query: chargeQuerySchema,
    response: chargeListSchema,
    handle: ({ context, user, query }) => listCharges(context, user, query),
  }),
  defineRoute({
    method: "post",
    path: "/charges",
    role: "educator",
    summary: "Charge a client by link, PIX or subscription",
    body: newChargeSchema,
    response: chargeSchema,
    status: 201,
    async handle({ context, user, creationId, body }) {
      await createCharge(
        context,
        await requireClientAccess(context.db, user, body.clientId),
        creationId,
        body,
      );
      return requireCharge(context, matchChargeId(user.id, creationId));
    },
  }),
  defineRoute({
    method: "get",
    path: "/charges/{chargeId}",
    role: "user",
    summary: "Get a charge",
    response: chargeSchema,
    handle: ({ context, user, params }) =>
      requireCharge(
        context,
        and(
          matchChargeId(user.educatorId, params.chargeId),
          user.clientId ? eq(charges.clientId, user.clientId) : undefined,
        ),
      ),
  }),
  defineRoute({
    method: "post",
    path: "/charges/{chargeId}/cancellation",
    role: "educator",
    summary: "Cancel a charge or a subscription at the bank",
    response: chargeSchema,
    async handle({ context, user, params }) {
      await cancelCharge(context, user.id, params.chargeId);
      return requireCharge(context, matchChargeId(user.id, params.chargeId));
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/charges",
    role: "user",
    summary: "List a client's open charges and subscriptions",
    query: pageQuerySchema,
    response: createPageSchema(chargeSchema),
    handle: ({ context, client, query }) =>
      selectCharges(
        context,
        and(
          eq(charges.clientId, client.id),
          inArray(charges.status, ["pending", "active_subscription"]),
        ),
        query,
      ),
  }),
  defineRoute({
    method: "get",
    path: "/payments",
    role: "educator",
    summary: "List payments received, latest first",
    query: pageQuerySchema,
    response: createPageSchema(paymentSchema),
    handle: ({ context, user, query }) => listPayments(context.db, user.id, query),
  }),
  defineRoute({
    method: "get",
    path: "/payment-account",
    role: "educator",
    summary: "Get the state of the educator's payment account",
    response: paymentAccountSchema,
    handle: ({ context, user }) => describePaymentAccount(context, user.id),
  }),
  ...EVENT_PATHS.map((path) =>
    defineRoute({
      method: "post",
      path,
      role: "public",
      summary: "Receive a bank's webhook",
      body: z.looseObject({}),
      response: z.object({}),
      async handle({ context, params, body }) {
        await handleProviderEvent(context, params.webhookToken, body);
        return {};
      },
    }),
  ),
];
