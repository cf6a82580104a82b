import supertest from "supertest";
import { expect } from "vitest";
import { getDatabaseUrl } from "../../dev/databaseServer.ts";
import { createTestAccount } from "../../test/factories.ts";
import { test } from "../../test/fixtures.ts";
import { createApp } from "../app.ts";
import { closeContext, createContext } from "../context.ts";
import { tasks } from "../db/tables/tasks.ts";
import { translateError } from "./translateError.ts";

function createAppWithoutDatabase({ app, onTestFinished }) {
  const context = createContext(
    { ...app.context.config, databaseUrl: getDatabaseUrl("prumo_missing") },
    app.context,
  );
  onTestFinished(() => closeContext(context));
  return supertest(createApp(context));
}

test("reports health", async ({ app }) => {
  expect((await supertest(app.server).get("/health")).body).toEqual({ status: "ok" });
});

test("reports a missing database in the health check", async ({ app, onTestFinished }) => {
  const response = await createAppWithoutDatabase({ app, onTestFinished }).get("/health");

  expect(response.status).toBe(503);
});

test("answers database_unavailable when the database is missing", async ({
  app,
  onTestFinished,
}) => {
  const response = await createAppWithoutDatabase({ app, onTestFinished })
    .post("/api/v1/sessions")
    .send({ email: "a@example.com", password: "x" });

  expect([response.status, response.body.code]).toEqual([503, "database_unavailable"]);
});

test("rejects malformed JSON with 400", async ({ educator }) => {
  const response = await educator.post("/clients").type("json").send("{");

  expect([response.status, response.body.code]).toEqual([400, "malformed_request"]);
});

test.for(["/clients/not-a-uuid", "/missing"])("answers 404 for %s", async (path, { educator }) => {
  expect((await educator.get(path)).body.code).toBe("not_found");
});

test("rejects text that PostgreSQL cannot store", async ({ educator }) => {
  const response = await educator.post("/clients", { name: "Ana\0", email: "ana@example.com" });

  expect(response.body.fieldErrors).toEqual({ name: "invalid" });
});

test("rejects a limit over 500", async ({ educator }) => {
  expect((await educator.get("/clients?limit=501")).body.fieldErrors).toEqual({
    limit: "out_of_range",
  });
});

test("removes the invisible marks of a pasted e-mail and phone", async ({ educator }) => {
  const response = await educator.post("/clients", {
    name: "Ana",
    email: "\u200bana@example.com",
    phone: "\u202a+55 11 98765-4321\u202c",
  });

  expect(response.body).toMatchObject({ email: "ana@example.com", phone: "+5511987654321" });
});

test("rejects a name of only invisible characters", async ({ educator }) => {
  const response = await educator.post("/clients", { name: "\u200b ", email: "ana@example.com" });

  expect(response.body.fieldErrors).toEqual({ name: "required" });
});

test("accepts an id in upper case", async ({ educator, client }) => {
  const { id } = await createTestAccount(client);

  const response = await educator.patch(`${client.path}/accounts/${id.toUpperCase()}`, {
    name: "Itaú",
  });

  expect(response.body).toMatchObject({ id, name: "Itaú" });
});

test("answers not_found for a write to a client that was deleted meanwhile", async ({
  app,
  educator,
  client,
}) => {
  await educator.delete(client.path);

  const error = await app.context.db
    .insert(tasks)
    .values({ clientId: client.id, title: "Task" })
    .catch((error) => error);

  expect(translateError(error, app.context.logger).code).toBe("not_found");
});
