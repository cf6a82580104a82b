import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  invalid_state: 409,
  review_outdated: 409,
  account_linked: 409,
  integration_unavailable: 409,
  slot_taken: 409,
  payment_account_required: 409,
  bank_refused: 409,
  link_expired: 410,
  file_too_large: 413,
  request_too_large: 413,
  validation_failed: 422,
  not_enough_data: 422,
  rate_limited: 429,
  sync_too_soon: 429,
  internal_error: 500,
  database_unavailable: 503,
  bank_unavailable: 503,
  calendar_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** A zod check reports one of these by using it as its message. */
export const fieldErrorCodeSchema = z
  .enum([
    "required",
    "invalid",
    "too_long",
    "out_of_range",
    "invalid_email",
    "invalid_phone",
    "already_exists",
    "weak_password",
    "wrong_password",
    "in_past",
    "end_before_start",
    "overlapping",
    "slot_taken",
    "calendar_unavailable",
  ])
  .meta({ id: "FieldErrorCode" });

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: z.record(z.string(), fieldErrorCodeSchema).optional(),
  })
  .meta({ id: "Error" });

/** An expected refusal. `message` is technical; the app and the website translate `code`. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fieldErrors = fieldErrors;
  }
}

export function createValidationError(fieldErrors: FieldErrors): HttpError {
  return new HttpError(
    "validation_failed",
    `invalid fields: ${Object.keys(fieldErrors).join(", ")}`,
    fieldErrors,
  );
}

/** Returns the first row, or throws `not_found`. Filter the query by owner, so that a foreign id is 404. */
export function requireRow<Row>([row]: Row[], resourceName: string): Row {
  if (row === undefined) throw new HttpError("not_found", `${resourceName} not found`);
  return row;
}
