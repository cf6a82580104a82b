import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput } from "react-native";
import {
  describePlatform,
  hideKeyboard,
  openUrl,
  pressBackButton,
  showKeyboard,
} from "../../../test/platform";
import { fillField, pressButton, pressElement, renderApp } from "../../../test/renderApp";

async function openClientForm() {
  await renderApp();
  await pressElement("tab", "Clients");
  await pressButton("Add client");
}

/** The event reaches the closest ancestor that measures itself: the sheet's viewport or its footer. */
function setContainerHeight(element, height: number) {
  fireEvent(element, "layout", { nativeEvent: { layout: { height } } });
}

afterEach(hideKeyboard);

test("dismisses a keyboard that was open before it", async () => {
  jest.spyOn(Keyboard, "dismiss");
  await showKeyboard();

  await openClientForm();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ["a visible input", { top: 60, height: 50 }, 0],
  ["an input under the footer", { top: 400, height: 50 }, 302],
  ["an input taller than the free space", { top: 400, height: 180 }, 360],
])(
  "scrolls %s at %j to %i when the keyboard opens",
  async (_title, { top, height }, expectedOffset) => {
    await openClientForm();
    setContainerHeight(await screen.findByLabelText("Name"), 300);
    setContainerHeight(screen.getByRole("button", { name: /invite/ }), 80);
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height),
    });

    await showKeyboard();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset });
  },
);

test("does not cover the screen that a link opens", async () => {
  await openClientForm();

  await openUrl("prumo://book/marina");

  expect(await screen.findByText("October")).toBeOnTheScreen();
});

test("returns with its typed text when its screen does", async () => {
  await openClientForm();
  await fillField("Name", "Ana Teste");
  await openUrl("prumo://book/marina");

  await pressElement("tab", "Clients");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Ana Teste");
});

describePlatform("android", () => {
  test("the back button closes an unchanged form", async () => {
    await openClientForm();

    await pressBackButton();

    expect(await screen.findByText("No clients yet – add your first")).toBeOnTheScreen();
  });

  test("the back button asks before it discards typed text", async () => {
    await openClientForm();
    await fillField("Name", "Ana Teste");

    await pressBackButton();

    expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
  });
});
