import { screen } from "@testing-library/react-native";
import { createClient } from "../../../dev/api/resources/clients";
import { createOverview } from "../../../dev/api/resources/overview";
import {
  openClientDetail,
  openSettings,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from "../../../test/renderApp";

async function renderSettings(apiState = {}) {
  const phone = await renderApp(apiState);
  await openSettings();
  return phone;
}

test("keeps the chosen language after a restart", async () => {
  const phone = await renderSettings();

  await pressElement("radio", "Português");
  await restartApp(phone);

  expect(await screen.findByRole("tab", { name: "Clientes" })).toBeOnTheScreen();
});

test("applies the dark theme", async () => {
  await renderSettings();

  await pressElement("radio", "Dark");

  expect(screen.getByText("Theme")).toHaveStyle({ color: "#dfe3e3" });
});

test("hides amounts in text and in accessibility labels", async () => {
  await renderSettings({
    clients: [createClient()],
    overviews: [createOverview({ transactionCount: 1, incomeCents: 654_321 })],
  });

  await pressElement("switch", /Hide amounts/);
  await pressButton("Back");
  await openClientDetail();

  expect(await screen.findByLabelText(/By month.*Income R\$\s••••/)).toBeOnTheScreen();
  expect(screen.queryByText(/6\.543/)).not.toBeOnTheScreen();
});

test("opens the account page", async () => {
  const { services } = await renderSettings();

  await pressButton(/Manage account/);

  expect(services.webBrowser.openPage).toHaveBeenCalledWith(
    "https://prumo.test/account?language=en",
  );
});
