import type { CookieOptions, Request } from "express";
import type { Config } from "../config.ts";

export function getCookieOptions({ isHttps }: Config): CookieOptions {
  return { httpOnly: true, sameSite: "lax", secure: isHttps };
}

export function getCookie(request: Request, name: string): string | undefined {
  const value: unknown = request.cookies[name];
  return typeof value === "string" && value !== "" ? value : undefined;
}
