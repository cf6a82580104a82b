import { screen } from "@testing-library/react-native";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { createClient } from "../../../dev/api/resources/clients";
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderClientDetail,
} from "../../../test/renderApp";

async function renderClients(clients = []) {
  const phone = await renderApp({ clients });
  await pressElement("tab", "Clients");
  return phone;
}

async function submitNewClient() {
  await pressButton("Add client");
  await fillField("Name", "Ana Teste");
  await fillField("E-mail", "ana@example.com");
  await pressButton("Add and send invite");
}

function refuseNewClients(api, errorResponse) {
  api.overrideHandler(defineHandler("post", "/clients", () => Promise.reject(errorResponse)));
}

test("shows the empty state to an educator with no clients", async () => {
  await renderClients();

  expect(await screen.findByText("No clients yet – add your first")).toBeOnTheScreen();
});

test.each([
  [290_000, "+R$ 2.900,00"],
  [-41_872, "−R$ 418,72"],
  [null, "No data yet"],
])("lists a balance of %s as %s", async (balanceCents, expectedText) => {
  await renderClients([createClient({ balanceCents })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["2 limits over", { attentionReasons: ["over_limit", "review"], overLimitCount: 2 }],
  ["Reconnect bank", { attentionReasons: ["bank_reconnect_required"] }],
  ["12 to review", { attentionReasons: ["review"], reviewCount: 12 }],
  ["Synced today", { inviteStatus: "active", lastSyncAt: "2026-10-28T09:00:00Z" }],
])("shows %s for the client %j", async (expectedText, fields) => {
  await renderClients([createClient(fields)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("requests the chosen filter and order", async () => {
  const { api } = await renderClients([createClient()]);
  await pressElement("radio", /Needs attention/);
  await pressButton("Sort by");

  await pressElement("radio", /Most urgent first/);

  expect(api.findRequests("get /clients").at(-1).query).toMatchObject({
    filter: "attention",
    sort: "urgency",
  });
});

test("lists an added client as pending", async () => {
  await renderClients();

  await submitNewClient();

  expect(await screen.findByRole("button", { name: /Ana Teste/ })).toHaveTextContent(
    /Invite pending/,
  );
});

test("sends nothing while required fields are empty", async () => {
  const { api } = await renderClients();
  await pressButton("Add client");

  await pressButton("Add and send invite");

  expect(await screen.findAllByText("This is required.")).toHaveLength(2);
  expect(api.findRequests("post /clients")).toEqual([]);
});

test("shows the server's field error and keeps what was typed", async () => {
  const { api } = await renderClients();
  refuseNewClients(api, new ErrorResponse(422, "validation_failed", { email: "already_exists" }));

  await submitNewClient();

  expect(await screen.findByText("You already have a client with this e-mail.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana Teste");
});

test("repeats the Idempotency-Key when a failed save is retried", async () => {
  const { api } = await renderClients();
  refuseNewClients(api, new ErrorResponse(500, "internal_error"));
  await submitNewClient();

  await pressButton("Add and send invite");

  const keys = api
    .findRequests("post /clients")
    .map(({ headers }) => headers.get("Idempotency-Key"));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("asks before discarding typed text", async () => {
  await renderClients();
  await pressButton("Add client");
  await fillField("Name", "Ana Teste");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("shows no results for a search that matches nobody", async () => {
  await renderClients([createClient()]);

  await fillField("Search clients", "Zélia");

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

test("deletes a client after a confirmation", async () => {
  await renderClientDetail();
  await pressButton("More options");
  await pressButton("Delete client");
  await screen.findByText("Delete Ana Ribeiro?");

  await pressButton("Delete client");

  expect(await screen.findByText("No clients yet – add your first")).toBeOnTheScreen();
});
