import { eq, ne } from "drizzle-orm";
import type { ReactNode } from "react";
import { bankConnections, type ConnectionRecord } from "../../src/db/tables/banks.ts";
import { clients } from "../../src/db/tables/clients.ts";
import { enqueueDailySyncsJob, enqueueSync } from "../../src/features/banks/jobs.ts";
import type { FakeOpenFinance } from "../fakes/FakeOpenFinance.ts";
import { addConsentRoutes } from "./bankConsentPage.tsx";
import type { ConsoleSection } from "./ConsolePage.tsx";

type BankEvent = (bank: FakeOpenFinance, itemId: string) => Promise<void>;

const EVENTS_BY_LABEL = new Map<string, BankEvent>([
  ["Add a purchase", (bank, itemId) => bank.addPurchase(itemId, "RESTAURANTE AURORA", -4000)],
  ["Expire the consent", (bank, itemId) => bank.setFailure(itemId, "consent_invalid")],
  ["Exhaust the quota", (bank, itemId) => bank.setFailure(itemId, "quota_exceeded")],
  ["Go offline", (bank, itemId) => bank.setFailure(itemId, "unavailable")],
  ["Recover", (bank, itemId) => bank.setFailure(itemId, null)],
]);

interface ConnectionFormProps {
  connection: ConnectionRecord;
  clientName: string;
}

function ConnectionForm({ connection, clientName }: ConnectionFormProps): ReactNode {
  return (
    <form method="post" action={`/dev/bank/connections/${connection.id}`}>
      <p>
        <strong>{clientName}</strong>, {connection.institution}{" "}
        <span className="muted">({connection.error ?? connection.status})</span>
        <br />
        {[...EVENTS_BY_LABEL.keys()].map((label) => (
          <input key={label} type="submit" name="event" value={label} />
        ))}
      </p>
    </form>
  );
}

export const bankSection: ConsoleSection = {
  title: "Banks",
  async renderContent({ db }) {
    const rows = await db
      .select({ connection: bankConnections, clientName: clients.name })
      .from(bankConnections)
      .innerJoin(clients, eq(clients.id, bankConnections.clientId))
      .where(ne(bankConnections.status, "revoked"))
      .orderBy(clients.name, bankConnections.institution);
    return (
      <>
        <p className="muted">Each button changes the fake bank and then syncs the connection.</p>
        {rows.map((row) => (
          <ConnectionForm key={row.connection.id} {...row} />
        ))}
        <form method="post" action="/dev/bank/daily-sync">
          <button className="button tonal">Run the daily sync</button>
        </form>
      </>
    );
  },
  addRoutes(router, context) {
    const { db, openFinance } = context;
    addConsentRoutes(router, context);
    router.post("/bank/daily-sync", async (_request, response) => {
      await enqueueDailySyncsJob.run(context, {});
      response.redirect(303, "/dev");
    });
    router.post("/bank/connections/:id", async (request, response, next) => {
      const [connection] = await db
        .select()
        .from(bankConnections)
        .where(eq(bankConnections.id, request.params.id));
      const applyEvent = EVENTS_BY_LABEL.get(request.body?.event);
      if (!connection || !applyEvent) return next();
      await applyEvent(openFinance, connection.itemId);
      await enqueueSync(db, connection.id);
      response.redirect(303, "/dev");
    });
  },
};
