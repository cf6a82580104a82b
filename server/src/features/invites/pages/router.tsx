import { Router } from "express";
import { z } from "zod";
import type { Context } from "../../../context.ts";
import { getPageLanguage } from "../../../website/pageLanguage.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm } from "../../../website/submitForm.ts";
import { AccountReadyPage } from "../../users/pages/AccountReadyPage.tsx";
import { newPasswordSchema } from "../../users/schemas.ts";
import { acceptInvite, requireInvitedClient } from "../service.ts";
import { InvitePage } from "./InvitePage.tsx";

const acceptanceSchema = z.object({ password: newPasswordSchema, consent: z.literal("on") });

export function createInviteRouter(context: Context): Router {
  const router = Router();

  router.get("/invites/:token", async (request, response) => {
    sendPage(
      response,
      <InvitePage client={await requireInvitedClient(context, request.params.token)} />,
    );
  });

  router.post("/invites/:token", async (request, response) => {
    const client = await requireInvitedClient(context, request.params.token);
    await submitForm(request, response, {
      schema: acceptanceSchema,
      renderPage: (state) => <InvitePage client={client} state={state} />,
      async onValid({ password }) {
        await acceptInvite(context, request.params.token, password, getPageLanguage(response));
        sendPage(response, <AccountReadyPage email={client.email} />);
      },
    });
  });

  return router;
}
