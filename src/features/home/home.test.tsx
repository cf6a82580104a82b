import { screen } from "@testing-library/react-native";
import { CATEGORIES } from "../../../dev/api/resources/categories";
import { createClient } from "../../../dev/api/resources/clients";
import { createClientHome, createEducatorHome } from "../../../dev/api/resources/home";
import { createLimit } from "../../../dev/api/resources/limits";
import { createUser } from "../../../dev/api/resources/sessions";
import { createTask } from "../../../dev/api/resources/tasks";
import { createGoal } from "../../../dev/api/resources/trackedRecords";
import { createTransaction } from "../../../dev/api/resources/transactions";
import { fillField, pressButton, renderApp, renderClientApp } from "../../../test/renderApp";

const CLIENT = createClient({ attentionReasons: ["bank_reconnect_required"] });

function renderEducatorHome(fields = {}) {
  return renderApp({ clients: [CLIENT], educatorHome: createEducatorHome(fields) });
}

function renderClientHome(fields) {
  return renderClientApp({ clientHome: createClientHome(fields) });
}

describe("educator", () => {
  test("is greeted by the hour of their time zone", async () => {
    jest.setSystemTime(Date.parse("2026-10-28T14:59:00Z"));

    await renderEducatorHome();

    expect(await screen.findByText("Good morning, Marina")).toBeOnTheScreen();
  });

  test("sees the month's sales", async () => {
    await renderEducatorHome({ salesCents: 485_000 });

    expect(await screen.findByText(/4\.850,00/)).toBeOnTheScreen();
  });

  test("sees the counts without sales when billing is off", async () => {
    await renderApp({ user: createUser({ integrations: { billing: false } }) });

    expect(await screen.findByText("Open leads")).toBeOnTheScreen();
    expect(screen.queryByText("Sales in October")).not.toBeOnTheScreen();
  });

  test("starts with adding a client", async () => {
    await renderEducatorHome({
      firstSteps: { hasClient: false, hasTransactions: false, hasLimit: false, hasPlan: false },
    });

    await pressButton(/Add your first client/);

    expect(screen.getByRole("button", { name: "Add and send invite" })).toBeOnTheScreen();
  });

  test("sees no first steps once all are done", async () => {
    await renderEducatorHome();

    expect(await screen.findByText("No limit was exceeded")).toBeOnTheScreen();
    expect(screen.queryByText("First steps")).not.toBeOnTheScreen();
  });

  test("opens the limits of an alert's month", async () => {
    const alert = {
      clientId: CLIENT.id,
      clientName: CLIENT.name,
      category: CATEGORIES.food,
      month: "2026-09",
      overCents: 2000,
      createdAt: "2026-10-27T15:00:00Z",
    };
    const { api } = await renderEducatorHome({ limitAlerts: [alert] });

    await pressButton(/Food · yesterday/);

    expect(api.findRequests("get /clients/{clientId}/limits")[0].query.month).toBe("2026-09");
  });

  test("opens the banks of a client who must reconnect", async () => {
    await renderEducatorHome({ attentionClients: [CLIENT], attentionCount: 1 });

    await pressButton(/Reconnect bank/);

    expect(await screen.findByRole("tab", { name: "Banks" })).toBeSelected();
  });

  test("opens the client list filtered by attention", async () => {
    await renderEducatorHome({ attentionClients: [CLIENT], attentionCount: 1 });

    await pressButton("See all");

    expect(await screen.findByRole("radio", { name: /Needs attention/ })).toBeChecked();
  });

  test("adds a task for a chosen client from the create menu", async () => {
    const { api } = await renderEducatorHome();
    await pressButton("Create");
    await pressButton(/Add task/);
    await pressButton(/Ana Ribeiro/);

    await fillField("Title", "Call the bank");
    await pressButton("Save");

    expect(api.findRequests("post /clients/{clientId}/tasks")).toMatchObject([
      { params: { clientId: CLIENT.id }, body: { title: "Call the bank" } },
    ]);
  });
});

describe("client", () => {
  test.each([
    [/Spent today.*R\$ 83,40/, { todayExpenseCents: 8340 }],
    [/Spent yesterday/, { today: "2026-10-27" }],
    [/iFood.*R\$ 58,90/, { todayExpenses: [createTransaction()] }],
    [/Food.*R\$ 500,00 left/, { limits: [createLimit()] }],
    [/Emergency fund.*62%.*On track for Aug 2027/, { goals: [createGoal()] }],
    [
      /Next: Cancel unused streaming.*Due Friday/,
      { nextTasks: [createTask({ dueDate: "2026-10-30" })] },
    ],
  ])("sees %s", async (expectedText, fields) => {
    await renderClientHome(fields);
    await screen.findByText("Open tasks");

    expect(screen.root).toHaveTextContent(expectedText);
  });

  test("with no data, is asked for it and sees no zero", async () => {
    await renderClientHome({ lastTransactionDate: null });

    expect(await screen.findByText("Bring in your spending")).toBeOnTheScreen();
    expect(screen.queryByText("Spent today")).not.toBeOnTheScreen();
  });

  test.each([
    ["Goals", /Emergency fund/, { goals: [createGoal()] }],
    ["Banks", /Reconnect your bank/, { attentionReasons: ["bank_reconnect_required"] }],
    ["Limits", "See all", { limits: [createLimit()] }],
  ])("reaches the tab %s from %s", async (expectedTab, buttonName, fields) => {
    await renderClientHome(fields);

    await pressButton(buttonName);

    expect(await screen.findByRole("tab", { name: expectedTab })).toBeSelected();
  });
});
