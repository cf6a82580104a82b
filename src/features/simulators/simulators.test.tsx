import { screen } from "@testing-library/react-native";
import { createClient } from "../../../dev/api/resources/clients";
import {
  createSignedInPhone,
  fillField,
  pressButton,
  pressElement,
  startApp,
} from "../../../test/renderApp";

async function openSimulator(title, { isOffline = false } = {}) {
  const phone = await createSignedInPhone({ clients: [createClient()] });
  phone.api.isReachable = !isOffline;
  await startApp(phone);
  await pressElement("tab", "More");
  await pressButton(title);
  return phone;
}

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

const EXAMPLE_INPUTS = {
  "Initial amount": "1.000,00",
  "Monthly deposit": "100",
  "Interest rate": "12",
  Term: "12",
};

test("calculates offline", async () => {
  await openSimulator("Investment", { isOffline: true });

  await fillFields(EXAMPLE_INPUTS);

  expect(screen.getAllByText("R$ 2.384,65")[0]).toBeOnTheScreen();
});

test("keeps the equivalent rate when the period is switched", async () => {
  await openSimulator("Investment");
  await fillField("Interest rate", "12");

  await pressButton(/Interest rate: % a year/);

  expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("0,9489");
});

test.each([
  ["Investment", { "Initial amount": "" }, "Enter a value."],
  ["Investment", { "Interest rate": "100,1" }, "Enter a rate from 0 to 100% a year."],
  ["Investment", { Term: "601" }, "Enter a whole number from 1 to 600 months."],
  ["Financing", { Term: "0" }, "Enter a whole number from 1 to 600 months."],
  ["Rent or buy", { "Down payment": "500.000,01" }, "The down payment cannot be above the price."],
  ["Investment", { "Interest rate": "100", Term: "600" }, "The result is too large"],
])("%s explains the inputs %j", async (title, textByLabel, expectedMessage) => {
  await openSimulator(title);

  await fillFields(textByLabel);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|Infinity/)).not.toBeOnTheScreen();
});

test("virtualizes a table of 600 months", async () => {
  await openSimulator("Financing");
  await fillField("Term", "600");

  await pressButton("See tables");

  expect((await screen.findAllByText(/^\d+$/)).length).toBeLessThan(100);
});

test("says that a consortium's credit arrives only when awarded", async () => {
  await openSimulator("Consortium");

  expect(await screen.findByText(/only when it is awarded/)).toBeOnTheScreen();
});

test("saves the inputs and the result as a note", async () => {
  const { api } = await openSimulator("Investment");
  await fillFields(EXAMPLE_INPUTS);

  await pressButton("Save to client");
  await pressButton("Ana Ribeiro");

  expect(api.findRequests("post /clients/{clientId}/notes")[0].body.text).toMatch(
    /R\$\s2\.384,65[^]*Interest rate: 12% a year/,
  );
});
