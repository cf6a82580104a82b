import type { Router } from "express";
import type { DevContext } from "../devContext.ts";
import { sendConsolePage } from "./ConsolePage.tsx";

/** Serves the page that stands in for Google's consent screen. */
export function addGoogleConsentRoutes(router: Router, { calendar }: DevContext): void {
  router.get("/google", (request, response) => {
    sendConsolePage(
      response,
      "Fake Google Calendar",
      <form method="post" className="card">
        <p>
          Prumo asks to see when <strong>{String(request.query.loginHint)}</strong> is busy, and to
          create, change and delete events.
        </p>
        <button className="button" name="answer" value="allow">
          Allow
        </button>
        <button className="button tonal" name="answer" value="deny">
          Deny
        </button>
      </form>,
    );
  });
  router.post("/google", async (request, response) => {
    const callbackUrl = await calendar.answerConsent(
      request.originalUrl,
      request.body?.answer === "allow",
    );
    response.redirect(303, callbackUrl.href);
  });
}
