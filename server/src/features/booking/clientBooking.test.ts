import { expect } from "vitest";
import { createTestClient, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestMeeting,
  getMondayInstant,
  listItems,
  openBooking,
} from "../../../test/practiceFactories.ts";

async function signInWithOpenBooking(client) {
  await openBooking(client.educator);
  return signInClient(client);
}

test("lists the days that have free slots", async ({ client }) => {
  const user = await signInWithOpenBooking(client);

  const { body } = await user.get(`${client.path}/slots`);

  expect(body.days.map(({ date }) => date)).toEqual([
    "2026-11-02",
    "2026-11-09",
    "2026-11-16",
    "2026-11-23",
  ]);
});

test("shows a booked slot as the next meeting on Home", async ({ client }) => {
  const user = await signInWithOpenBooking(client);

  await user.post(`${client.path}/meetings`, { start: getMondayInstant("10:00") }).expect(201);

  expect((await user.get(`${client.path}/home`)).body.nextMeeting.start).toBe(
    "2026-11-02T13:00:00.000Z",
  );
});

test("books once for a repeated Idempotency-Key", async ({ client }) => {
  const user = await signInWithOpenBooking(client);
  const bookSlot = () =>
    user
      .post(`${client.path}/meetings`, { start: getMondayInstant("10:00") })
      .set("Idempotency-Key", "1")
      .expect(201);
  await bookSlot();

  await bookSlot();

  expect(await listItems(user, `${client.path}/meetings`)).toHaveLength(1);
});

test.for([
  ["11:00", 200],
  ["15:00", 409],
])("answers a move to %s with status %i", async ([time, expectedStatus], { educator, client }) => {
  const user = await signInWithOpenBooking(client);
  const meeting = await createTestMeeting(educator, { clientId: client.id });

  expect(
    (await user.patch(client.path + meeting.path, { start: getMondayInstant(time) })).status,
  ).toBe(expectedStatus);
});

test("cancels the client's own meeting", async ({ educator, client }) => {
  const user = await signInClient(client);
  const meeting = await createTestMeeting(educator, { clientId: client.id });

  await user.post(`${meeting.path}/cancellation`).expect(200);

  expect(await listItems(user, `${client.path}/meetings`)).toEqual([]);
});

test.for([
  ["cancelling", (user, client, meeting) => user.post(`${meeting.path}/cancellation`)],
  [
    "moving",
    (user, client, meeting) =>
      user.patch(client.path + meeting.path, { start: getMondayInstant("11:00") }),
  ],
])("answers 404 to %s another client's meeting", async ([, sendRequest], { educator, client }) => {
  const meeting = await createTestMeeting(educator, {
    clientId: (await createTestClient(educator)).id,
  });

  expect((await sendRequest(await signInWithOpenBooking(client), client, meeting)).status).toBe(
    404,
  );
});
