import { Router } from "express";
import type { ReactNode } from "react";
import type { Context } from "../../../context.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { APP_URL } from "../../../website/links.ts";
import { usePage } from "../../../website/PageContext.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { CALLBACK_PATH, finishAuthorization } from "../linking.ts";
import { linkResultSchema, type LinkResult } from "../schemas.ts";

function LinkResultPage({ result }: { result: LinkResult }): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t(`calendarSync.${result}.title`)}
      description={t(`calendarSync.${result}.description`)}
    />
  );
}

export function createCalendarSyncRouter(context: Context): Router {
  return Router()
    .get(CALLBACK_PATH, async (request, response) => {
      const { searchParams } = new URL(request.originalUrl, context.config.publicUrl);
      const { result, returnsToApp } = await finishAuthorization(
        context,
        searchParams.get("state") ?? "",
        searchParams.get("code"),
      );
      response.redirect(303, returnsToApp ? APP_URL : `/calendar/result?result=${result}`);
    })
    .get("/calendar/result", ({ query }, response) => {
      sendPage(
        response,
        <LinkResultPage result={linkResultSchema.catch("expired").parse(query.result)} />,
      );
    });
}
