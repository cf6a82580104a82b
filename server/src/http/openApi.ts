import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { API_PREFIX } from "./apiRouter.ts";
import { errorSchema } from "./errors.ts";
import { getParameterSchemas, type Route } from "./route.ts";

const binarySchema = z.string().meta({ format: "binary" });

function describeRequest({ path, query, body, isUpload }: Route): RouteConfig["request"] {
  const request = { params: z.object(getParameterSchemas(path)), query };
  if (!body) return request;
  const mediaType = isUpload ? "multipart/form-data" : "application/json";
  const schema = isUpload ? body.and(z.object({ file: binarySchema })) : body;
  return { ...request, body: { required: true, content: { [mediaType]: { schema } } } };
}

function describeSuccess({ response, download, status }: Route): RouteConfig["responses"] {
  if (response)
    return {
      [status ?? 200]: {
        description: "Success",
        content: { "application/json": { schema: response } },
      },
    };
  if (download)
    return { 200: { description: "File", content: { [download]: { schema: binarySchema } } } };
  return { 204: { description: "Success" } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    "x-role": route.role,
    security: route.role === "public" ? [] : [{ bearerToken: [] }],
    request: describeRequest(route),
    responses: {
      ...describeSuccess(route),
      default: { description: "Error", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "bearerToken",
      component: { type: "http", scheme: "bearer" },
    },
    ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Prumo API", version: "1" },
    servers: [{ url: API_PREFIX }],
  });
}
