import { screen } from "@testing-library/react-native";
import { setPreferences } from "@/shared/stores/preferencesStore";
import { createNote } from "../../../dev/api/resources/notes";
import {
  fillField,
  pressButton,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

test.each([
  ["Add note", ["Prefers evening meetings.", "Expects a raise."]],
  ["Edit note", ["Expects a raise."]],
])("%s leaves the notes %j", async (buttonName, expectedTexts) => {
  const { api } = await renderClientDetail({ notes: [createNote()] }, "Notes");
  await pressButton(buttonName);

  await fillField("Note", "Expects a raise.");
  await pressButton("Save");

  expect(api.state.notes.map((note) => note.text)).toEqual(expectedTexts);
});

test("deletes a note after a confirmation", async () => {
  await renderClientDetail({ notes: [createNote()] }, "Notes");
  await pressButton("Edit note");
  await pressButton("Delete note");

  await pressButton("Delete note");

  expect(await screen.findByText("No notes yet")).toBeOnTheScreen();
});

test("hides the amounts in a note", async () => {
  setPreferences({ areAmountsHidden: true });

  await renderClientDetail({ notes: [createNote({ text: "Earns R$ 8.000,00." })] }, "Notes");

  expect(await screen.findByText("Earns R$ ••••.")).toBeOnTheScreen();
});

test("gives a client no Notes tab", async () => {
  await renderClientApp({}, "Spending");

  expect(await screen.findByRole("tab", { name: "Plans" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Notes" })).not.toBeOnTheScreen();
});
