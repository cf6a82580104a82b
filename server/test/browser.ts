import supertest from "supertest";
import { TEST_PASSWORD } from "./factories.ts";

/** A website visitor that keeps cookies and sends the CSRF token with forms. Takes paths or absolute links. */
export function createBrowser(app) {
  const agent = supertest.agent(app.server).set("Accept-Language", "en");
  const getPath = (link: string) => link.replace(app.context.config.publicUrl, "");
  let csrfToken: string | undefined;

  async function openPage(link: string) {
    const response = await agent.get(getPath(link));
    csrfToken ??= String(response.headers["set-cookie"]).match(/csrf=([^;]+)/)?.[1];
    return response;
  }

  async function submitForm(link: string, values: object = {}) {
    if (!csrfToken) await openPage("/");
    return agent
      .post(getPath(link))
      .type("form")
      .send({ csrfToken, ...values });
  }

  return { openPage, submitForm };
}

export async function signInBrowser(user) {
  const browser = createBrowser(user.app);
  await browser.submitForm("/sign-in", { email: user.email, password: TEST_PASSWORD });
  return browser;
}
