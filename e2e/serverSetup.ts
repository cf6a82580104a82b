// Arranges test data over HTTP, without the app.
import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { SERVER_URL } from "./addresses";

export function createLogin() {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

export async function requestJson(method: string, path: string, body?: object, token?: string) {
  const headers = { "Content-Type": "application/json", Authorization: `Bearer ${token}` };
  const response = await fetch(SERVER_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.headers.get("Content-Type")?.includes("json") ? response.json() : undefined;
}

/** Returns the user with their password and `callApi`, which takes a path under /api/v1. */
export async function createApiSession({ email, password }) {
  const { token, user } = await requestJson("POST", "/api/v1/sessions", { email, password });
  return {
    ...user,
    password,
    callApi: (method: string, path: string, body?: object) =>
      requestJson(method, `/api/v1${path}`, body, token),
  };
}

/** Returns the first link of the latest e-mail to `recipient` whose address contains `pathPart`. */
export async function waitForEmailLink(recipient: string, pathPart: string) {
  const findLink = async () => {
    const emails = await requestJson("GET", `/dev/emails?to=${recipient}`);
    return emails
      .map((email) => email.text.match(/http\S+/)?.[0])
      .findLast((link) => link?.includes(pathPart));
  };
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

export async function submitWebsiteForm(url: string, values: Record<string, string>) {
  const headers = { Cookie: "csrf=token", "Accept-Language": "en" };
  const response = await fetch(new URL(url, SERVER_URL), {
    method: "POST",
    headers,
    body: new URLSearchParams({ ...values, csrfToken: "token" }),
  });
  expect(response.status).toBe(200);
}

export async function createEducator() {
  const login = createLogin();
  await submitWebsiteForm("/sign-up", { name: "Marina Educadora", email: login.email });
  await submitWebsiteForm(await waitForEmailLink(login.email, "/sign-up/"), {
    password: login.password,
    timeZone: "America/Sao_Paulo",
  });
  return createApiSession(login);
}

export function createClient(educator, fields = {}) {
  return educator.callApi("POST", "/clients", {
    name: "Ana Teste",
    email: createLogin().email,
    ...fields,
  });
}

/** Accepts the client's invite, and returns their user as `createApiSession` does. */
export async function activateClient({ email }) {
  const { password } = createLogin();
  await submitWebsiteForm(await waitForEmailLink(email, "/invites/"), { password, consent: "on" });
  return createApiSession({ email, password });
}
