import { expect } from "vitest";
import { createTestGoal, saveTestEntry } from "../../../test/coachingFactories.ts";
import { test } from "../../../test/fixtures.ts";

test.for([
  {
    savedCents: 200_000,
    status: "on_track",
    progressPercent: 33,
    monthlyNeededCents: 100_000,
    projectedMonth: "2027-02",
  },
  {
    savedCents: 100_000,
    status: "behind",
    progressPercent: 16,
    monthlyNeededCents: 125_000,
    projectedMonth: "2027-08",
  },
  {
    savedCents: 0,
    status: "behind",
    progressPercent: 0,
    monthlyNeededCents: 150_000,
    projectedMonth: null,
  },
  {
    savedCents: 650_000,
    status: "reached",
    progressPercent: 100,
    monthlyNeededCents: 0,
    projectedMonth: null,
  },
])(
  "is $status with $savedCents of 600000 after 2 of 6 months",
  async (expectedGoal, { educator, client }) => {
    const goal = await createTestGoal(client, { month: "2026-08", dueMonth: "2027-02" });

    expect(await saveTestEntry(educator, goal, "2026-10", expectedGoal.savedCents)).toMatchObject(
      expectedGoal,
    );
  },
);

test("reads entries as cumulative amounts", async ({ educator, client }) => {
  const goal = await createTestGoal(client, { month: "2026-09", savedCents: 100_000 });

  expect(await saveTestEntry(educator, goal, "2026-10", 150_000)).toMatchObject({
    savedCents: 150_000,
    changeCents: 50_000,
  });
});

test("stays on track while the current month has no entry", async ({ educator, client }) => {
  const goal = await createTestGoal(client, { month: "2026-08", dueMonth: "2027-02" });

  expect(await saveTestEntry(educator, goal, "2026-09", 100_000)).toMatchObject({
    status: "on_track",
    monthlyNeededCents: 100_000,
  });
});

test("gives a new goal the monthly amount needed and an unknown status", async ({ client }) => {
  expect(await createTestGoal(client)).toMatchObject({
    status: "unknown",
    monthlyNeededCents: 150_000,
  });
});

test("needs the whole remainder once the due month has passed", async ({ client }) => {
  const goal = await createTestGoal(client, {
    month: "2026-08",
    dueMonth: "2026-09",
    savedCents: 400_000,
  });

  expect(goal).toMatchObject({ status: "overdue", monthlyNeededCents: 200_000 });
});
