import { screen, userEvent } from "@testing-library/react-native";
import { CATEGORIES } from "../../../dev/api/resources/categories";
import { createTransaction } from "../../../dev/api/resources/transactions";
import { describePlatform, pressBackButton } from "../../../test/platform";
import { fillField, pressButton, pressElement, renderClientDetail } from "../../../test/renderApp";

const CATEGORIZATION_ROUTE = "post /clients/{clientId}/categorizations";

function renderTransactions(transactions = [createTransaction()]) {
  return renderClientDetail({ transactions }, "Transactions");
}

test("puts one heading above each day", async () => {
  await renderTransactions(
    ["2026-10-06", "2026-10-05", "2026-10-05"].map((date) => createTransaction({ date })),
  );

  const headings = await screen.findAllByText(/day, \d Oct/);

  expect(headings.map((heading) => heading.props.children)).toEqual(
    expect.arrayContaining(["Tuesday, 6 Oct", "Monday, 5 Oct"]),
  );
  expect(screen.getAllByText("Monday, 5 Oct")).toHaveLength(1);
});

test("says that a transfer is not counted", async () => {
  await renderTransactions([createTransaction({ category: CATEGORIES.cardPayment })]);

  expect(await screen.findByText("Card bill · not counted")).toBeOnTheScreen();
});

test("mounts under 100 of 10,000 rows", async () => {
  await renderTransactions(Array.from({ length: 10_000 }, () => createTransaction()));

  expect((await screen.findAllByText("iFood")).length).toBeLessThan(100);
});

test("searches in all months", async () => {
  await renderTransactions([createTransaction({ description: "Drogasil", date: "2026-03-02" })]);

  await pressButton("Search all months");
  await fillField("Search all months", "Drog");

  expect(await screen.findByText("Drogasil")).toBeOnTheScreen();
});

test("filters by category", async () => {
  const { api } = await renderTransactions();

  await pressButton(/^Category/);
  await pressElement("radio", /Pets/);

  expect(api.findRequests("get /clients/{clientId}/transactions").at(-1).query.categoryId).toBe(
    CATEGORIES.pets.id,
  );
});

test("shows a changed category in the list", async () => {
  await renderTransactions();
  await pressButton(/iFood/);

  await pressElement("radio", /Groceries/);
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /iFood/ })).toHaveTextContent(/Groceries/);
});

test("asks for a rule when Always use is on", async () => {
  const { api } = await renderTransactions();
  await pressButton(/iFood/);

  await pressElement("switch", /Always use for iFood/);
  await pressButton("Save");

  expect(api.findRequests(CATEGORIZATION_ROUTE)[0].body.savesRule).toBe(true);
});

test("changes the category of several rows", async () => {
  const transactions = ["iFood", "Petz", "Uber"].map((description) =>
    createTransaction({ description }),
  );
  const { api } = await renderTransactions(transactions);
  await userEvent.longPress(await screen.findByRole("button", { name: /iFood/ }));
  await pressElement("checkbox", /Petz/);

  await pressButton("Change category");
  await pressElement("radio", /Groceries/);
  await pressButton("Save");

  expect(api.findRequests(CATEGORIZATION_ROUTE)[0].body).toEqual({
    transactionIds: [transactions[0].id, transactions[1].id],
    categoryId: CATEGORIES.groceries.id,
  });
});

test("adds an expense dated today", async () => {
  const { api } = await renderTransactions([]);
  await pressButton(/Add$/);

  await fillField("Amount", "1250");
  await fillField("Description", "Feira");
  await pressButton("Save");

  expect(api.state.transactions).toMatchObject([
    { description: "Feira", amountCents: -1250, date: "2026-10-28" },
  ]);
});

test("deletes a transaction after a confirmation", async () => {
  await renderTransactions();
  await pressButton(/iFood/);
  await pressButton("Edit transaction");
  await pressButton("Delete transaction");

  await pressButton("Delete transaction");

  expect(await screen.findByText("No transactions in October")).toBeOnTheScreen();
});

test("shares the month as CSV", async () => {
  const { services } = await renderTransactions();

  await pressButton("Transaction options");
  await pressButton(/Share October as CSV/);

  expect(services.fileSharing.shareDownload.mock.calls[0][0]).toMatchObject({
    url: expect.stringMatching(/transaction-export\?month=2026-10$/),
    headers: { Authorization: "Bearer stored-token" },
  });
});

describePlatform("android", () => {
  async function startSelection() {
    await renderTransactions();
    await userEvent.longPress(await screen.findByRole("button", { name: /iFood/ }));
  }

  test("the back button ends the selection", async () => {
    await startSelection();

    await pressBackButton();

    expect(await screen.findByRole("button", { name: /iFood/ })).toBeOnTheScreen();
  });

  test("the back button ignores a selection in another tab", async () => {
    await startSelection();
    await pressElement("tab", "Limits");

    await pressBackButton();

    expect(screen.queryByRole("tab", { name: "Limits" })).not.toBeOnTheScreen();
  });
});
