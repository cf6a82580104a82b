import express, { type Express } from "express";
import type { Context } from "./context.ts";
import { apiRoutes, pageRouterFactories } from "./features/index.ts";
import { API_PREFIX, createApiRouter } from "./http/apiRouter.ts";
import { createHealthHandler } from "./http/health.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { createSecurityHeaders } from "./http/securityHeaders.ts";
import { createWebsiteRouter } from "./website/websiteRouter.tsx";

export function createApp(context: Context): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);
  app.use(createSecurityHeaders(context.config));
  app.get("/health", createHealthHandler(context));
  app.use(createRequestLogger(context.logger));
  app.use(API_PREFIX, createApiRouter(context, apiRoutes));
  app.use(createWebsiteRouter(context, pageRouterFactories));
  return app;
}
