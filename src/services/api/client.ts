import createClient, { type Client } from "openapi-fetch";
import type { Services } from "../Services";
import { ApiError } from "./ApiError";
import type { paths } from "./schema";
import type { Schema } from "./types";

export const API_PREFIX = "/api/v1";
const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions extends Pick<Services, "apiUrl" | "fetch"> {
  getToken(): string | undefined;
  getLanguage(): string;
  /** Called when the server refuses the current token. */
  onUnauthorized(): void;
}

async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  return new Response((await response.text()) || null, { status, headers });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

/** Throws an `ApiError` with `timeout` or `unreachable` unless a whole response arrives. */
export async function fetchWithTimeout(
  fetch: Services["fetch"],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // expo/fetch resolves at the headers. On Android, reading a body that breaks off never settles.
    return await Promise.race([
      fetch(request, { signal: controller.signal }).then(bufferResponse),
      rejectOnAbort(controller.signal),
    ]);
  } catch {
    throw controller.signal.aborted
      ? new ApiError("timeout", `no response within ${timeoutMs} ms`)
      : new ApiError("unreachable", "network request failed");
  } finally {
    clearTimeout(timer);
  }
}

function getTimeoutMs(request: Request): number {
  const isUpload = request.method === "POST" && request.url.endsWith("/imports");
  return isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

async function readError(response: Response): Promise<ApiError> {
  const body: Schema<"Error"> | null = await response.json().catch(() => null);
  if (body?.code) return new ApiError(body.code, body.message, body.fieldErrors);
  // A proxy or captive portal answered in place of the server.
  return new ApiError(
    response.status === 413 ? "file_too_large" : "unreachable",
    `status ${response.status} without an error code`,
  );
}

/** Every call of the returned client rejects with an `ApiError` unless it succeeds. */
export function createApiClient({
  apiUrl,
  fetch,
  getToken,
  getLanguage,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token && !request.headers.has("Authorization"))
      request.headers.set("Authorization", `Bearer ${token}`);
    request.headers.set("Accept-Language", getLanguage());
    const response = await fetchWithTimeout(fetch, request, getTimeoutMs(request));
    if (response.ok) return response;
    const error = await readError(response);
    // A late answer to an earlier user's request must not sign out the current one.
    const hasCurrentToken = request.headers.get("Authorization") === `Bearer ${getToken()}`;
    if (error.code === "unauthenticated" && hasCurrentToken) onUnauthorized();
    throw error;
  }
  return createClient<paths>({ baseUrl: apiUrl + API_PREFIX, fetch: sendRequest });
}

/** Returns the response body of an `ApiClient` call. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
