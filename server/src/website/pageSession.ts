import type { Request } from "express";
import type { Config } from "../config.ts";
import type { Context } from "../context.ts";
import { requireSessionUser, type SessionUser } from "../http/access.ts";
import { getCookie, getHostCookieName } from "./cookies.ts";

export function getSessionCookieName(config: Config): string {
  return getHostCookieName(config, "session");
}

/** Throws `unauthenticated`, which the website answers with a redirect to its sign-in page. */
export function requirePageUser(context: Context, request: Request): Promise<SessionUser> {
  return requireSessionUser(context, getCookie(request, getSessionCookieName(context.config)));
}
