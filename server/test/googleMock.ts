// A loopback stand-in for Google's OAuth endpoints and Calendar API v3 (discovery revision 20261207).
import { createHash, randomUUID } from "node:crypto";
import express, { Router } from "express";
import { createGoogleCalendar } from "../src/providers/calendar/googleCalendar.ts";
import { startLoopbackServer } from "./loopbackServer.ts";

const CREDENTIALS = { GOOGLE_CLIENT_ID: "client-id", GOOGLE_CLIENT_SECRET: "client-secret" };
const PAGE_SIZE = 2;

export function sendGoogleError(response, code: number, reason: string) {
  response
    .status(code)
    .json({ error: { code, message: reason, errors: [{ domain: "global", reason }] } });
}

function createOAuthRouter({ authorizations, scopesByRefreshToken, refreshTokensByAccessToken }) {
  function exchangeCode({ code, code_verifier = "", redirect_uri }) {
    const request = authorizations.get(code);
    authorizations.delete(code);
    const isValid =
      request?.code_challenge_method === "S256" &&
      request.redirect_uri === redirect_uri &&
      request.code_challenge === createHash("sha256").update(code_verifier).digest("base64url");
    if (!isValid) return undefined;
    const refreshToken = randomUUID();
    scopesByRefreshToken.set(refreshToken, request.scope);
    return {
      ...issueAccessToken(refreshToken),
      refresh_token: request.access_type === "offline" ? refreshToken : undefined,
    };
  }

  function issueAccessToken(refreshToken: string) {
    const scope = scopesByRefreshToken.get(refreshToken);
    if (!scope) return undefined;
    const accessToken = randomUUID();
    refreshTokensByAccessToken.set(accessToken, refreshToken);
    return { access_token: accessToken, token_type: "Bearer", expires_in: 3599, scope };
  }

  return Router()
    .post("/token", express.urlencoded(), ({ body }, response) => {
      if (body.client_secret !== CREDENTIALS.GOOGLE_CLIENT_SECRET)
        return response.status(401).json({ error: "invalid_client" });
      const tokens =
        body.grant_type === "authorization_code"
          ? exchangeCode(body)
          : issueAccessToken(body.refresh_token);
      response.status(tokens ? 200 : 400).json(tokens ?? { error: "invalid_grant" });
    })
    .post("/revoke", ({ query }, response) => {
      if (scopesByRefreshToken.delete(query.token)) response.json({});
      else response.status(400).json({ error: "invalid_token" });
    });
}

function createCalendarRouter(state) {
  const { events, scopesByRefreshToken, refreshTokensByAccessToken } = state;
  let version = 0;

  function requireScope(scopeName: string) {
    return (request, response, next) => {
      const scopes = scopesByRefreshToken.get(
        refreshTokensByAccessToken.get(request.get("Authorization")?.split(" ")[1]),
      );
      if (!scopes) return sendGoogleError(response, 401, "authError");
      if (!scopes.includes(`/auth/${scopeName}`))
        return sendGoogleError(response, 403, "insufficientPermissions");
      const sendScriptedReply = state.scriptedReplies.shift();
      return sendScriptedReply ? sendScriptedReply(response) : next();
    };
  }

  function storeEvent(id: string, fields: object) {
    events.set(id, { ...events.get(id), ...fields, version: ++version });
    return events.get(id);
  }

  return Router()
    .use(express.json())
    .post("/freeBusy", requireScope("calendar.freebusy"), ({ body }, response) => {
      const busy = [...events.values()]
        .filter((event) => event.status !== "cancelled")
        .map(({ start, end }) => ({ start: start.dateTime, end: end.dateTime }))
        .filter(({ start, end }) => start < body.timeMax && end > body.timeMin);
      response.json({ kind: "calendar#freeBusy", calendars: { [body.items[0].id]: { busy } } });
    })
    .use("/calendars/primary/events", requireScope("calendar.events.owned"))
    .post("/calendars/primary/events", ({ body }, response) => {
      if (!/^[a-v0-9]{5,1024}$/.test(body.id)) return sendGoogleError(response, 400, "invalid");
      if (events.has(body.id)) return sendGoogleError(response, 409, "duplicate");
      response.json(storeEvent(body.id, body));
    })
    .patch("/calendars/primary/events/:id", ({ params, body }, response) => {
      if (!events.has(params.id)) return sendGoogleError(response, 404, "notFound");
      response.json(storeEvent(params.id, body));
    })
    .delete("/calendars/primary/events/:id", ({ params }, response) => {
      if (!events.has(params.id)) return sendGoogleError(response, 404, "notFound");
      if (events.get(params.id).status === "cancelled")
        return sendGoogleError(response, 410, "deleted");
      storeEvent(params.id, { status: "cancelled" });
      response.status(204).end();
    })
    .get(
      "/calendars/primary/events",
      ({ query: { syncToken = "0", pageToken = "0" } }, response) => {
        if (!/^\d+$/.test(syncToken)) return sendGoogleError(response, 410, "fullSyncRequired");
        const changedEvents = [...events.values()]
          .filter((event) => event.version > Number(syncToken))
          .map((event) =>
            event.status === "cancelled" ? { id: event.id, status: event.status } : event,
          );
        const endIndex = Number(pageToken) + PAGE_SIZE;
        response.json({
          items: changedEvents.slice(Number(pageToken), endIndex),
          ...(endIndex < changedEvents.length
            ? { nextPageToken: String(endIndex) }
            : { nextSyncToken: String(version) }),
        });
      },
    );
}

/** Returns the real provider with every address on the mock. Each of `scriptedReplies` answers one Calendar API request. */
export async function startGoogleMock(timeoutMs?: number) {
  const state = {
    authorizations: new Map(),
    scopesByRefreshToken: new Map(),
    refreshTokensByAccessToken: new Map(),
    events: new Map(),
    scriptedReplies: [],
    requestUrls: [],
  };
  const app = express()
    .use((request, _response, next) => {
      state.requestUrls.push(request.url);
      next();
    })
    .use(createOAuthRouter(state))
    .use("/calendar/v3", createCalendarRouter(state));
  const origin = await startLoopbackServer(app);
  const endpoints = {
    oauth2AuthBaseUrl: `${origin}/auth`,
    oauth2TokenUrl: `${origin}/token`,
    oauth2RevokeUrl: `${origin}/revoke`,
  };
  return {
    ...state,
    provider: createGoogleCalendar(CREDENTIALS, { rootUrl: origin, endpoints, timeoutMs }),
    /** Returns the callback address. */
    grantConsent(authorizationUrl: string, overrides = {}) {
      const request = {
        ...Object.fromEntries(new URL(authorizationUrl).searchParams),
        ...overrides,
      };
      const code = randomUUID();
      state.authorizations.set(code, request);
      return new URL(
        `${request.redirect_uri}?${new URLSearchParams({ code, state: request.state })}`,
      );
    },
  };
}
