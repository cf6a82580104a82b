import { API_PREFIX } from "@/services/api";
import { ErrorResponse, type Handler } from "./handler";
import { createAccountHandlers, createAccountState } from "./resources/accounts";
import { createBankHandlers, createBankState } from "./resources/banks";
import { createBillingHandlers, createBillingState } from "./resources/billing";
import { createCalendarHandlers, createCalendarState } from "./resources/calendar";
import { createCategoryHandlers, createCategoryState } from "./resources/categories";
import { createClientHandlers, createClientState } from "./resources/clients";
import { createHomeHandlers, createHomeState } from "./resources/home";
import { createImportHandlers, createImportState } from "./resources/imports";
import { createLimitHandlers, createLimitState } from "./resources/limits";
import { createNoteHandlers, createNoteState } from "./resources/notes";
import { createNotificationHandlers, createNotificationState } from "./resources/notifications";
import { createLeadHandlers, createLeadState } from "./resources/leads";
import { createOverviewHandlers, createOverviewState } from "./resources/overview";
import { createPlanHandlers, createPlanState } from "./resources/plans";
import { createReviewHandlers, createReviewState } from "./resources/review";
import { createSessionHandlers, createSessionState } from "./resources/sessions";
import { createTaskHandlers, createTaskState } from "./resources/tasks";
import { createTrackedRecordHandlers, createTrackedRecordState } from "./resources/trackedRecords";
import { createTransactionHandlers, createTransactionState } from "./resources/transactions";

function createDefaultState() {
  return {
    ...createAccountState(),
    ...createBankState(),
    ...createBillingState(),
    ...createCalendarState(),
    ...createCategoryState(),
    ...createClientState(),
    ...createHomeState(),
    ...createImportState(),
    ...createLimitState(),
    ...createNoteState(),
    ...createNotificationState(),
    ...createLeadState(),
    ...createOverviewState(),
    ...createPlanState(),
    ...createReviewState(),
    ...createSessionState(),
    ...createTaskState(),
    ...createTrackedRecordState(),
    ...createTransactionState(),
  };
}

export type ApiState = ReturnType<typeof createDefaultState>;

const HANDLER_FACTORIES: ((state: ApiState) => Handler[])[] = [
  createAccountHandlers,
  createBankHandlers,
  createBillingHandlers,
  createCalendarHandlers,
  createCategoryHandlers,
  createClientHandlers,
  createHomeHandlers,
  createImportHandlers,
  createLimitHandlers,
  createNoteHandlers,
  createNotificationHandlers,
  createLeadHandlers,
  createOverviewHandlers,
  createPlanHandlers,
  createReviewHandlers,
  createSessionHandlers,
  createTaskHandlers,
  createTrackedRecordHandlers,
  createTransactionHandlers,
];

export interface RecordedRequest {
  /** Method and path template, as in "post /clients". */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
}

function matchPath(template: string, pathname: string): RegExpMatchArray | null {
  return pathname.match(`^${API_PREFIX}${template.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`);
}

async function readBody(request: Request): Promise<unknown> {
  return request.headers.get("Content-Type") === "application/json" ? request.json() : undefined;
}

/** The API as a `fetch` function over fixtures. It stores and returns records, and repeats no business rule. */
export class InMemoryApi {
  readonly state: ApiState;
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails as it does with no network. */
  isReachable = true;
  private readonly handlers: Handler[];

  constructor(initialState: Partial<ApiState> = {}) {
    this.state = { ...createDefaultState(), ...JSON.parse(JSON.stringify(initialState)) };
    this.handlers = HANDLER_FACTORIES.flatMap((createHandlers) => createHandlers(this.state));
  }

  overrideHandler(handler: Handler): void {
    this.handlers.unshift(handler);
  }

  findRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError("Network request failed");
    const { pathname, searchParams } = new URL(request.url);
    if (pathname === "/health") return Response.json({ status: "ok" });

    const handler = this.handlers.find(
      ({ method, path }) => method === request.method.toLowerCase() && matchPath(path, pathname),
    );
    if (!handler)
      return Response.json(
        { code: "not_found", message: `no handler for ${request.method} ${pathname}` },
        { status: 404 },
      );
    const recordedRequest = {
      route: `${handler.method} ${handler.path}`,
      params: { ...matchPath(handler.path, pathname)?.groups },
      query: Object.fromEntries(searchParams),
      body: await readBody(request),
      headers: request.headers,
    };
    this.requests.push(recordedRequest);
    try {
      const result = await handler.createResult(recordedRequest as never);
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error;
      return Response.json({ ...error, message: error.message }, { status: error.status });
    }
  };
}
