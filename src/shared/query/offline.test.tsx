import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { createOverview } from "../../../dev/api/resources/overview";
import { simulateBackgroundTime } from "../../../test/appState";
import {
  advanceTime,
  openClientDetail,
  pressElement,
  renderClientDetail,
  restartApp,
} from "../../../test/renderApp";

const BANNER = "Offline – showing saved data";

async function loadOverview() {
  const phone = await renderClientDetail({
    overviews: [createOverview({ transactionCount: 12, incomeCents: 650_000 })],
  });
  await advanceTime(1000);
  return phone;
}

async function restartOffline(phone) {
  phone.api.isReachable = false;
  await restartApp(phone);
  await openClientDetail();
  return phone;
}

test("check 12: Client Detail shows cached data and the banner, and Import is disabled", async () => {
  await restartOffline(await loadOverview());

  expect(await screen.findByText("R$ 6.500,00")).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import statement" })).toBeDisabled();
});

test("keeps the cache through a second offline start", async () => {
  await restartOffline(await restartOffline(await loadOverview()));

  expect(await screen.findByText("R$ 6.500,00")).toBeOnTheScreen();
});

test("shows cached content with no loading state while the server is slow", async () => {
  const phone = await loadOverview();
  phone.services.fetch = () => new Promise(() => {});

  await restartApp(phone);
  await openClientDetail();

  expect(screen.getByText("R$ 6.500,00")).toBeOnTheScreen();
  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
});

test("explains a screen that was never loaded", async () => {
  await restartOffline(await loadOverview());

  await pressElement("tab", "Transactions");

  expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen();
});

test("recovers without a restart", async () => {
  const { api } = await restartOffline(await loadOverview());
  api.state.overviews[0].incomeCents = 700_000;

  api.isReachable = true;
  await advanceTime(5000);

  expect(await screen.findByText("R$ 7.000,00")).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});

test("recovers at once on return from the background", async () => {
  const { api } = await restartOffline(await loadOverview());
  api.isReachable = true;

  await simulateBackgroundTime(1000);

  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});

test("stores the cache encrypted", async () => {
  await loadOverview();

  const storedText = await AsyncStorage.getItem("queryCache");

  expect(storedText.length).toBeGreaterThan(500);
  expect(storedText + atob(storedText)).not.toContain("Ana Ribeiro");
});

test("opens with a corrupt cache", async () => {
  const phone = await loadOverview();
  await AsyncStorage.setItem("queryCache", "corrupt");

  await restartApp(phone);
  await openClientDetail();

  expect(await screen.findByText("R$ 6.500,00")).toBeOnTheScreen();
});
