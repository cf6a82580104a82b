import type { z } from "zod";
import {
  createValidationError,
  fieldErrorCodeSchema,
  type FieldErrorCode,
  type FieldErrors,
} from "./errors.ts";

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.code !== "custom" && (issue.input === undefined || issue.input === ""))
    return "required";
  const explicitCode = fieldErrorCodeSchema.safeParse(issue.message).data;
  if (explicitCode) return explicitCode;
  if (issue.code === "too_big" && issue.origin === "string") return "too_long";
  return issue.code === "too_big" || issue.code === "too_small" ? "out_of_range" : "invalid";
}

/** Throws `validation_failed` with the first error of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input ?? {}, { reportInput: true });
  if (result.success) return result.data;
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues)
    fieldErrors[issue.path.join(".")] ??= getFieldErrorCode(issue);
  throw createValidationError(fieldErrors);
}
