import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Config } from "../config.ts";

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

/** The content security policy allows no script and no inline style. */
export function createSecurityHeaders({ isHttps }: Config): RequestHandler[] {
  const directives = {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", "data:"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  };
  return [
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives },
      strictTransportSecurity: isHttps,
    }),
    disableCaching,
  ];
}
