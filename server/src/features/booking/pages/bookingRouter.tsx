import { Router, type Request } from "express";
import type { ReactNode } from "react";
import type { Context } from "../../../context.ts";
import { createTextSchema } from "../../../http/fields.ts";
import { deriveUuid, generateToken } from "../../../utils/crypto.ts";
import { getPageLanguage } from "../../../website/pageLanguage.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm, type FormState } from "../../../website/submitForm.ts";
import { getMeetingPath } from "../../meetings/links.ts";
import { contactFormSchema, getLinkSource, rejectSpam } from "../../practice/contactForm.ts";
import { requirePracticeBySlug, type Practice } from "../../practice/service.ts";
import { bookSlot } from "../service.ts";
import { BookingPage } from "./BookingPage.tsx";
import { listPublicBookingDays, requireVisibleStart, slotFormSchema } from "./slotForm.ts";

const bookingFormSchema = contactFormSchema.extend({
  ...slotFormSchema.shape,
  idempotencyKey: createTextSchema(100).default(generateToken),
});

export function createBookingRouter(context: Context): Router {
  const router = Router();

  async function renderBookingPage(
    request: Request,
    practice: Practice,
    state?: FormState,
  ): Promise<ReactNode> {
    const days = await listPublicBookingDays(context, request, practice);
    return (
      <BookingPage practice={practice} days={days} state={state} idempotencyKey={generateToken()} />
    );
  }

  router.get("/book/:slug", async (request, response) => {
    const practice = await requirePracticeBySlug(context.db, request.params.slug);
    sendPage(response, await renderBookingPage(request, practice));
  });

  router.post("/book/:slug", async (request, response) => {
    const practice = await requirePracticeBySlug(context.db, request.params.slug);
    await submitForm(request, response, {
      schema: bookingFormSchema,
      renderPage: (state) => renderBookingPage(request, practice, state),
      async onValid(values) {
        const start = requireVisibleStart(values, practice);
        await rejectSpam(context, request, practice.educatorId, values.email);
        const meeting = await bookSlot(context, practice, {
          id: deriveUuid(
            `${practice.slug} ${values.email} ${start.toISOString()} ${values.idempotencyKey}`,
          ),
          start,
          language: getPageLanguage(response),
          attendee: { ...values, source: getLinkSource(request) ?? "booking_page" },
        });
        response.redirect(303, getMeetingPath(context.config, meeting.id));
      },
    });
  });

  return router;
}
