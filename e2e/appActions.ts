import path from "node:path";
import type { Page } from "@playwright/test";
import { SERVER_URL } from "./addresses";

export function getFixturePath(fileName: string) {
  return path.join(__dirname, "../server/test/fixtures/statements", fileName);
}

/** Screens under the current one stay mounted, so only visible text counts. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** A string must match the whole name. The last match is the one in an open sheet. */
export function tapElement(page: Page, role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function tapButton(page: Page, name: string | RegExp) {
  return tapElement(page, "button", name);
}

export function tapTab(page: Page, name: string) {
  return tapElement(page, "tab", name);
}

export function fillField(page: Page, label: string | RegExp, text: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator("input, textarea"))
    .last()
    .fill(text);
}

export async function signIn(page: Page, { email, password }) {
  await page.goto("/");
  await fillField(page, "E-mail", email);
  await fillField(page, /^(Password|Senha)$/, password);
  await page.keyboard.press("Enter");
  await page.getByRole("tablist").first().waitFor();
}

export async function openClient(page: Page, name: string) {
  await tapTab(page, "Clients");
  await tapButton(page, new RegExp(name));
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function uploadStatement(page: Page, file) {
  await tapButton(page, /^(Import statement|Importar extrato)$/);
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, /PDF, CSV/);
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(...lines: string[]) {
  return { name: "extrato.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

export async function signInToWebsite(page: Page, { email, password }, nextPath: string) {
  await page.goto(`${SERVER_URL}/sign-in?next=${nextPath}`);
  await page.locator("[name=email]").fill(email);
  await page.locator("[name=password]").fill(password);
  await page.getByRole("button").click();
  await page.waitForURL(SERVER_URL + nextPath);
}
