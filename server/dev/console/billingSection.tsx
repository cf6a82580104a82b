import { desc, eq } from "drizzle-orm";
import { z } from "zod";
import { charges, type ChargeRecord } from "../../src/db/tables/billing.ts";
import { clients } from "../../src/db/tables/clients.ts";
import { formatCents } from "../../src/utils/money.ts";
import { PAYER_ACTIONS, simulatePayer, type PayerAction } from "../fakes/simulatePayer.ts";
import type { ConsoleSection } from "./ConsolePage.tsx";

const MAX_LISTED_COUNT = 20;

function getActionLabels({ method, status }: ChargeRecord): Partial<Record<PayerAction, string>> {
  if (status === "paid") return { refund: "Refund" };
  if (status === "active_subscription") return { pay: "Renew", decline: "Fail the renewal" };
  if (status !== "pending") return {};
  return method === "subscription" ? { pay: "Authorize", decline: "Reject" } : { pay: "Mark paid" };
}

export const billingSection: ConsoleSection = {
  title: "Charges",
  async renderContent({ db }) {
    const rows = await db
      .select()
      .from(charges)
      .innerJoin(clients, eq(clients.id, charges.clientId))
      .orderBy(desc(charges.createdAt))
      .limit(MAX_LISTED_COUNT);
    return rows.map(({ charges: charge, clients: client }) => (
      <form key={charge.id} method="post" action={`/dev/charges/${charge.id}`}>
        <p>
          <strong>{client.name}</strong>, {charge.description}, {formatCents(charge.amountCents)}{" "}
          <span className="muted">({charge.status})</span>{" "}
          {Object.entries(getActionLabels(charge)).map(([action, label]) => (
            <button key={action} name="action" value={action}>
              {label}
            </button>
          ))}
        </p>
      </form>
    ));
  },
  addRoutes(router, context) {
    router.post("/charges/:chargeId", async (request, response) => {
      const { url, body } = await simulatePayer(
        context,
        request.params.chargeId,
        z.enum(PAYER_ACTIONS).parse(request.body.action),
      );
      const localUrl = `http://localhost:${request.socket.localPort}${new URL(url).pathname}`;
      await fetch(localUrl, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      });
      response.redirect(303, "/dev");
    });
  },
};
