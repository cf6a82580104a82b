import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { findClient } from "../src/db/clientRecords.ts";
import { activateClient } from "../src/features/invites/service.ts";
import { createSession } from "../src/features/sessions/service.ts";
import { createUser } from "../src/features/users/service.ts";

export const TEST_PASSWORD = `test-${randomUUID()}`;

/** Returns `get`, `post`, `put`, `patch` and `delete`, which take a path under /api/v1 and a JSON body. */
export function createApiCaller(app, token?: string) {
  const entries = ["get", "post", "put", "patch", "delete"].map((method) => [
    method,
    (path: string, body?: object) => {
      const request = supertest(app.server)[method](`/api/v1${path}`).set("Accept-Language", "en");
      if (token) request.auth(token, { type: "bearer" });
      return body ? request.send(body) : request;
    },
  ]);
  return Object.fromEntries(entries);
}

async function signInUser(app, userId: string) {
  const { token, user } = await createSession(app.context, userId);
  return { ...user, ...createApiCaller(app, token), app, token };
}

export async function createTestEducator(app, fields = {}) {
  const defaults = {
    role: "educator",
    name: "Marina Educadora",
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    language: "en",
  };
  return signInUser(app, (await createUser(app.context, { ...defaults, ...fields })).id);
}

/** Returns the client with its API `path` and its `educator`. */
export async function createTestClient(educator, fields = {}) {
  const defaults = {
    name: "Ana Teste",
    email: `${randomUUID()}@example.com`,
    phone: "+5511987654321",
  };
  const { body } = await educator.post("/clients", { ...defaults, ...fields }).expect(201);
  return { ...body, path: `/clients/${body.id}`, educator };
}

/** Accepts the client's invite and returns their signed-in user. */
export async function signInClient(client) {
  const { app } = client.educator;
  await activateClient(
    app.context,
    await findClient(app.context.db, client.id),
    TEST_PASSWORD,
    "en",
  );
  return signInUser(app, (await findClient(app.context.db, client.id)).userId);
}

export async function getCategoryId(educator, key: string) {
  return (await educator.get("/categories")).body.items.find((category) => category.key === key).id;
}

export async function createTestAccount(client, type = "checking") {
  return (await client.educator.post(`${client.path}/accounts`, { name: type, type }).expect(201))
    .body;
}

export async function createTestTransaction(client, fields = {}) {
  const defaults = { date: "2026-10-05", description: "RESTAURANTE AURORA", amountCents: -4000 };
  return (
    await client.educator
      .post(`${client.path}/transactions`, { ...defaults, ...fields })
      .expect(201)
  ).body;
}

export async function listTransactions(client, query = "") {
  return (await client.educator.get(`${client.path}/transactions?limit=500&${query}`).expect(200))
    .body.items;
}

export async function getOverview(client, month = "2026-10") {
  return (await client.educator.get(`${client.path}/overview?month=${month}`).expect(200)).body;
}

/** Each line is `date;description;amount`. */
export function createCsv(...lines: string[]) {
  return ["Data;Descrição;Valor", ...lines].join("\n");
}

/** Uploads and parses a file. Returns the import with its API `path`. */
export async function uploadStatement(client, content: string | Buffer, fields = {}) {
  const { educator } = client;
  const upload = await educator
    .post(`${client.path}/imports`)
    .field(fields)
    .attach("file", Buffer.from(content), "extrato.csv")
    .expect(201);
  await educator.app.runJobs();
  const path = `${client.path}/imports/${upload.body.id}`;
  return { ...(await educator.get(path)).body, path };
}

/** Uploads and confirms a file. Returns the import with `savedRowCount`. */
export async function importStatement(client, content: string | Buffer, fields = {}) {
  const statement = await uploadStatement(client, content, fields);
  const confirmation = await client.educator.post(`${statement.path}/confirmation`, {}).expect(200);
  return { ...statement, ...confirmation.body };
}
