import type { Request, Response } from "express";
import type { ReactNode } from "react";
import type { z } from "zod";
import { HttpError, type FieldErrors } from "../http/errors.ts";
import { parseInput } from "../http/validation.ts";
import { sendPage } from "./sendPage.tsx";

export interface FormState {
  values: Record<string, unknown>;
  fieldErrors?: FieldErrors;
}

interface FormSubmission<Schema extends z.ZodType> {
  schema: Schema;
  /** Saves the values and sends the response. */
  onValid(values: z.output<Schema>): Promise<void>;
  renderPage(state: FormState): ReactNode | Promise<ReactNode>;
}

/** If the schema or `onValid` reports field errors, shows the form again with what was typed. */
export async function submitForm<Schema extends z.ZodType>(
  request: Request,
  response: Response,
  submission: FormSubmission<Schema>,
): Promise<void> {
  try {
    await submission.onValid(parseInput(submission.schema, request.body));
  } catch (error) {
    if (!(error instanceof HttpError && error.fieldErrors)) throw error;
    sendPage(
      response.status(error.status),
      await submission.renderPage({ values: request.body, fieldErrors: error.fieldErrors }),
    );
  }
}
