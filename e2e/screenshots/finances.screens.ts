import { fillField, signIn, tapButton, tapElement, tapTab } from "../appActions";
import { expect } from "../fixtures";
import { newEducator, seededEducator, test } from "./fixtures";

async function openSeededClient(page, t, name = /Ana Ribeiro/) {
  await signIn(page, seededEducator);
  await tapTab(page, t("clients.title"));
  await tapButton(page, name);
}

test("clients", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("clients.title"));
  await captureScreen("clients");
  await tapButton(page, t("clients.sortTitle"));
  await captureScreen("clients-sort");
  await tapButton(page, t("common.close"));
  await fillField(page, t("clients.search"), "Zélia");
  await captureScreen("clients-no-results");
});

test("first client", async ({ page, t, captureScreen }) => {
  await signIn(page, newEducator);
  await tapTab(page, t("clients.title"));
  await captureScreen("clients-empty");
  await tapButton(page, t("clients.add"));
  await fillField(page, t("common.name"), "Ana Teste");
  await fillField(page, t("common.email"), "ana");
  await tapButton(page, t("clients.addAndInvite"));
  await captureScreen("clients-form-error");
  await tapButton(page, t("common.close"));
  await captureScreen("clients-form-discard");
});

test("overview", async ({ page, t, captureScreen }) => {
  await openSeededClient(page, t);
  await tapButton(page, t("common.previousMonth"));
  await captureScreen("overview");
  await page
    .getByRole("heading", { name: t("overview.spendingByCategory") })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("overview-categories");
  await page
    .getByRole("heading", { name: t("overview.commitments") })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("overview-installments");
  await tapButton(page, t("common.moreOptions"));
  await captureScreen("clients-menu");
  await tapButton(page, t("clients.delete"));
  await captureScreen("clients-delete");
});

test("overview details", async ({ page, t, captureScreen }) => {
  await openSeededClient(page, t);
  await page
    .getByRole("heading", { name: t("overview.recent") })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("overview-recent");
  await tapButton(page, new RegExp(`^${t("overview.expense")}`));
  await captureScreen("overview-expenses");
  await tapButton(page, / 20\d\d$/);
  await captureScreen("month-picker");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("common.hideAmounts"));
  await tapButton(page, t("common.back"));
  await captureScreen("overview-hidden-amounts");
});

test("filters and rules", async ({ page, t, captureScreen }) => {
  await openSeededClient(page, t);
  await tapTab(page, t("transactions.title"));
  await tapButton(page, t("common.category"));
  await captureScreen("transactions-filter");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("transactions.options"));
  await tapButton(page, t("review.rules.title"));
  await captureScreen("rules");
});

test("transactions", async ({ page, t, captureScreen }) => {
  await openSeededClient(page, t);
  await tapTab(page, t("transactions.title"));
  await captureScreen("transactions");
  await page
    .getByRole("button", { name: /Carlos Nunes/ })
    .first()
    .click();
  await captureScreen("transactions-sheet");
  await tapButton(page, t("transactions.edit"));
  await captureScreen("transactions-form");
  await tapButton(page, new RegExp(`^${t("common.date")}:`));
  await captureScreen("transactions-date");
  await expect(page.getByRole("button", { name: "28", exact: true })).toBeInViewport();
  await tapButton(page, t("common.close"));
  await tapButton(page, t("transactions.options"));
  await captureScreen("transactions-menu");
  await tapButton(page, t("transactions.selectSeveral"));
  await page.getByRole("checkbox", { name: /iFood/ }).first().click();
  await captureScreen("transactions-selection");
  await tapButton(page, t("review.notice", { count: 3 }));
  await captureScreen("review-queue");
});

test("accounts", async ({ page, t, captureScreen }) => {
  await openSeededClient(page, t, /Gabriela/);
  await tapTab(page, t("banks.title"));
  await captureScreen("accounts");
  await tapButton(page, t("accounts.add"));
  await captureScreen("accounts-form");
});

test("categories", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("settings.more"));
  await captureScreen("more");
  await tapButton(page, new RegExp(t("categories.title")));
  await captureScreen("categories");
  await tapButton(page, t("categories.add"));
  await tapElement(page, "radio", t("categories.icons.child"));
  await captureScreen("categories-form");
});
