import type { RequestHandler, Response } from "express";
import type { Config } from "../config.ts";
import { HttpError } from "../http/errors.ts";
import { generateToken } from "../utils/crypto.ts";
import { getCookie, getCookieOptions, getHostCookieName } from "./cookies.ts";

export const CSRF_FIELD_NAME = "csrfToken";

export function getCsrfToken(response: Response): string {
  return response.locals.csrfToken;
}

/** Double-submit cookie: a form must repeat the cookie's value, which another site cannot read. */
export function createCsrfProtection(config: Config): RequestHandler {
  const cookieName = getHostCookieName(config, "csrf");
  return (request, response, next) => {
    const receivedToken = getCookie(request, cookieName);
    response.locals.csrfToken = receivedToken ?? generateToken();
    if (!receivedToken)
      response.cookie(cookieName, getCsrfToken(response), getCookieOptions(config));
    if (request.method === "POST" && request.body?.[CSRF_FIELD_NAME] !== getCsrfToken(response)) {
      throw new HttpError("forbidden", `${CSRF_FIELD_NAME} does not match the cookie`);
    }
    next();
  };
}
