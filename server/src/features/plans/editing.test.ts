import { expect } from "vitest";
import { getClientResource } from "../../../test/coachingFactories.ts";
import { test } from "../../../test/fixtures.ts";
import { createReadyPlan, readPdfText } from "../../../test/planFactories.ts";

test("renders an edited summary into the PDF, without emoji", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);

  await educator.patch(plan.path, { summary: "Well done 🎉 this month." });

  expect(await readPdfText(educator, plan)).toContain("Summary Well done this month.");
});

test("renders a pasted tab as a space", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);

  await educator.patch(plan.path, { summary: "Well\tdone." });

  expect(await readPdfText(educator, plan)).toContain("Summary Well done.");
});

test("replaces the actions, keeping the ids of edited ones", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);
  const [first, second] = plan.actions;

  const response = await educator.patch(plan.path, {
    actions: [second, { ...first, title: "Save more" }, { title: "Sell the bicycle" }],
  });

  expect(response.body.actions).toMatchObject([
    second,
    { id: first.id, title: "Save more" },
    { title: "Sell the bicycle", detail: "" },
  ]);
  expect(await readPdfText(educator, plan)).toContain("3 Sell the bicycle");
});

test.for([2, 8])("rejects %i actions", async (actionCount, { educator, client }) => {
  const plan = await createReadyPlan(client);

  const response = await educator.patch(plan.path, {
    actions: Array(actionCount).fill({ title: "Save" }),
  });

  expect(response.body.fieldErrors).toEqual({ actions: "out_of_range" });
});

test("adds each action as a task once", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);
  await educator.post(`${plan.path}/tasks`, { actionIds: [plan.actions[0].id] });

  await educator.post(`${plan.path}/tasks`, {});

  expect((await getClientResource(client, "tasks")).items).toMatchObject(
    plan.actions.map(({ title }) => ({ title, dueDate: "2026-11-27" })),
  );
});

test("marks the actions that are tasks", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);
  const { id } = plan.actions[1];

  await educator.post(`${plan.path}/tasks`, { actionIds: [id] });

  const { actions } = (await educator.get(plan.path)).body;
  expect(actions.filter((action) => action.isTask)).toMatchObject([{ id }]);
});

test("keeps the tasks of a deleted plan", async ({ educator, client }) => {
  const plan = await createReadyPlan(client);
  await educator.post(`${plan.path}/tasks`, { actionIds: [plan.actions[0].id] });

  await educator.delete(plan.path);

  expect((await getClientResource(client, "plans")).items).toEqual([]);
  expect((await getClientResource(client, "tasks")).items).toHaveLength(1);
});
