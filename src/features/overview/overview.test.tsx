import { fireEvent, screen } from "@testing-library/react-native";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { CATEGORIES } from "../../../dev/api/resources/categories";
import { createOverview } from "../../../dev/api/resources/overview";
import { createTransaction } from "../../../dev/api/resources/transactions";
import { pressButton, renderClientDetail } from "../../../test/renderApp";

const OCTOBER = createOverview({
  transactionCount: 12,
  incomeCents: 800_000,
  expenseCents: 510_000,
  balanceCents: 290_000,
  categories: [{ category: CATEGORIES.food, expenseCents: 52_000, limitCents: null, overCents: 0 }],
});

test("shows the month's balance", async () => {
  await renderClientDetail({ overviews: [OCTOBER] });

  expect(await screen.findByRole("button", { name: /^Balance/ })).toHaveTextContent(
    /R\$ 2\.900,00/,
  );
});

test("hides amounts from the client's menu", async () => {
  await renderClientDetail({ overviews: [OCTOBER] });
  await pressButton("More options");

  await pressButton("Hide amounts");

  expect(await screen.findByRole("button", { name: /^Balance/ })).toHaveTextContent(/R\$ ••••/);
});

test("shows a month with no transactions as no data, and not as zero", async () => {
  await renderClientDetail({ overviews: [OCTOBER] });

  await pressButton("Previous month");

  expect(await screen.findByText("No data for September")).toBeOnTheScreen();
  expect(screen.queryByText("R$ 0,00")).not.toBeOnTheScreen();
});

test.each([
  [/^Income/, { kind: "income" }],
  [/^Food/, { categoryId: CATEGORIES.food.id }],
])("opens the transactions behind %s", async (name, expectedFilter) => {
  const { api } = await renderClientDetail({ overviews: [OCTOBER] });

  await pressButton(name);

  expect(api.findRequests("get /clients/{clientId}/transactions").at(-1).query).toMatchObject({
    month: "2026-10",
    ...expectedFilter,
  });
});

test("opens the category sheet of a recent transaction", async () => {
  await renderClientDetail({ overviews: [OCTOBER], transactions: [createTransaction()] });

  await pressButton(/iFood/);

  expect(await screen.findByRole("switch", { name: /Always use for iFood/ })).toBeOnTheScreen();
});

test("shows net worth, and unknown debts as no data", async () => {
  await renderClientDetail({
    overviews: [{ ...OCTOBER, assetCents: 4_125_000, netWorthCents: 4_125_000 }],
  });

  expect(await screen.findAllByText("R$ 41.250,00")).toHaveLength(3);
  expect(screen.getByRole("button", { name: /Debts/ })).toHaveTextContent(/No data/);
});

test("lists a category over its limit first, with the excess", async () => {
  const categories = [
    { category: CATEGORIES.groceries, expenseCents: 90_000, limitCents: null, overCents: 0 },
    { category: CATEGORIES.food, expenseCents: 52_000, limitCents: 50_000, overCents: 2000 },
  ];

  await renderClientDetail({ overviews: [{ ...OCTOBER, categories }] });

  const [firstRow] = await screen.findAllByRole("button", { name: /Food|Groceries/ });
  expect(firstRow).toHaveTextContent(/R\$ 20,00 over the limit of R\$ 500,00/);
});

test("shows a chart's values on touch", async () => {
  await renderClientDetail({ overviews: [OCTOBER] });
  const chart = await screen.findByLabelText(/^By month/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 150 } });

  expect(chart).toHaveTextContent(/October 2026.*R\$ 8\.000,00.*R\$ 5\.100,00/);
});

test("loads after a retry from the error state", async () => {
  const { api } = await renderClientDetail();
  const getOverview = jest
    .fn(() => OCTOBER)
    .mockRejectedValueOnce(new ErrorResponse(500, "internal_error"));
  api.overrideHandler(defineHandler("get", "/clients/{clientId}/overview", getOverview));
  await pressButton("Previous month");

  await pressButton("Try again");

  expect(await screen.findByText("R$ 8.000,00")).toBeOnTheScreen();
});
