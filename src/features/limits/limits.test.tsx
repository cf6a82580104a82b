import { screen } from "@testing-library/react-native";
import { CATEGORIES } from "../../../dev/api/resources/categories";
import { createLimit } from "../../../dev/api/resources/limits";
import {
  fillField,
  pressButton,
  pressElement,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

const SUGGESTION = {
  category: CATEGORIES.groceries,
  averageCents: 61_240,
  suggestedCents: 62_000,
  hasLimit: false,
};

async function openLimitForm() {
  const phone = await renderClientDetail({ limits: [createLimit()] }, "Limits");
  await pressButton(/Food/);
  await pressButton(/Edit limit/);
  return phone;
}

test.each([
  [
    { status: "over", spentCents: 52_000, overCents: 2000 },
    /R\$ 20,00 overR\$ 520,00 of R\$ 500,00/,
  ],
  [{ status: "near", spentCents: 50_000, leftCents: 0 }, /R\$ 0,00 leftR\$ 500,00 of R\$ 500,00/],
])("shows the limit %j as %s", async (fields, expectedText) => {
  await renderClientDetail({ limits: [createLimit(fields)] }, "Limits");

  expect(await screen.findByRole("button", { name: /Food/ })).toHaveTextContent(expectedText);
});

test("shows a month without transactions as no data", async () => {
  await renderClientDetail({ limits: [createLimit()], hasLimitTransactions: false }, "Limits");

  expect(await screen.findByRole("button", { name: /Food/ })).toHaveTextContent(
    /R\$ 500,00No data/,
  );
});

test("adds a limit with its suggested amount", async () => {
  const { api } = await renderClientDetail({ limitSuggestions: [SUGGESTION] }, "Limits");
  await pressButton(/Averages R\$ 612,40 a month/);

  await pressButton("Save");

  expect(api.state.limits).toMatchObject([
    { categoryId: CATEGORIES.groceries.id, monthlyCents: 62_000 },
  ]);
});

test("offers only expense categories that have no limit", async () => {
  await renderClientDetail({ limits: [createLimit()] }, "Limits");
  await pressButton("Add limit");

  await pressButton("Category: Choose a category");

  expect(await screen.findByRole("radio", { name: /Pets/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole("radio", { name: /Food|Salary|Card bill/ })).toEqual([]);
});

test("offers the suggestion of the chosen category", async () => {
  await renderClientDetail({ limitSuggestions: [SUGGESTION] }, "Limits");
  await pressButton("Add limit");
  await pressButton("Category: Choose a category");
  await pressElement("radio", /Groceries/);

  await pressButton(/Use R\$ 620,00/);

  expect(screen.getByLabelText("Monthly limit")).toHaveDisplayValue("R$ 620,00");
});

test("changes a limit's amount", async () => {
  const { api } = await openLimitForm();

  await fillField("Monthly limit", "65000");
  await pressButton("Save");

  expect(api.state.limits[0].monthlyCents).toBe(65_000);
});

test("deletes a limit after a confirmation", async () => {
  await openLimitForm();
  await pressButton("Delete limit");

  await pressButton("Delete limit");

  expect(await screen.findByText("No limits yet")).toBeOnTheScreen();
});

test("gives a client no way to add a limit", async () => {
  await renderClientApp(
    { limits: [createLimit()], limitSuggestions: [SUGGESTION] },
    "Spending",
    "Limits",
  );

  expect(await screen.findByText("Left within limits")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Add limit|Groceries/ })).toEqual([]);
});

test("opens a client's transactions behind a limit", async () => {
  const { api } = await renderClientApp({ limits: [createLimit()] }, "Spending", "Limits");

  await pressButton(/Food/);

  expect(api.findRequests("get /clients/{clientId}/transactions").at(-1).query).toMatchObject({
    month: "2026-10",
    categoryId: CATEGORIES.food.id,
  });
});
