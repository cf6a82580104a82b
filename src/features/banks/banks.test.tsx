import { screen } from "@testing-library/react-native";
import { createAccount } from "../../../dev/api/resources/accounts";
import { createConnection } from "../../../dev/api/resources/banks";
import { createUser } from "../../../dev/api/resources/sessions";
import {
  advanceTime,
  fillField,
  pressButton,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

const CONNECT_ROUTE = "post /clients/{clientId}/connect-sessions";

function renderConnection(fields = {}) {
  return renderClientApp({ connections: [createConnection(fields)] }, "Banks");
}

async function submitCpf(buttonName) {
  await pressButton(buttonName);
  await fillField("Account holder's CPF", "52998224725");
  await pressButton("Continue to the bank");
}

test("shows the empty state with both ways to bring in data", async () => {
  await renderClientApp({}, "Banks");

  expect(await screen.findByText("No bank linked – connect or upload")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^(Connect bank|Upload statement)$/ })).toHaveLength(
    2,
  );
});

test("offers only uploads on a server without Open Finance", async () => {
  await renderClientDetail({ user: createUser({ integrations: { openFinance: false } }) }, "Banks");

  expect(await screen.findByText("Upload your statements")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Connect bank" })).not.toBeOnTheScreen();
});

test("shows the educator a connection's last sync and balances", async () => {
  const accounts = [createAccount({ balanceCents: 154_021, balanceDate: "2026-10-28" })];

  await renderClientDetail({ connections: [createConnection({ accounts })] }, "Banks");

  expect(await screen.findByText("Synced today, 06:00")).toBeOnTheScreen();
  expect(screen.getByText("R$ 1.540,21")).toBeOnTheScreen();
});

test("sends the CPF and opens the widget", async () => {
  const { api, services } = await renderClientApp({}, "Banks");

  await submitCpf("Connect bank");

  expect(api.findRequests(CONNECT_ROUTE)[0].body).toEqual({
    taxId: "529.982.247-25",
    returnUrl: "prumo://consent",
  });
  expect(services.webBrowser.openAuthPage).toHaveBeenCalledWith("https://bank.test/consent");
});

test.each([
  ["connected", /^Bank connected/],
  ["cancelled", /Nothing was shared/],
  ["failed", /Try again in a few minutes, or upload a statement/],
])("explains the widget's result %s", async (result, expectedText) => {
  const { services } = await renderClientApp({}, "Banks");
  services.webBrowser.openAuthPage.mockResolvedValue(`prumo://consent?result=${result}`);

  await submitCpf("Connect bank");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("reconnects the connection whose consent ended", async () => {
  const { api } = await renderConnection({
    id: "expired-connection",
    status: "error",
    error: "consent_invalid",
  });

  await submitCpf("Reconnect");

  expect(api.findRequests(CONNECT_ROUTE)[0].body.connectionId).toBe("expired-connection");
});

test("reloads Home when a requested sync ends", async () => {
  const { api } = await renderConnection();
  await pressButton("Sync now");
  await screen.findByText("Syncing");

  Object.assign(api.state.connections[0], { status: "active", lastSyncAt: "2026-10-28T15:00:00Z" });
  api.state.clientHome.todayExpenseCents = 4000;
  await advanceTime(2000);

  expect(await screen.findByText("Synced today, 12:00")).toBeOnTheScreen();
  expect(await screen.findByText("R$ 40,00", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("says when Sync now is available again", async () => {
  await renderConnection({ nextManualSyncAt: "2026-10-28T15:40:00Z" });

  expect(await screen.findByText("Available again today, 12:40")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sync now" })).toBeDisabled();
});

test.each([
  ["active", /Disconnect bank/, "Disconnected"],
  ["revoked", /Remove from the list/, "No bank linked – connect or upload"],
])(
  "for a connection that is %s, confirming %s shows %s",
  async (status, buttonName, expectedText) => {
    await renderConnection({ status });
    await pressButton("Options for Nubank");
    await pressButton(buttonName);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
