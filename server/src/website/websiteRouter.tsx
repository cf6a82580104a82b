import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import cookieParser from "cookie-parser";
import express, { Router, type ErrorRequestHandler } from "express";
import type { Context } from "../context.ts";
import { HttpError } from "../http/errors.ts";
import { translateError } from "../http/translateError.ts";
import { createAppLinkRouter } from "./appLinks.ts";
import { ErrorPage } from "./components/ErrorPage.tsx";
import { createCsrfProtection } from "./csrf.ts";
import { createLanguageSelector } from "./pageLanguage.ts";
import { sendPage } from "./sendPage.tsx";
import { createFormParser } from "./formBody.ts";

export type PageRouterFactory = (context: Context) => Router;

const PUBLIC_DIRECTORY = fileURLToPath(new URL("../../public", import.meta.url));
const FONT_WEIGHTS = ["400Regular", "500Medium"];

function createAssetRouter(): Router {
  const router = Router();
  router.use((_request, response, next) => {
    // E-mail clients load the logo from another origin.
    response.set({
      "Cache-Control": "public, max-age=3600",
      "Cross-Origin-Resource-Policy": "cross-origin",
    });
    next();
  });
  for (const weight of FONT_WEIGHTS) {
    const fontPath = createRequire(import.meta.url).resolve(
      `@expo-google-fonts/google-sans-flex/${weight}/GoogleSansFlex_${weight}.ttf`,
    );
    router.get(`/fonts/${weight}.ttf`, (_request, response) =>
      response.sendFile(fontPath, { dotfiles: "allow" }),
    );
  }
  return router.use(express.static(PUBLIC_DIRECTORY));
}

export function createWebsiteRouter(
  context: Context,
  pageRouterFactories: PageRouterFactory[],
): Router {
  const router = Router();
  router.use("/assets", createAssetRouter());
  router.use("/.well-known", createAppLinkRouter(context.config));
  router.use(
    cookieParser(),
    createLanguageSelector(context.config),
    createFormParser(),
    createCsrfProtection(context.config),
  );
  router.use(pageRouterFactories.map((createRouter) => createRouter(context)));
  router.use(() => {
    throw new HttpError("not_found", "page not found");
  });
  const sendErrorPage: ErrorRequestHandler = (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code } = translateError(error, context.logger);
    if (code === "unauthenticated") {
      return response.redirect(
        303,
        request.method === "GET" ? `/sign-in?next=${request.path}` : "/sign-in",
      );
    }
    sendPage(response.status(status), <ErrorPage code={code} />);
  };
  return router.use(sendErrorPage);
}
