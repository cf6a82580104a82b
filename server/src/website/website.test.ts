import supertest from "supertest";
import { expect } from "vitest";
import { createBrowser } from "../../test/browser.ts";
import { TEST_PASSWORD } from "../../test/factories.ts";
import { test } from "../../test/fixtures.ts";
import { createApp } from "../app.ts";

test.for([
  ["en-US,en;q=0.9", "en"],
  ["pt-PT,en;q=0.5", "pt-BR"],
  ["de", "pt-BR"],
])("answers Accept-Language %s in %s", async ([header, expectedLanguage], { app }) => {
  const response = await supertest(app.server).get("/").set("Accept-Language", header);

  expect(response.text).toContain(`<html lang="${expectedLanguage}">`);
});

test("remembers a chosen language", async ({ app }) => {
  const browser = createBrowser(app);
  await browser.openPage("/?language=pt-BR");

  expect((await browser.openPage("/privacy")).text).toContain("Seus direitos");
});

test("shows a page for an unknown address", async ({ app }) => {
  const response = await createBrowser(app).openPage("/missing");

  expect(response.status).toBe(404);
  expect(response.text).toContain("Page not found");
});

test("shows a page with no details for an unexpected error", async ({ app }) => {
  app.context.clock.getCurrentTime = () => {
    throw new Error("internal detail");
  };

  const response = await createBrowser(app).openPage("/invites/token");

  expect(response.status).toBe(500);
  expect(response.text).toContain("Something went wrong");
  expect(response.text).not.toContain("internal detail");
});

test("allows no script in the content security policy", async ({ app }) => {
  const policy = (await createBrowser(app).openPage("/")).headers["content-security-policy"];

  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/script-src|unsafe-inline/);
});

test("sets secure cookies when PUBLIC_URL is HTTPS", async ({ app }) => {
  const httpsApp = createApp({ ...app.context, config: { ...app.context.config, isHttps: true } });

  const response = await supertest(httpsApp).get("/");

  expect(response.headers["set-cookie"][0]).toMatch(
    /^__Host-csrf=.+; Path=\/; HttpOnly; Secure; SameSite=Lax$/,
  );
});

test("keeps the typed values of a form whose file is too large", async ({ app, educator }) => {
  const agent = supertest.agent(app.server).set("Accept-Language", "en");
  agent.jar.setCookie("csrf=token");
  await agent
    .post("/sign-in")
    .type("form")
    .send({ csrfToken: "token", email: educator.email, password: TEST_PASSWORD });

  const { text } = await agent
    .post("/account/payments")
    .field({ csrfToken: "token", merchantCity: "Recife" })
    .attach("certificate", Buffer.alloc(5 * 1024 * 1024), "photo.jpg");

  expect(text).toContain('value="Recife"');
  expect(text).toContain("This file is too large. Check that you chose the right one.");
});

test("returns the longest text that inputs allow, with its error", async ({ app }) => {
  const browser = createBrowser(app);
  const longestText = "€".repeat(2000);

  const { text } = await browser.submitForm("/sign-up", { name: longestText, email: longestText });

  expect(text).toContain('maxLength="2000"');
  expect(text).toContain(`value="${longestText}"`);
  expect(text).toContain("This text is too long.");
});

test("explains a file over 10 MB", async ({ app }) => {
  const response = await supertest(app.server)
    .post("/account/payments?language=en")
    .attach("certificate", Buffer.alloc(10 * 1024 * 1024 + 1), "photo.jpg");

  expect(response.text).toContain("This file is too large");
});

test("rejects a truncated form with 400", async ({ app }) => {
  const response = await supertest(app.server)
    .post("/account/payments")
    .type("multipart/form-data; boundary=x")
    .send("--x\r\n");

  expect(response.status).toBe(400);
});
