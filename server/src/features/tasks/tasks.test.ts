import { expect } from "vitest";
import { createTestTask, getClientResource } from "../../../test/coachingFactories.ts";
import { signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

test("lists open tasks by due date, then undated ones, then completed ones", async ({
  educator,
  client,
}) => {
  const completedTask = await createTestTask(client, { title: "Completed", dueDate: "2026-10-01" });
  await educator.patch(completedTask.path, { done: true });
  await createTestTask(client, { title: "Undated" });
  await createTestTask(client, { title: "Today", dueDate: "2026-10-28" });
  await createTestTask(client, { title: "Yesterday", dueDate: "2026-10-27" });

  const { items, counts } = await getClientResource(client, "tasks");

  expect(items.map((task) => task.title)).toEqual(["Yesterday", "Today", "Undated", "Completed"]);
  expect(counts).toEqual({ open: 3, overdue: 1, done: 1 });
});

test("lets the client complete a task", async ({ client }) => {
  const task = await createTestTask(client);
  const clientUser = await signInClient(client);

  const response = await clientUser.patch(task.path, { done: true });

  expect(response.body).toMatchObject({ done: true, completedAt: "2026-10-28T15:00:00.000Z" });
});

test("forbids the client to change any other field", async ({ client }) => {
  const task = await createTestTask(client);
  const clientUser = await signInClient(client);

  expect((await clientUser.patch(task.path, { done: true, dueDate: null })).status).toBe(403);
});

test.for([
  { changes: { title: "Call the gym" }, expectedDone: true },
  { changes: { done: false }, expectedDone: false },
])(
  "has done $expectedDone after $changes on a completed task",
  async ({ changes, expectedDone }, { educator, client }) => {
    const task = await createTestTask(client);
    await educator.patch(task.path, { done: true });

    expect((await educator.patch(task.path, changes)).body.done).toBe(expectedDone);
  },
);
