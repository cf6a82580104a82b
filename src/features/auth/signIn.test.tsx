import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { defineHandler, ErrorResponse, generateId } from "../../../dev/api/handler";
import { createClient } from "../../../dev/api/resources/clients";
import { createUser } from "../../../dev/api/resources/sessions";
import {
  advanceTime,
  createPhone,
  createSignedInPhone,
  openSettings,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  signIn,
  startApp,
} from "../../../test/renderApp";

async function signOutAfterLoadingClients() {
  const phone = await renderApp({ clients: [createClient()] });
  await pressElement("tab", "Clients");
  await advanceTime(1000);
  await openSettings();
  await pressButton("Sign out");
  await advanceTime(1000);
  return phone;
}

test.each([
  [{ role: "educator" }, "Clients"],
  [{ role: "client", clientId: generateId() }, "Spending"],
])("gives the user %j the tab %s", async (userFields, expectedTab) => {
  await startApp(createPhone({ user: createUser(userFields) }));

  await signIn();

  expect(await screen.findByRole("tab", { name: expectedTab })).toBeOnTheScreen();
});

test("explains a wrong password and keeps the e-mail", async () => {
  const { api } = await startApp(createPhone());
  api.overrideHandler(
    defineHandler("post", "/sessions", () =>
      Promise.reject(new ErrorResponse(401, "invalid_credentials")),
    ),
  );

  await signIn();

  expect(await screen.findByText("Wrong e-mail or password.")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("marina@example.com");
});

test("explains a stopped server", async () => {
  const { api } = await startApp(createPhone());
  api.isReachable = false;

  await signIn();

  expect(await screen.findByText(/Cannot reach Prumo/)).toBeOnTheScreen();
});

test("opens the website for sign-up", async () => {
  const { services } = await startApp(createPhone());

  await pressButton("Create your account on the website");

  expect(services.webBrowser.openPage).toHaveBeenCalledWith(
    "https://prumo.test/sign-up?language=en",
  );
});

test("stays signed in after a restart", async () => {
  const phone = await startApp(createPhone());
  await signIn();

  await restartApp(phone);

  expect(await screen.findByRole("tab", { name: "Clients" })).toBeOnTheScreen();
});

test("returns to Sign-in when the server refuses the token", async () => {
  const phone = await createSignedInPhone();
  phone.api.overrideHandler(
    defineHandler("get", "/me", () => Promise.reject(new ErrorResponse(401, "unauthenticated"))),
  );

  await startApp(phone);

  expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
});

test("revokes the token on sign-out", async () => {
  const { api } = await signOutAfterLoadingClients();

  expect(api.findRequests("delete /sessions/current")[0].headers.get("Authorization")).toBe(
    "Bearer stored-token",
  );
});

test("erases the token, the cache and local files on sign-out", async () => {
  const { services } = await signOutAfterLoadingClients();

  expect(await services.secureStorage.getItem("session")).toBeNull();
  expect(await AsyncStorage.getItem("queryCache")).toBeNull();
  expect(services.fileSharing.deleteLocalFiles).toHaveBeenCalled();
});

test("shows a second user of the phone nothing of the first", async () => {
  const { api } = await signOutAfterLoadingClients();
  api.state.user = createUser({ name: "Rodrigo Vasconcelos" });
  // With no response, the screen can show only what is cached.
  api.overrideHandler(defineHandler("get", "/clients", () => new Promise(() => {})));

  await signIn();
  await pressElement("tab", "Clients");

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(screen.queryByText("Ana Ribeiro")).not.toBeOnTheScreen();
});
