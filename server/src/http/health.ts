import type { RequestHandler } from "express";
import type { Context } from "../context.ts";

export function createHealthHandler({ pool, logger }: Context): RequestHandler {
  return async (_request, response) => {
    try {
      await pool.query("select 1");
      response.json({ status: "ok" });
    } catch (error) {
      logger.error({ error }, "health check failed");
      response.status(503).json({ status: "database_unavailable" });
    }
  };
}
