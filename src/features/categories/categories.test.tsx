import { screen } from "@testing-library/react-native";
import { fillField, pressButton, pressElement, renderApp } from "../../../test/renderApp";

beforeEach(async () => {
  await renderApp();
  await pressElement("tab", "More");
  await pressButton(/Categories/);
});

test("lists an added category", async () => {
  await pressButton("Add category");

  await fillField("Name", "Filhos");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Filhos/ })).toBeOnTheScreen();
});

test("moves an archived category to its own group", async () => {
  await pressButton(/Pets/);

  await pressButton("Archive");

  expect(await screen.findByText("Archived")).toBeOnTheScreen();
});
