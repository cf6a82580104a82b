import { screen } from "@testing-library/react-native";
import { generateId } from "../../../dev/api/handler";
import { CATEGORIES } from "../../../dev/api/resources/categories";
import { createTransaction } from "../../../dev/api/resources/transactions";
import { pressButton, pressElement, renderClientDetail } from "../../../test/renderApp";

async function openRule() {
  await renderClientDetail({
    rules: [
      {
        id: generateId(),
        merchantName: "Carlos Nunes",
        isInflow: false,
        category: CATEGORIES.food,
      },
    ],
  });
  await pressButton("More options");
  await pressButton(/Saved rules/);
  await pressButton(/Carlos Nunes/);
}

test("clears a merchant's transactions with one tap", async () => {
  const transaction = createTransaction({
    description: "Carlos Nunes",
    category: CATEGORIES.uncategorized,
    needsReview: true,
  });
  const group = {
    ...transaction,
    merchantKey: "carlos",
    isInflow: false,
    lastDate: transaction.date,
    transactionCount: 1,
    totalCents: -5890,
    transactionIds: [transaction.id],
  };
  await renderClientDetail({ transactions: [transaction], reviewGroups: [group] }, "Transactions");
  await pressButton(/1 transaction to review/);

  await pressElement("radio", /Groceries/);

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});

test("changes a rule's category", async () => {
  await openRule();

  await pressElement("radio", /Groceries/);
  await pressButton("Save");

  expect(await screen.findByText("Money out · Groceries")).toBeOnTheScreen();
});

test("deletes a rule after a confirmation", async () => {
  await openRule();
  await pressButton("Delete rule");

  await pressButton("Delete rule");

  expect(await screen.findByText("No rules yet")).toBeOnTheScreen();
});
