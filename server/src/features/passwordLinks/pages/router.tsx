import { Router } from "express";
import { z } from "zod";
import type { Context } from "../../../context.ts";
import { emailSchema, nameSchema } from "../../../http/fields.ts";
import { getPageLanguage } from "../../../website/pageLanguage.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { AccountReadyPage } from "../../users/pages/AccountReadyPage.tsx";
import { newPasswordSchema, timeZoneSchema } from "../../users/schemas.ts";
import { LINK_PURPOSES, type LinkPurpose } from "../purposes.ts";
import { redeemPasswordLink, requestPasswordLink, requirePasswordLink } from "../service.ts";
import { LinkSentPage, RequestLinkPage } from "./RequestLinkPage.tsx";
import { SetPasswordPage } from "./SetPasswordPage.tsx";

const passwordFormSchema = z.object({
  password: newPasswordSchema,
  timeZone: timeZoneSchema.optional(),
});

function createPurposeRouter(context: Context, purpose: LinkPurpose): Router {
  const router = Router();
  const requestFormSchema = z.object({
    email: emailSchema,
    name: purpose === "sign_up" ? nameSchema : nameSchema.default(""),
  });

  router.get("/", (_request, response) =>
    sendPage(response, <RequestLinkPage purpose={purpose} />),
  );

  router.post("/", (request, response) =>
    submitForm(request, response, {
      schema: requestFormSchema,
      renderPage: (state) => <RequestLinkPage purpose={purpose} state={state} />,
      async onValid(values) {
        await requestPasswordLink(
          context,
          { ...values, purpose, language: getPageLanguage(response) },
          request.ip ?? "",
        );
        sendPage(response, <LinkSentPage purpose={purpose} email={values.email} />);
      },
    }),
  );

  router.get("/:token", async (request, response) => {
    sendPage(
      response,
      <SetPasswordPage link={await requirePasswordLink(context, purpose, request.params.token)} />,
    );
  });

  router.post("/:token", async (request, response) => {
    const link = await requirePasswordLink(context, purpose, request.params.token);
    await submitForm(request, response, {
      schema: passwordFormSchema,
      renderPage: (state) => <SetPasswordPage link={link} state={state} />,
      async onValid(values) {
        await redeemPasswordLink(context, purpose, request.params.token, values);
        sendPage(response, <AccountReadyPage email={link.email} />);
      },
    });
  });

  return router;
}

export function createPasswordLinkRouter(context: Context): Router {
  return Router()
    .use(LINK_PURPOSES.sign_up.path, createPurposeRouter(context, "sign_up"))
    .use(LINK_PURPOSES.password_reset.path, createPurposeRouter(context, "password_reset"));
}
