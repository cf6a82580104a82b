import { Router, type Request } from "express";
import type { Context } from "../../../context.ts";
import { HOUR_MS } from "../../../utils/dates.ts";
import { getCookieOptions } from "../../../website/cookies.ts";
import { getSessionCookieName, requirePageUser } from "../../../website/pageSession.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { credentialsSchema } from "../schemas.ts";
import { createSession, deleteSession, verifyCredentials } from "../service.ts";
import { SignInPage } from "./SignInPage.tsx";

const WEBSITE_SESSION_DURATION_MS = HOUR_MS;

/** Accepts only a plain path, so that `next` cannot redirect to another site. */
function getNextPath({ query: { next } }: Request): string {
  return typeof next === "string" && /^(\/[\w-]+)+$/.test(next) ? next : "/account";
}

export function createSessionRouter(context: Context): Router {
  const router = Router();
  const cookieName = getSessionCookieName(context.config);
  const cookieOptions = getCookieOptions(context.config);

  router.get("/sign-in", (_request, response) => sendPage(response, <SignInPage />));

  router.post("/sign-in", (request, response) =>
    submitForm(request, response, {
      schema: credentialsSchema,
      renderPage: (state) => <SignInPage state={state} />,
      async onValid(credentials) {
        const user = await verifyCredentials(context, credentials, request.ip ?? "");
        const { token } = await createSession(context, user.id, WEBSITE_SESSION_DURATION_MS);
        response.cookie(cookieName, token, cookieOptions).redirect(303, getNextPath(request));
      },
    }),
  );

  router.post("/sign-out", async (request, response) => {
    await deleteSession(context.db, (await requirePageUser(context, request)).sessionId);
    response.clearCookie(cookieName, cookieOptions).redirect(303, "/");
  });

  return router;
}
