import { desc, eq, sql } from "drizzle-orm";
import { expect } from "vitest";
import { createTestClient } from "../../test/factories.ts";
import { test } from "../../test/fixtures.ts";
import { combineQueries, defineQuery, SINGLE_ROW } from "./Query.ts";
import { clients } from "./tables/clients.ts";

const queryText = defineQuery((db, getPlaceholder) =>
  db.select({ text: sql`${getPlaceholder("text")}::text` }).from(SINGLE_ROW),
);

const queryClients = defineQuery((db, getPlaceholder) =>
  db
    .select()
    .from(clients)
    .where(eq(clients.educatorId, getPlaceholder("educatorId")))
    .orderBy(desc(clients.name)),
);

test("returns the rows of the plain select, in its order and with its dates", async ({
  app,
  educator,
}) => {
  const { db } = app.context;
  await createTestClient(educator, { name: 'Ana "Aninha" D\'Ávila \\ 🙂' });
  await createTestClient(educator, { name: "Zeca" });

  const rows = await queryClients({ educatorId: educator.id }).run(db);

  expect(rows).toHaveLength(2);
  expect(rows).toEqual(
    await db
      .select()
      .from(clients)
      .where(eq(clients.educatorId, educator.id))
      .orderBy(desc(clients.name)),
  );
});

test("returns an empty list for no rows", async ({ app, educator }) => {
  expect(await queryClients({ educatorId: educator.id }).run(app.context.db)).toEqual([]);
});

test("keeps the values of combined queries apart, at any depth", async ({ app }) => {
  const [first, second, third] = ["a", "b", "c"].map((text) =>
    queryText({ text }).map(([row]) => row.text),
  );

  const result = await combineQueries(combineQueries(first, second), third).run(app.context.db);

  expect(result).toEqual([["a", "b"], "c"]);
});

test("sees the uncommitted rows of its transaction", async ({ app, educator, client }) => {
  const [row] = await app.context.db.transaction(async (db) => {
    await db.update(clients).set({ name: "Renamed" }).where(eq(clients.id, client.id));
    return queryClients({ educatorId: educator.id }).run(db);
  });

  expect(row.name).toBe("Renamed");
});
