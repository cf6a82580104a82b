import type { CookieOptions, Request } from "express";
import type { Config } from "../config.ts";

export function getCookieOptions({ isHttps }: Config): CookieOptions {
  return { httpOnly: true, sameSite: "lax", secure: isHttps };
}

export function getCookie(request: Request, name: string): string | undefined {
  const value: unknown = request.cookies[name];
  return typeof value === "string" && value !== "" ? value : undefined;
}

/** The __Host- prefix stops a sibling subdomain from setting the cookie. It requires HTTPS. */
export function getHostCookieName({ isHttps }: Config, name: string): string {
  return isHttps ? `__Host-${name}` : name;
}
