import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and never the URL, which can contain a token or a search term. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        "request completed",
      );
    });
    next();
  };
}
