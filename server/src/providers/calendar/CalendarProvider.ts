import { createHash } from "node:crypto";
import type { Interval } from "../../utils/intervals.ts";

/**
 * `grant_invalid`: the code or refresh token is expired or revoked.
 * `scope_missing`: the user withheld a permission.
 * `unavailable`: any other failure; a later attempt may succeed.
 */
export type CalendarErrorCode = "grant_invalid" | "scope_missing" | "unavailable";

export class CalendarError extends Error {
  readonly code: CalendarErrorCode;

  constructor(code: CalendarErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isCalendarError(error: unknown, code: CalendarErrorCode): boolean {
  return error instanceof CalendarError && error.code === code;
}

/** PKCE's S256 method. */
export function deriveCodeChallenge(codeVerifier: string): string {
  return createHash("sha256").update(codeVerifier).digest("base64url");
}

export interface AuthorizationRequest {
  /** Receives `state`, and either `code` or `error`. */
  redirectUrl: string;
  state: string;
  codeChallenge: string;
  /** The account that the consent page suggests. */
  loginHint: string;
}

export interface CodeExchange {
  redirectUrl: string;
  code: string;
  codeVerifier: string;
}

export interface CalendarEvent extends Interval {
  /** 5 to 1024 characters of a-v and 0-9. */
  id: string;
  title: string;
  location: string;
}

export interface EventChange {
  eventId: string;
  /** Null for a deleted event. */
  interval: Interval | null;
}

export interface EventChanges {
  changes: EventChange[];
  syncToken: string;
}

/** The educator's primary calendar. Every failure is a `CalendarError`. */
export interface CalendarProvider {
  createAuthorizationUrl(request: AuthorizationRequest): string;
  /** Returns the refresh token. */
  exchangeCode(exchange: CodeExchange): Promise<string>;
  /** Includes the events saved by `saveEvent`. */
  listBusyTimes(refreshToken: string, interval: Interval): Promise<Interval[]>;
  /** Creates the event. If its id exists, moves that event and restores it if it was deleted. */
  saveEvent(refreshToken: string, event: CalendarEvent): Promise<void>;
  /** Succeeds for a deleted or unknown event. */
  deleteEvent(refreshToken: string, eventId: string): Promise<void>;
  /** Lists at least the timed events that changed since `syncToken`, and all of them without one. */
  listEventChanges(refreshToken: string, syncToken: string | null): Promise<EventChanges>;
  /** Succeeds for a token that is already invalid. */
  revokeToken(refreshToken: string): Promise<void>;
}
