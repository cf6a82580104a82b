import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { sendGoogleError, startGoogleMock } from "../../../test/googleMock.ts";
import { getMondayInterval } from "../../../test/practiceFactories.ts";
import { deriveCodeChallenge } from "./CalendarProvider.ts";
import { createGoogleCalendar } from "./googleCalendar.ts";

const REDIRECT_URL = "https://prumo.example/calendar/callback";
const CODE_VERIFIER = "v".repeat(43);
const DAY = getMondayInterval("00:00", "23:59");
const MORNING = getMondayInterval("09:00", "10:00");
const AFTERNOON = getMondayInterval("15:00", "16:00");
const EVENT = { id: "meeting1", title: "Meeting with Ana", location: "", ...MORNING };

async function authorizeAccount({ provider, grantConsent }, overrides?: object) {
  const url = provider.createAuthorizationUrl({
    redirectUrl: REDIRECT_URL,
    state: "state-1",
    codeChallenge: deriveCodeChallenge(CODE_VERIFIER),
    loginHint: `${randomUUID()}@example.com`,
  });
  const { searchParams } = await grantConsent(url, overrides);
  return {
    redirectUrl: REDIRECT_URL,
    codeVerifier: CODE_VERIFIER,
    ...Object.fromEntries(searchParams),
  };
}

async function linkAccount(backend) {
  return {
    ...backend,
    token: await backend.provider.exchangeCode(await authorizeAccount(backend)),
  };
}

describe.for([
  [
    "FakeCalendar",
    ({ context: { calendar } }) => ({
      provider: calendar,
      grantConsent: (url) => calendar.answerConsent(url, true),
    }),
  ],
  ["Google Calendar", () => startGoogleMock()],
])("contract of %s", ([, startBackend]) => {
  test("returns the state to the callback", async ({ app }) => {
    expect((await authorizeAccount(await startBackend(app))).state).toBe("state-1");
  });

  test("refuses a code with a wrong PKCE verifier", async ({ app }) => {
    const backend = await startBackend(app);
    const exchange = { ...(await authorizeAccount(backend)), codeVerifier: "w".repeat(43) };

    await expect(backend.provider.exchangeCode(exchange)).rejects.toMatchObject({
      code: "grant_invalid",
    });
  });

  test("refuses a used code", async ({ app }) => {
    const backend = await startBackend(app);
    const exchange = await authorizeAccount(backend);
    await backend.provider.exchangeCode(exchange);

    await expect(backend.provider.exchangeCode(exchange)).rejects.toMatchObject({
      code: "grant_invalid",
    });
  });

  test("lists only the busy times of the interval", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);
    await provider.saveEvent(token, { ...EVENT, ...AFTERNOON, id: "meeting2" });

    expect(await provider.listBusyTimes(token, getMondayInterval("10:00", "18:00"))).toEqual([
      AFTERNOON,
    ]);
  });

  test("moves an event that is saved again", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);

    await provider.saveEvent(token, { ...EVENT, ...AFTERNOON });

    expect(await provider.listBusyTimes(token, DAY)).toEqual([AFTERNOON]);
  });

  test("restores a deleted event that is saved again", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);
    await provider.deleteEvent(token, EVENT.id);

    await provider.saveEvent(token, EVENT);

    expect(await provider.listBusyTimes(token, DAY)).toEqual([MORNING]);
  });

  test("accepts deleting a deleted or unknown event", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);

    for (const eventId of [EVENT.id, EVENT.id, "missing1"])
      await provider.deleteEvent(token, eventId);

    expect(await provider.listBusyTimes(token, DAY)).toEqual([]);
  });

  test("lists every event without a sync token", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    for (const number of [1, 2, 3, 4, 5])
      await provider.saveEvent(token, { ...EVENT, id: `meeting${number}` });

    expect((await provider.listEventChanges(token, null)).changes).toHaveLength(5);
  });

  test("lists moves and deletions after a sync token", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);
    await provider.saveEvent(token, { ...EVENT, id: "meeting2" });
    const { syncToken } = await provider.listEventChanges(token, null);
    await provider.saveEvent(token, { ...EVENT, ...AFTERNOON });
    await provider.deleteEvent(token, "meeting2");

    expect((await provider.listEventChanges(token, syncToken)).changes).toEqual([
      { eventId: "meeting1", interval: AFTERNOON },
      { eventId: "meeting2", interval: null },
    ]);
  });

  test("lists every event after an expired sync token", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.saveEvent(token, EVENT);

    expect((await provider.listEventChanges(token, "expired")).changes).toEqual([
      { eventId: "meeting1", interval: MORNING },
    ]);
  });

  test("reports grant_invalid for a revoked token", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.revokeToken(token);

    await expect(provider.listBusyTimes(token, DAY)).rejects.toMatchObject({
      code: "grant_invalid",
    });
  });

  test("accepts revoking a revoked token", async ({ app }) => {
    const { provider, token } = await linkAccount(await startBackend(app));
    await provider.revokeToken(token);

    await expect(provider.revokeToken(token)).resolves.toBeUndefined();
  });
});

describe("Google Calendar", () => {
  test("is off without credentials", () => {
    expect(createGoogleCalendar({})).toBeNull();
  });

  test.for([
    ["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"],
    ["GOOGLE_CLIENT_SECRET", "GOOGLE_CLIENT_ID"],
  ])("with only %s, names %s", ([presentName, missingName]) => {
    expect(() => createGoogleCalendar({ [presentName]: "value" })).toThrow(
      `${missingName}: is not set`,
    );
  });

  test("reports scope_missing when a permission is withheld", async () => {
    const google = await startGoogleMock();
    const exchange = await authorizeAccount(google, {
      scope: "https://www.googleapis.com/auth/calendar.events.owned",
    });

    await expect(google.provider.exchangeCode(exchange)).rejects.toMatchObject({
      code: "scope_missing",
    });
  });

  test("reuses its access token, and asks Google to send no e-mail", async () => {
    const { provider, token, requestUrls } = await linkAccount(await startGoogleMock());
    await provider.listBusyTimes(token, DAY);
    requestUrls.length = 0;

    await provider.saveEvent(token, EVENT);

    expect(requestUrls).toEqual(["/calendar/v3/calendars/primary/events?sendUpdates=none"]);
  });

  test("refreshes an access token that is refused", async () => {
    const { provider, token, refreshTokensByAccessToken } = await linkAccount(
      await startGoogleMock(),
    );
    await provider.saveEvent(token, EVENT);
    refreshTokensByAccessToken.clear();

    expect(await provider.listBusyTimes(token, DAY)).toEqual([MORNING]);
  });

  test.for([
    [403, "rateLimitExceeded"],
    [429, "rateLimitExceeded"],
    [500, "backendError"],
  ])("reports unavailable after one retry of status %i", async ([status, reason]) => {
    const { provider, token, scriptedReplies } = await linkAccount(await startGoogleMock());
    scriptedReplies.push(...Array(3).fill((response) => sendGoogleError(response, status, reason)));

    await expect(provider.listBusyTimes(token, DAY)).rejects.toMatchObject({ code: "unavailable" });
    expect(scriptedReplies).toHaveLength(1);
  });

  test.for([
    [
      "calendar errors",
      (response) =>
        response.json({
          calendars: { primary: { busy: [], errors: [{ reason: "internalError" }] } },
        }),
    ],
    ["an empty object", (response) => response.json({})],
    ["HTML", (response) => response.send("<html>")],
  ])("does not read %s as free time", async ([, sendReply]) => {
    const { provider, token, scriptedReplies } = await linkAccount(await startGoogleMock());
    scriptedReplies.push(sendReply);

    await expect(provider.listBusyTimes(token, DAY)).rejects.toMatchObject({ code: "unavailable" });
  });

  test("reports unavailable after the timeout", async () => {
    const { provider, token, scriptedReplies } = await linkAccount(await startGoogleMock(2000));
    scriptedReplies.push(() => {});

    await expect(provider.listBusyTimes(token, DAY)).rejects.toMatchObject({ code: "unavailable" });
  });

  test("continues after an empty page", async () => {
    const { provider, token, scriptedReplies } = await linkAccount(await startGoogleMock());
    await provider.saveEvent(token, EVENT);
    scriptedReplies.push((response) => response.json({ nextPageToken: "0" }));

    expect((await provider.listEventChanges(token, null)).changes).toHaveLength(1);
  });

  test("skips all-day events", async () => {
    const { provider, token, scriptedReplies } = await linkAccount(await startGoogleMock());
    const items = [{ id: "holiday1", start: { date: "2026-11-02" }, end: { date: "2026-11-03" } }];
    scriptedReplies.push((response) => response.json({ items, nextSyncToken: "7" }));

    expect(await provider.listEventChanges(token, null)).toEqual({ changes: [], syncToken: "7" });
  });
});
