import { screen } from "@testing-library/react-native";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { createTask } from "../../../dev/api/resources/tasks";
import {
  fillField,
  pressButton,
  pressElement,
  renderClientApp,
  renderClientDetail,
} from "../../../test/renderApp";

const TASK_PATH = "/clients/{clientId}/tasks/{taskId}";

function renderOwnTask(fields = {}) {
  return renderClientApp({ tasks: [createTask(fields)] }, "Tasks");
}

test.each([
  [{ dueDate: "2026-10-29" }, "Due tomorrow"],
  [{ dueDate: "2026-10-30" }, "Due Friday"],
  [{ dueDate: "2027-01-15" }, "Due 15 Jan 2027"],
  [{ dueDate: "2026-10-05", isOverdue: true }, "Was due 5 Oct"],
  [{ done: true, completedAt: "2026-10-28T01:00:00Z" }, "Done yesterday"],
])("describes the task %j as %s", async (fields, expectedText) => {
  await renderOwnTask(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("sends only done when a client completes a task", async () => {
  const { api } = await renderOwnTask();

  await pressElement("checkbox", "Cancel unused streaming");

  expect(await screen.findByText("1 of 1 done")).toBeOnTheScreen();
  expect(api.findRequests(`patch ${TASK_PATH}`)[0].body).toEqual({ done: true });
});

test("undoes a completion", async () => {
  await renderOwnTask();
  await pressElement("checkbox", "Cancel unused streaming");

  await pressButton("Undo");

  expect(await screen.findByText("0 of 1 done")).toBeOnTheScreen();
});

test("unchecks a task whose completion failed", async () => {
  const { api } = await renderOwnTask();
  api.overrideHandler(
    defineHandler("patch", TASK_PATH, () =>
      Promise.reject(new ErrorResponse(500, "internal_error")),
    ),
  );

  await pressElement("checkbox", "Cancel unused streaming");

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("gives a client a task's details and no way to add or edit", async () => {
  await renderOwnTask({ detail: "Start with the oldest one." });

  await pressButton(/Cancel unused streaming/);

  expect(screen.getByText("Start with the oldest one.")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Add task|Edit task/ })).toEqual([]);
});

test("hides the amount in a task's title and label", async () => {
  await renderOwnTask({ title: "Save R$ 300,00" });

  await pressButton("Hide amounts");

  expect(screen.getByRole("checkbox", { name: "Save R$ ••••" })).toBeOnTheScreen();
  expect(screen.queryByText(/300/)).not.toBeOnTheScreen();
});

test("lists a task that the educator adds", async () => {
  await renderClientDetail({}, "Tasks");
  await pressButton("Add task");

  await fillField("Title", "Call the bank");
  await pressButton("Save");

  expect(await screen.findByRole("checkbox", { name: "Call the bank" })).not.toBeChecked();
});

test("deletes a task after a confirmation", async () => {
  await renderClientDetail({ tasks: [createTask()] }, "Tasks");
  await pressButton(/Cancel unused streaming/);
  await pressButton("Edit task");
  await pressButton("Delete task");

  await pressButton("Delete task");

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
});
