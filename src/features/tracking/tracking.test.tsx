import { screen } from "@testing-library/react-native";
import { createAsset, createDebt, createGoal } from "../../../dev/api/resources/trackedRecords";
import {
  fillField,
  pressButton,
  pressElement,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

async function openDebt(fields = {}) {
  const phone = await renderClientDetail({ debts: [createDebt(fields)] }, "Debts");
  await pressButton(/Overdraft/);
  return phone;
}

async function submitNewDebt(rateText) {
  const phone = await renderClientDetail({}, "Debts");
  await pressButton("Add debt");
  await fillField("Creditor", "Car loan");
  await fillField("Balance owed", "2790000");
  await fillField(/^Interest/, rateText);
  await pressButton("Save");
  return phone;
}

describe("debts", () => {
  test("shows the totals and leaves out an unknown one", async () => {
    const totals = {
      balanceCents: 150_000,
      monthlyInterestCents: 7000,
      monthlyPaymentCents: null,
      payoffMonth: null,
    };

    await renderClientDetail({ debts: [createDebt()], recordTotals: { debts: totals } }, "Debts");

    expect(await screen.findByText("R$ 1.500,00")).toBeOnTheScreen();
    expect(screen.queryByText("Monthly payment")).not.toBeOnTheScreen();
  });

  test("shows the payoff month and the projection", async () => {
    await openDebt();

    expect(screen.getByText("At this pace, it is paid off in January 2027.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/November 2026.*Projection R\$\s370,00/)).toBeOnTheScreen();
  });

  test("adds a debt whose rate has a decimal comma", async () => {
    const { api } = await submitNewDebt("1,6");

    expect(api.findRequests("post /clients/{clientId}/debts")[0].body).toEqual({
      creditor: "Car loan",
      balanceCents: 2_790_000,
      month: "2026-10",
      rate: 1.6,
      monthlyPaymentCents: null,
    });
  });

  test("refuses a rate that is not a number", async () => {
    const { api } = await submitNewDebt("1,,6");

    expect(await screen.findByText("Enter a number like 2,5.")).toBeOnTheScreen();
    expect(api.state.debts).toEqual([]);
  });

  test("records a balance of zero in the history", async () => {
    await openDebt();
    await pressButton("Update balance");

    await fillField("Balance owed", "0");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "October 2026" })).toHaveTextContent(
      /^October 2026R\$ 0,00/,
    );
  });

  test("deletes an entry after a confirmation", async () => {
    const { api } = await openDebt();
    await pressButton(/September 2026/);
    await pressButton("Delete entry");

    await pressButton("Delete entry");

    expect(api.state.debts[0].entries).toEqual([{ month: "2026-10", amountCents: 70_000 }]);
  });

  test("offers no deletion of the only entry", async () => {
    await openDebt({ entries: [{ month: "2026-09", amountCents: 70_000 }] });

    await pressButton(/September 2026/);

    expect(screen.getByLabelText("Balance owed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete entry" })).not.toBeOnTheScreen();
  });

  test("deletes a debt after a confirmation", async () => {
    await openDebt();
    await pressButton("Edit debt");
    await pressButton("Delete debt");

    await pressButton("Delete debt");

    expect(await screen.findByText("No debts recorded")).toBeOnTheScreen();
  });

  test("gives a client the history and no control that writes", async () => {
    await renderClientApp({ debts: [createDebt()] }, "Spending", "Debts");

    await pressButton(/Overdraft/);

    expect(screen.getByText("September 2026")).toBeOnTheScreen();
    expect(
      screen.queryAllByRole("button", { name: /Add debt|Edit debt|Update|September/ }),
    ).toEqual([]);
  });
});

describe("goals", () => {
  test("shows a goal that is behind with the monthly amount needed", async () => {
    await renderClientDetail(
      { goals: [createGoal({ status: "behind", projectedMonth: "2028-02" })] },
      "Goals",
    );

    await pressButton(/Emergency fund/);

    expect(
      screen.getByText("Behind schedule. At this pace, it is reached in February 2028."),
    ).toBeOnTheScreen();
    expect(screen.getByText("R$ 380,00")).toBeOnTheScreen();
  });

  test("adds a goal with nothing saved, due in a year", async () => {
    const { api } = await renderClientDetail({}, "Goals");
    await pressButton("Add goal");

    await fillField("Name", "Trip");
    await fillField("Target", "1000000");
    await pressButton("Save");

    expect(api.findRequests("post /clients/{clientId}/goals")[0].body).toEqual({
      title: "Trip",
      targetCents: 1_000_000,
      dueMonth: "2027-10",
    });
  });
});

describe("assets", () => {
  test.each([
    ["Previous month", "2026-09"],
    ["Next month", "2026-10"],
  ])("after %s, adds an asset as of %s", async (monthButton, expectedMonth) => {
    const { api } = await renderClientDetail();
    await pressButton(monthButton);
    await pressButton(/Assets/);
    await pressButton("Add asset");

    await fillField("Name", "Car");
    await fillField("Value", "3800000");
    await pressButton("Save");

    expect(api.findRequests("post /clients/{clientId}/assets")[0].body).toMatchObject({
      valueCents: 3_800_000,
      month: expectedMonth,
    });
  });

  test("marks an asset as the emergency reserve", async () => {
    const { api } = await renderClientDetail({ assets: [createAsset()] });
    await pressButton(/Assets/);
    await pressButton(/Savings account/);
    await pressButton("Edit asset");

    await pressElement("switch", /Emergency reserve/);
    await pressButton("Save");

    expect(api.state.assets[0].isEmergencyReserve).toBe(true);
  });
});
