import { describe, expect } from "vitest";
import { createClientResource, getClientResource } from "./coachingFactories.ts";
import { createTestClient, getCategoryId, signInClient } from "./factories.ts";
import { test } from "./fixtures.ts";

describe.each([
  {
    resource: "limits",
    fields: { monthlyCents: 100 },
    changes: { monthlyCents: 200 },
    clientStatus: 200,
  },
  {
    resource: "assets",
    fields: { name: "Car", valueCents: 100 },
    changes: { name: "Van" },
    clientStatus: 200,
  },
  {
    resource: "debts",
    fields: { creditor: "Bank", balanceCents: 100, rate: 2 },
    changes: { rate: null },
    clientStatus: 200,
  },
  {
    resource: "goals",
    fields: { title: "Trip", targetCents: 100, dueMonth: "2027-01" },
    changes: { dueMonth: "2027-06" },
    clientStatus: 200,
  },
  {
    resource: "tasks",
    fields: { title: "Call" },
    changes: { dueDate: "2026-11-05" },
    clientStatus: 200,
  },
  { resource: "notes", fields: { text: "Draft" }, changes: { text: "Final" }, clientStatus: 403 },
])("$resource", ({ resource, fields, changes, clientStatus }) => {
  /** Only limits read `categoryId`. */
  async function createBody(client) {
    return { ...fields, categoryId: await getCategoryId(client.educator, "food") };
  }

  async function createRecord(client) {
    return createClientResource(client, resource, await createBody(client));
  }

  test("creates one record for a repeated Idempotency-Key", async ({ educator, client }) => {
    const body = await createBody(client);
    const postRecord = () =>
      educator.post(`${client.path}/${resource}`, body).set("Idempotency-Key", "key").expect(201);

    await Promise.all([postRecord(), postRecord()]);

    expect((await getClientResource(client, resource)).items).toHaveLength(1);
  });

  test("saves an edit", async ({ educator, client }) => {
    const record = await createRecord(client);

    await educator.patch(record.path, changes).expect(200);

    expect((await getClientResource(client, resource)).items).toMatchObject([changes]);
  });

  test("deletes a record", async ({ educator, client }) => {
    const record = await createRecord(client);

    await educator.delete(record.path).expect(204);

    expect((await getClientResource(client, resource)).items).toEqual([]);
  });

  test(`answers ${clientStatus} to the client's own read`, async ({ client }) => {
    const clientUser = await signInClient(client);

    expect((await clientUser.get(`${client.path}/${resource}`)).status).toBe(clientStatus);
  });

  test("forbids the client to write", async ({ client }) => {
    const record = await createRecord(client);
    const clientUser = await signInClient(client);

    const responses = await Promise.all([
      clientUser.post(`${client.path}/${resource}`, fields),
      clientUser.patch(record.path, changes),
      clientUser.delete(record.path),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  test("answers 404 for another client's record", async ({ educator, client }) => {
    const record = await createRecord(await createTestClient(educator));
    const path = `${client.path}/${resource}/${record.id}`;

    const responses = await Promise.all([educator.patch(path, changes), educator.delete(path)]);

    expect(responses.map((response) => response.status)).toEqual([404, 404]);
  });
});
