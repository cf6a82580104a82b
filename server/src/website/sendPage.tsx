import type { Response } from "express";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { getTranslator } from "../locales/translator.ts";
import { getCsrfToken } from "./csrf.ts";
import { PageContext } from "./PageContext.ts";
import { getPageLanguage } from "./pageLanguage.ts";

export function sendPage(response: Response, page: ReactNode): void {
  const language = getPageLanguage(response);
  const environment = {
    language,
    t: getTranslator(language),
    csrfToken: getCsrfToken(response),
    searchParams: new URLSearchParams(response.req.originalUrl.split("?")[1]),
  };
  response.send(
    `<!doctype html>${renderToStaticMarkup(<PageContext value={environment}>{page}</PageContext>)}`,
  );
}
