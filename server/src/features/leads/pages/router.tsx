import { Router } from "express";
import type { Context } from "../../../context.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { contactFormSchema, getLinkSource, rejectSpam } from "../../practice/contactForm.ts";
import { requirePracticeBySlug } from "../../practice/service.ts";
import { captureLead } from "../capture.ts";
import { CapturePage, CaptureSentPage } from "./CapturePage.tsx";

export function createCaptureRouter(context: Context): Router {
  const { db } = context;
  const router = Router();

  router.get("/contact/:slug", async ({ params }, response) => {
    sendPage(response, <CapturePage practice={await requirePracticeBySlug(db, params.slug)} />);
  });

  router.post("/contact/:slug", async (request, response) => {
    const practice = await requirePracticeBySlug(db, request.params.slug);
    await submitForm(request, response, {
      schema: contactFormSchema,
      renderPage: (state) => <CapturePage practice={practice} state={state} />,
      async onValid(contact) {
        await rejectSpam(context, request, practice.educatorId, contact.email);
        await captureLead(context, practice.educatorId, {
          ...contact,
          source: getLinkSource(request) ?? "capture_page",
        });
        response.redirect(303, `/contact/${practice.slug}/sent`);
      },
    });
  });

  router.get("/contact/:slug/sent", async ({ params }, response) => {
    sendPage(response, <CaptureSentPage practice={await requirePracticeBySlug(db, params.slug)} />);
  });

  return router;
}
