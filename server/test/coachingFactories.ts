import { getCategoryId } from "./factories.ts";

/** Creates a record under the client's `resource` path. Returns it with its API `path`. */
export async function createClientResource(client, resource: string, fields: object) {
  const { body } = await client.educator.post(`${client.path}/${resource}`, fields).expect(201);
  return { ...body, path: `${client.path}/${resource}/${body.id}` };
}

/** Returns the body of the educator's GET of `resource`, which may have a query string. */
export async function getClientResource(client, resource: string) {
  return (await client.educator.get(`${client.path}/${resource}`).expect(200)).body;
}

export async function createTestLimit(client, monthlyCents = 50_000, categoryKey = "food") {
  const categoryId = await getCategoryId(client.educator, categoryKey);
  return createClientResource(client, "limits", { categoryId, monthlyCents });
}

export function createTestAsset(client, fields = {}) {
  return createClientResource(client, "assets", {
    name: "Savings",
    valueCents: 100_000,
    ...fields,
  });
}

export function createTestDebt(client, fields = {}) {
  return createClientResource(client, "debts", {
    creditor: "Overdraft",
    balanceCents: 180_000,
    ...fields,
  });
}

export function createTestGoal(client, fields = {}) {
  const defaults = { title: "Trip", targetCents: 600_000, dueMonth: "2027-02" };
  return createClientResource(client, "goals", { ...defaults, ...fields });
}

export function createTestTask(client, fields = {}) {
  return createClientResource(client, "tasks", { title: "Cancel the gym", ...fields });
}

/** Returns the asset, debt or goal after the change. */
export async function saveTestEntry(educator, record, month: string, amountCents: number) {
  return (await educator.put(`${record.path}/entries/${month}`, { amountCents }).expect(200)).body;
}

export async function listNotifications(user) {
  return (await user.get("/notifications").expect(200)).body.items;
}

export function registerPushToken(user, token: string) {
  return user.put("/sessions/current/push-token", { token, platform: "ios" }).expect(204);
}
