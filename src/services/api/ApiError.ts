import type { Schema } from "./types";

export type ApiErrorCode = Schema<"Error">["code"] | "unreachable" | "timeout";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fieldErrors: Record<string, Schema<"FieldErrorCode">> = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "internal_error";
}
