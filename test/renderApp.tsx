import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "@/App";
import { InMemoryApi } from "../dev/api/inMemoryApi";
import { createClient } from "../dev/api/resources/clients";
import { createUser } from "../dev/api/resources/sessions";
import { createFakeServices } from "./fakeServices";

/** Lets `durationMs` pass on the fake clock, with the timers and requests that fall due. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A phone with nobody signed in, and the API behind it. */
export function createPhone(apiState = {}) {
  const api = new InMemoryApi(apiState);
  return { api, services: createFakeServices(api) };
}

export async function createSignedInPhone(apiState = {}) {
  const phone = createPhone(apiState);
  await phone.services.secureStorage.setItem(
    "security",
    JSON.stringify({ userId: phone.api.state.user.id }),
  );
  await phone.services.secureStorage.setItem(
    "session",
    JSON.stringify({ token: "stored-token", user: phone.api.state.user }),
  );
  return phone;
}

export async function startApp(phone) {
  render(<App services={phone.services} />);
  await advanceTime(0);
  return phone;
}

/** A cold start, after the time that the cache needs to be written. */
export async function restartApp(phone) {
  await advanceTime(1000);
  screen.unmount();
  return startApp(phone);
}

/** Starts the whole app, signed in as `apiState.user`. */
export async function renderApp(apiState = {}) {
  return startApp(await createSignedInPhone(apiState));
}

export async function pressElement(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressElement("button", name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function signIn() {
  await fillField("E-mail", "marina@example.com");
  await fillField("Password", "any password");
  await pressButton("Sign in");
}

export async function openSettings() {
  await pressElement("tab", "More");
  await pressButton(/Settings/);
}

export async function openClientDetail() {
  await pressElement("tab", "Clients");
  await pressButton(/Ana Ribeiro/);
}

/** The API state in which Ana Ribeiro is the signed-in client. */
export function createClientUserState() {
  const client = createClient({ inviteStatus: "active" });
  return {
    clients: [client],
    user: createUser({ role: "client", name: client.name, clientId: client.id }),
  };
}

/** Starts the client's own app, and opens each of `tabTitles` in turn. */
export async function renderClientApp(apiState = {}, ...tabTitles: string[]) {
  const phone = await renderApp({ ...createClientUserState(), ...apiState });
  for (const tabTitle of tabTitles) await pressElement("tab", tabTitle);
  return phone;
}

/** Starts the app with one client, Ana Ribeiro, and opens a tab of her Client Detail. */
export async function renderClientDetail(apiState = {}, tabTitle?: string) {
  const phone = await renderApp({ clients: [createClient()], ...apiState });
  await openClientDetail();
  if (tabTitle) await pressElement("tab", tabTitle);
  return phone;
}
