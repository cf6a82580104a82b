import { expect } from "vitest";
import {
  createTestClient,
  createTestEducator,
  createTestTransaction,
  signInClient,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

const CONTACT = { name: "Ana Teste", email: "ana@example.com", phone: "(11) 98765-4321" };

async function listClientNames(educator, query = "") {
  return (await educator.get(`/clients?${query}`)).body.items.map((client) => client.name);
}

test("creates a client with a pending invite and an E.164 phone", async ({ educator }) => {
  const response = await educator.post("/clients", CONTACT);

  expect(response.body).toMatchObject({
    name: "Ana Teste",
    phone: "+5511987654321",
    inviteStatus: "pending",
  });
});

test("reports each invalid field", async ({ educator }) => {
  const response = await educator.post("/clients", { name: " ", email: "ana", phone: "123" });

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({
    name: "required",
    email: "invalid_email",
    phone: "invalid_phone",
  });
});

test("rejects an e-mail that another of the educator's clients has", async ({
  educator,
  client,
}) => {
  const response = await educator.post("/clients", { ...CONTACT, email: client.email });

  expect(response.body.fieldErrors).toEqual({ email: "already_exists" });
});

test("creates one client for a repeated Idempotency-Key", async ({ educator }) => {
  const postClient = () =>
    educator.post("/clients", CONTACT).set("Idempotency-Key", "key").expect(201);

  await Promise.all([postClient(), postClient()]);

  expect(await listClientNames(educator)).toEqual(["Ana Teste"]);
});

test("lists this month's balance", async ({ educator, client }) => {
  await createTestTransaction(client, {
    date: "2026-10-01",
    description: "SALARIO",
    amountCents: 500_000,
  });
  await createTestTransaction(client, { date: "2026-10-02", amountCents: -4000 });
  await createTestTransaction(client, { date: "2026-09-30", amountCents: -9900 });

  expect((await educator.get("/clients")).body.items[0].balanceCents).toBe(496_000);
});

test("lists a null balance for a client with no transactions this month", async ({
  educator,
  client,
}) => {
  expect((await educator.get("/clients")).body.items).toMatchObject([
    { id: client.id, balanceCents: null },
  ]);
});

test("takes this month from the educator's time zone", async ({ app, educator, client }) => {
  await createTestTransaction(client, { date: "2026-10-31", amountCents: -4000 });
  app.context.clock.setTime("2026-11-01T02:00:00Z");

  expect((await educator.get("/clients")).body.items[0].balanceCents).toBe(-4000);
});

test("searches without regard to accents or case", async ({ educator }) => {
  await createTestClient(educator, { name: "João Prado" });
  await createTestClient(educator, { name: "Bruno Tavares" });

  expect(await listClientNames(educator, "search=JOAO")).toEqual(["João Prado"]);
});

test("finds a phone number as the app shows it", async ({ educator }) => {
  await createTestClient(educator, { name: "João Prado", phone: "+5521987650102" });
  await createTestClient(educator);

  expect(await listClientNames(educator, "search=(21) 98765-0102")).toEqual(["João Prado"]);
});

test("lists no other educator's clients", async ({ app, educator }) => {
  await createTestClient(await createTestEducator(app));

  expect(await listClientNames(educator)).toEqual([]);
});

test("keeps an active client's login when the educator edits the e-mail", async ({
  educator,
  client,
}) => {
  const clientUser = await signInClient(client);

  await educator.patch(client.path, { email: "other@example.com" }).expect(200);

  expect((await clientUser.get("/me")).body.email).toBe(client.email);
});

test("ends the client's access on deletion", async ({ educator, client }) => {
  const clientUser = await signInClient(client);

  await educator.delete(client.path).expect(204);

  expect((await clientUser.get("/me")).status).toBe(401);
});
