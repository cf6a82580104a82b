import {
  findText,
  getFixturePath,
  openClient,
  signIn,
  tapButton,
  uploadStatement,
} from "../appActions";
import { expect, test } from "../fixtures";
import { createClient } from "../serverSetup";

const TWELVE_ROWS_PATH = getFixturePath("twelve_rows.csv");

async function openNewClient(page, educator) {
  const client = await createClient(educator);
  await signIn(page, educator);
  await openClient(page, client.name);
  return client;
}

async function listTransactions(educator, client) {
  return (await educator.callApi("GET", `/clients/${client.id}/transactions`)).items;
}

test("check 3: a CSV with 12 rows is reviewed and saved as 12 categorized transactions", async ({
  page,
  educator,
}) => {
  const client = await openNewClient(page, educator);

  await uploadStatement(page, TWELVE_ROWS_PATH);
  await expect(findText(page, "All 12")).toBeVisible();
  await tapButton(page, "Save 12 transactions");

  await expect(page.getByRole("button", { name: "October 2026" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Income/ })).toContainText("R$ 6.500,00");
  await expect(page.getByRole("button", { name: /^Expenses/ })).toContainText("R$ 2.871,65");
  const categoryKeys = (await listTransactions(educator, client)).map(
    ({ category }) => category.key,
  );
  expect(categoryKeys).toHaveLength(12);
  expect(categoryKeys).not.toContain("uncategorized");
});

test("check 4: uploading the same CSV again creates no duplicates", async ({ page, educator }) => {
  const client = await openNewClient(page, educator);
  await uploadStatement(page, TWELVE_ROWS_PATH);
  await tapButton(page, "Save 12 transactions");

  await uploadStatement(page, TWELVE_ROWS_PATH);
  await expect(page.getByRole("radio", { name: "Already saved 12" })).toBeVisible();
  await tapButton(page, "Finish, nothing new to save");

  await expect(page.getByRole("status")).toHaveText("No new transactions");
  expect(await listTransactions(educator, client)).toHaveLength(12);
});
