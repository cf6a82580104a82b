import { Router } from "express";
import type { Context } from "../../../context.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { finishConnectSession } from "../connectSessions.ts";
import { connectResultSchema } from "../schemas.ts";
import { ConnectResultPage } from "./ConnectResultPage.tsx";

export function createBankRouter(context: Context): Router {
  const { publicUrl } = context.config;
  const router = Router();

  router.get("/banks/callback/:token", async (request, response) => {
    const { searchParams } = new URL(request.originalUrl, publicUrl);
    const { result, appUrl } = await finishConnectSession(
      context,
      request.params.token,
      searchParams,
    );
    const url = new URL(appUrl ?? `${publicUrl}/banks/result`);
    url.searchParams.set("result", result);
    response.redirect(303, url.href);
  });

  router.get("/banks/result", (request, response) => {
    const result = connectResultSchema.catch("expired").parse(request.query.result);
    sendPage(response, <ConnectResultPage result={result} />);
  });

  return router;
}
