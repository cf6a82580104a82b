import type { Request } from "express";
import type { z } from "zod";
import type { Context } from "../../../context.ts";
import { createValidationError } from "../../../http/errors.ts";
import { dateSchema } from "../../../http/fields.ts";
import { consumeRateLimit, type RateLimit } from "../../../http/rateLimit.ts";
import { getLocalDate, HOUR_MS } from "../../../utils/dates.ts";
import type { Practice } from "../../practice/service.ts";
import { slotChoiceSchema } from "../schemas.ts";
import { listBookingDays } from "../service.ts";
import type { BookingDay } from "../slots.ts";

/** Each view spends the operator's quota at the calendar provider. */
const VIEWS_PER_IP_ADDRESS: RateLimit = { name: "booking_view", maxCount: 300, windowMs: HOUR_MS };

export const slotFormSchema = slotChoiceSchema.extend({ date: dateSchema.optional() });

/** A time stays checked, out of view, after the visitor opens another day. That is not a choice. */
export function requireVisibleStart(
  { start, date }: z.infer<typeof slotFormSchema>,
  { timeZone }: Practice,
): Date {
  if (date && date !== getLocalDate(start, timeZone))
    throw createValidationError({ start: "required" });
  return start;
}

export async function listPublicBookingDays(
  context: Context,
  request: Request,
  practice: Practice,
): Promise<BookingDay[] | null> {
  await consumeRateLimit(context, VIEWS_PER_IP_ADDRESS, request.ip ?? "");
  return listBookingDays(context, practice);
}
