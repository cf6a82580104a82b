import {
  createCsvFile,
  findText,
  openClient,
  signIn,
  tapButton,
  tapTab,
  uploadStatement,
} from "../appActions";
import {
  createOctoberTransactions,
  createTransaction,
  findCategoryId,
  getToday,
} from "../coachingSetup";
import { expect, test } from "../fixtures";
import { activateClient, createClient, requestJson } from "../serverSetup";

async function importExpense(page, date, description, amount) {
  await uploadStatement(
    page,
    createCsvFile("Data;Descrição;Valor", `${date};${description};${amount}`),
  );
  await tapButton(page, "Save 1 transaction");
}

/** The user's device is registered with their id as its push token. */
async function countAlerts(user) {
  const { items } = await user.callApi("GET", "/notifications");
  const pushes = await requestJson("GET", "/dev/pushes");
  return {
    stored: items.filter(({ type }) => type === "limit_exceeded").length,
    pushed: pushes.filter(({ token }) => token === user.id).length,
  };
}

async function openPlanForm(page, educator, transactionCount) {
  const client = await createClient(educator);
  await createOctoberTransactions(educator, client, transactionCount);
  await signIn(page, educator);
  await openClient(page, client.name);
  await page.getByRole("button", { name: "October 2025" }).waitFor();
  await tapTab(page, "Plans");
  await tapButton(page, "Generate plan for month");
  return client;
}

test("check 2: passing a limit alerts both users once, and a second import sends none", async ({
  page,
  educator,
}) => {
  const client = await createClient(educator);
  const users = [educator, await activateClient(client)];
  for (const user of users)
    await user.callApi("PUT", "/sessions/current/push-token", { token: user.id, platform: "ios" });
  const date = await getToday(educator);
  const categoryId = await findCategoryId(educator, "food");
  await educator.callApi("POST", `/clients/${client.id}/limits`, {
    categoryId,
    monthlyCents: 50_000,
  });
  await createTransaction(educator, client, {
    date,
    categoryId,
    description: "Jantar",
    amountCents: -48_000,
  });
  await signIn(page, educator);
  await openClient(page, client.name);

  await importExpense(page, date, "IFOOD", "-40,00");
  await expect(page.getByRole("status")).toContainText("Ana Teste: Food limit exceeded");
  await importExpense(page, date, "RESTAURANTE AURORA", "-25,00");

  await expect(page.getByRole("button", { name: /^Expenses/ })).toContainText("R$ 545,00");
  for (const user of users)
    await expect.poll(() => countAlerts(user)).toEqual({ stored: 1, pushed: 1 });
});

test("check 5: a month with 30 transactions gives a ready plan whose PDF opens, with 3 to 7 actions", async ({
  page,
  context,
  educator,
}) => {
  const client = await openPlanForm(page, educator, 30);

  const creation = page.waitForResponse(
    (response) => response.url().endsWith("/plans") && response.request().method() === "POST",
  );
  await tapButton(page, "Generate plan");
  const createdPlan = await (await creation).json();
  await expect(findText(page, /^Ready$/)).toBeVisible();
  const pdfRequest = context.waitForEvent("request", (request) =>
    request.url().includes("/plan-files/"),
  );
  await tapButton(page, "Open PDF");

  const pdfResponse = await fetch((await pdfRequest).url());
  const { actions } = await educator.callApi(
    "GET",
    `/clients/${client.id}/plans/${createdPlan.id}`,
  );
  expect(createdPlan.status).toBe("generating");
  expect((await pdfResponse.text()).slice(0, 5)).toBe("%PDF-");
  expect(actions.length).toBeGreaterThanOrEqual(3);
  expect(actions.length).toBeLessThanOrEqual(7);
  for (const { title } of actions) await expect(findText(page, title)).toBeVisible();
});

test("check 6: a month with 5 transactions gives Not enough data", async ({ page, educator }) => {
  await openPlanForm(page, educator, 5);

  await tapButton(page, "Generate plan");

  await expect(page.getByRole("heading", { name: "Not enough data", exact: true })).toBeVisible();
});
