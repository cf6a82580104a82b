import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import {
  CalendarError,
  deriveCodeChallenge,
  type AuthorizationRequest,
  type CalendarEvent,
  type CalendarProvider,
  type CodeExchange,
  type EventChanges,
} from "../../src/providers/calendar/CalendarProvider.ts";
import { hasOverlap, type Interval } from "../../src/utils/intervals.ts";
import { FakeStore } from "./FakeStore.ts";

interface FakeAccount {
  /** The only valid token; null once access is revoked. */
  refreshToken: string | null;
  isOffline: boolean;
}

interface StoredEvent extends Omit<CalendarEvent, "start" | "end"> {
  start: string;
  end: string;
}

/** Null marks a deleted event. */
type EventsById = Record<string, StoredEvent | null>;

function parseInterval({ start, end }: StoredEvent): Interval {
  return { start: new Date(start), end: new Date(end) };
}

/** One calendar per e-mail address, behind a consent page at /dev/google. */
export class FakeCalendar implements CalendarProvider {
  private readonly publicUrl: string;
  private readonly requestsByCode: FakeStore<AuthorizationRequest>;
  private readonly accounts: FakeStore<FakeAccount>;
  private readonly calendars: FakeStore<EventsById>;

  constructor({ config, pool }: Pick<Context, "config" | "pool">) {
    this.publicUrl = config.publicUrl;
    this.requestsByCode = new FakeStore(pool, "calendar_codes");
    this.accounts = new FakeStore(pool, "calendar_accounts");
    this.calendars = new FakeStore(pool, "calendar_events");
  }

  createAuthorizationUrl(request: AuthorizationRequest): string {
    return `${this.publicUrl}/dev/google?${new URLSearchParams({ ...request })}`;
  }

  async exchangeCode({ code, codeVerifier }: CodeExchange): Promise<string> {
    const request = await this.requestsByCode.findValue(code);
    await this.requestsByCode.deleteValue(code);
    if (request?.codeChallenge !== deriveCodeChallenge(codeVerifier))
      throw new CalendarError("grant_invalid", "code or codeVerifier is invalid");
    const email = request.loginHint;
    const refreshToken = `${email} ${randomUUID()}`;
    await this.accounts.saveValue(email, { refreshToken, isOffline: false });
    if (!(await this.calendars.findValue(email))) await this.calendars.saveValue(email, {});
    return refreshToken;
  }

  async listBusyTimes(refreshToken: string, interval: Interval): Promise<Interval[]> {
    const events = await this.listEvents(await this.authenticateToken(refreshToken));
    return events
      .filter((event) => hasOverlap(event, interval))
      .map(({ start, end }) => ({ start, end }));
  }

  async saveEvent(refreshToken: string, event: CalendarEvent): Promise<void> {
    await this.putEvent(await this.authenticateToken(refreshToken), event);
  }

  async deleteEvent(refreshToken: string, eventId: string): Promise<void> {
    await this.removeEvent(await this.authenticateToken(refreshToken), eventId);
  }

  async listEventChanges(refreshToken: string): Promise<EventChanges> {
    const events = await this.calendars.findValue(await this.authenticateToken(refreshToken));
    const changes = Object.entries(events ?? {}).map(([eventId, event]) => ({
      eventId,
      interval: event && parseInterval(event),
    }));
    return { changes, syncToken: randomUUID() };
  }

  async revokeToken(refreshToken: string): Promise<void> {
    const email = await this.findTokenOwner(refreshToken);
    if (email) await this.revokeAccess(email);
  }

  // The remaining public methods are what the calendar's owner does at the provider.

  /** Returns the callback address to which the consent page redirects. */
  async answerConsent(authorizationUrl: string, isGranted: boolean): Promise<URL> {
    const {
      redirectUrl = "",
      state = "",
      codeChallenge = "",
      loginHint = "",
    } = Object.fromEntries(new URL(authorizationUrl, this.publicUrl).searchParams);
    const code = randomUUID();
    if (isGranted)
      await this.requestsByCode.saveValue(code, { redirectUrl, state, codeChallenge, loginHint });
    return new URL(
      `${redirectUrl}?${new URLSearchParams(isGranted ? { state, code } : { state, error: "access_denied" })}`,
    );
  }

  async listEvents(email: string): Promise<CalendarEvent[]> {
    return Object.values((await this.calendars.findValue(email)) ?? {})
      .flatMap((event) => (event ? { ...event, ...parseInterval(event) } : []))
      .sort((a, b) => a.start.getTime() - b.start.getTime());
  }

  putEvent(email: string, event: CalendarEvent): Promise<void> {
    return this.calendars.updateValue(email, {
      [event.id]: { ...event, start: event.start.toISOString(), end: event.end.toISOString() },
    });
  }

  addBusyTime(email: string, interval: Interval, title = "Busy"): Promise<void> {
    return this.putEvent(email, { ...interval, id: randomUUID(), title, location: "" });
  }

  removeEvent(email: string, eventId: string): Promise<void> {
    return this.calendars.updateValue(email, { [eventId]: null });
  }

  revokeAccess(email: string): Promise<void> {
    return this.accounts.updateValue(email, { refreshToken: null });
  }

  async hasAccess(email: string): Promise<boolean> {
    return Boolean((await this.accounts.findValue(email))?.refreshToken);
  }

  setOffline(email: string, isOffline: boolean): Promise<void> {
    return this.accounts.updateValue(email, { isOffline });
  }

  private async findTokenOwner(refreshToken: string): Promise<string | undefined> {
    const [email = ""] = refreshToken.split(" ");
    const account = await this.accounts.findValue(email);
    if (account?.isOffline) throw new CalendarError("unavailable", "fake calendar is offline");
    return account?.refreshToken === refreshToken ? email : undefined;
  }

  /** Returns the owner's e-mail address. */
  private async authenticateToken(refreshToken: string): Promise<string> {
    const email = await this.findTokenOwner(refreshToken);
    if (!email) throw new CalendarError("grant_invalid", "refreshToken is unknown or revoked");
    return email;
  }
}
