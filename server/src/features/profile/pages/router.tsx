import { pipeline } from "node:stream/promises";
import { Router } from "express";
import { z } from "zod";
import type { Context } from "../../../context.ts";
import { nameSchema } from "../../../http/fields.ts";
import { consumeRateLimit, type RateLimit } from "../../../http/rateLimit.ts";
import { LANGUAGES } from "../../../locales/languages.ts";
import { HOUR_MS, MINUTE_MS } from "../../../utils/dates.ts";
import { requirePageUser } from "../../../website/pageSession.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { verifyCredentials } from "../../sessions/service.ts";
import { changePassword, revokeSignIns } from "../../users/credentials.ts";
import { newPasswordSchema, passwordInputSchema, timeZoneSchema } from "../../users/schemas.ts";
import { generateDataExport } from "../dataExport.ts";
import { deleteUser, updateProfile } from "../service.ts";
import { AccountPage } from "./AccountPage.tsx";
import { DeletedPage, DeletionPage } from "./DeletionPage.tsx";

const EXPORTS_PER_USER: RateLimit = { name: "data_export", maxCount: 5, windowMs: HOUR_MS };
/** A download holds a database connection, so a stalled one must end. */
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

const profileFormSchema = z.object({
  name: nameSchema,
  language: z.enum(LANGUAGES),
  timeZone: timeZoneSchema.optional(),
});
const deletionFormSchema = z.object({ password: passwordInputSchema });
const passwordFormSchema = z.object({
  password: passwordInputSchema,
  newPassword: newPasswordSchema,
});

export function createProfileRouter(context: Context): Router {
  const router = Router();

  router.get(["/account", "/account/password"], async (request, response) => {
    sendPage(response, <AccountPage user={await requirePageUser(context, request)} />);
  });

  router.post("/account", async (request, response) => {
    const user = await requirePageUser(context, request);
    await submitForm(request, response, {
      schema: profileFormSchema,
      renderPage: (state) => <AccountPage user={user} profileState={state} />,
      async onValid(changes) {
        await updateProfile(context.db, user.id, changes);
        response.redirect(303, `/account?saved=profile&language=${changes.language}`);
      },
    });
  });

  router.post("/account/password", async (request, response) => {
    const user = await requirePageUser(context, request);
    await submitForm(request, response, {
      schema: passwordFormSchema,
      renderPage: (state) => <AccountPage user={user} passwordState={state} />,
      async onValid({ password, newPassword }) {
        await verifyCredentials(context, { email: user.email, password }, request.ip ?? "");
        await changePassword(context.db, user.id, newPassword, user.sessionId);
        response.redirect(303, "/account?saved=password#");
      },
    });
  });

  router.post("/account/sign-out-everywhere", async (request, response) => {
    await revokeSignIns(context.db, (await requirePageUser(context, request)).id);
    response.redirect(303, "/sign-in");
  });

  router.get("/account/data", async (request, response) => {
    const user = await requirePageUser(context, request);
    await consumeRateLimit(context, EXPORTS_PER_USER, user.id);
    response.attachment("prumo.json");
    await context.db.transaction(
      (db) =>
        pipeline(generateDataExport(db, user), response, {
          signal: AbortSignal.timeout(EXPORT_TIMEOUT_MS),
        }),
      {
        isolationLevel: "repeatable read",
      },
    );
  });

  router.get("/account/deletion", async (request, response) => {
    sendPage(response, <DeletionPage user={await requirePageUser(context, request)} />);
  });

  router.post("/account/deletion", async (request, response) => {
    const user = await requirePageUser(context, request);
    await submitForm(request, response, {
      schema: deletionFormSchema,
      renderPage: (state) => <DeletionPage user={user} state={state} />,
      async onValid({ password }) {
        await verifyCredentials(context, { email: user.email, password }, request.ip ?? "");
        await deleteUser(context, user);
        sendPage(response, <DeletedPage />);
      },
    });
  });

  return router;
}
