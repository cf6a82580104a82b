import type { RequestHandler, Response } from "express";
import type { Config } from "../config.ts";
import { getAcceptedLanguage } from "../http/language.ts";
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "../locales/languages.ts";
import { getCookie, getCookieOptions } from "./cookies.ts";

function parseLanguage(value: unknown): Language | undefined {
  return LANGUAGES.find((language) => language === value);
}

export function getPageLanguage(response: Response): Language {
  return response.locals.language;
}

/** `?language=` sets a cookie, which takes precedence over the browser's preference. */
export function createLanguageSelector(config: Config): RequestHandler {
  return (request, response, next) => {
    const chosenLanguage = parseLanguage(request.query.language);
    if (chosenLanguage) response.cookie("language", chosenLanguage, getCookieOptions(config));
    response.locals.language =
      chosenLanguage ??
      parseLanguage(getCookie(request, "language")) ??
      getAcceptedLanguage(request) ??
      DEFAULT_LANGUAGE;
    next();
  };
}
