import { auth, calendar } from "@googleapis/calendar";
import { z } from "zod";
import { parseEnvironment, type Environment } from "../../config.ts";
import { CalendarError, isCalendarError, type CalendarProvider } from "./CalendarProvider.ts";
import {
  deleteEventIfPresent,
  queryBusyTimes,
  readEventChanges,
  upsertEvent,
  type CalendarApi,
} from "./googleEvents.ts";
import { getOAuthErrorCode, translateGoogleError } from "./googleReplies.ts";

type OAuthClient = InstanceType<typeof auth.OAuth2>;
type AuthUrlOptions = NonNullable<Parameters<OAuthClient["generateAuthUrl"]>[0]>;

/** `calendar.events.owned` alone does not cover the free/busy query. */
const SCOPES = [
  "https://www.googleapis.com/auth/calendar.freebusy",
  "https://www.googleapis.com/auth/calendar.events.owned",
];
/** The SDK types this as an enum that it does not export. */
const CODE_CHALLENGE_METHOD = "S256" as AuthUrlOptions["code_challenge_method"];
/** A token refresh and a query together stay under the app's timeout of 15 s. */
const DEFAULT_TIMEOUT_MS = 6000;
/** One immediate retry after status 429 or 5xx. Longer backoff belongs to the job queue. */
const RETRY_CONFIG = {
  retry: 1,
  noResponseRetries: 0,
  httpMethodsToRetry: ["GET", "POST", "PATCH", "DELETE"],
};

const environmentSchema = z.object({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
});

/** The addresses default to Google's. */
interface TransportOptions {
  rootUrl?: string;
  endpoints?: Partial<OAuthClient["endpoints"]>;
  timeoutMs?: number;
}

/** Returns null when neither `GOOGLE_CLIENT_ID` nor `GOOGLE_CLIENT_SECRET` is set. */
export function createGoogleCalendar(
  environment: Environment,
  { rootUrl, endpoints, timeoutMs = DEFAULT_TIMEOUT_MS }: TransportOptions = {},
): CalendarProvider | null {
  if (!environment.GOOGLE_CLIENT_ID && !environment.GOOGLE_CLIENT_SECRET) return null;
  const variables = parseEnvironment(environmentSchema, environment);
  /** Each entry holds its access token in memory until that expires. */
  const apisByRefreshToken = new Map<string, CalendarApi>();

  function createOAuthClient(): OAuthClient {
    return new auth.OAuth2({
      clientId: variables.GOOGLE_CLIENT_ID,
      clientSecret: variables.GOOGLE_CLIENT_SECRET,
      endpoints,
      forceRefreshOnFailure: true,
      transporterOptions: { timeout: timeoutMs, retryConfig: RETRY_CONFIG },
    });
  }

  function createApi(refreshToken: string): CalendarApi {
    const client = createOAuthClient();
    client.setCredentials({ refresh_token: refreshToken });
    return calendar({ version: "v3", auth: client, rootUrl });
  }

  async function callApi<Result>(
    refreshToken: string,
    operation: (api: CalendarApi) => Promise<Result>,
  ): Promise<Result> {
    const api = apisByRefreshToken.get(refreshToken) ?? createApi(refreshToken);
    apisByRefreshToken.set(refreshToken, api);
    try {
      return await operation(api);
    } catch (sdkError) {
      const error = translateGoogleError(sdkError);
      if (isCalendarError(error, "grant_invalid")) apisByRefreshToken.delete(refreshToken);
      throw error;
    }
  }

  return {
    createAuthorizationUrl: ({ redirectUrl, state, codeChallenge, loginHint }) =>
      createOAuthClient().generateAuthUrl({
        redirect_uri: redirectUrl,
        scope: SCOPES,
        access_type: "offline",
        prompt: "consent",
        state,
        code_challenge: codeChallenge,
        code_challenge_method: CODE_CHALLENGE_METHOD,
        login_hint: loginHint,
      }),
    async exchangeCode({ redirectUrl, code, codeVerifier }) {
      const { tokens } = await createOAuthClient()
        .getToken({ code, codeVerifier, redirect_uri: redirectUrl })
        .catch((error: unknown) => {
          throw translateGoogleError(error);
        });
      if (!tokens.refresh_token)
        throw new CalendarError("unavailable", "Google's reply has no refresh_token");
      const missingScope = SCOPES.find((scope) => !tokens.scope?.split(" ").includes(scope));
      if (missingScope)
        throw new CalendarError("scope_missing", `scope ${missingScope} was not granted`);
      return tokens.refresh_token;
    },
    listBusyTimes: (refreshToken, interval) =>
      callApi(refreshToken, (api) => queryBusyTimes(api, interval)),
    saveEvent: (refreshToken, event) => callApi(refreshToken, (api) => upsertEvent(api, event)),
    deleteEvent: (refreshToken, eventId) =>
      callApi(refreshToken, (api) => deleteEventIfPresent(api, eventId)),
    listEventChanges: (refreshToken, syncToken) =>
      callApi(refreshToken, (api) => readEventChanges(api, syncToken)),
    async revokeToken(refreshToken) {
      apisByRefreshToken.delete(refreshToken);
      try {
        await createOAuthClient().revokeToken(refreshToken);
      } catch (error) {
        if (getOAuthErrorCode(error) !== "invalid_token") throw translateGoogleError(error);
      }
    },
  };
}
