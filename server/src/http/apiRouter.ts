import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import contentDisposition from "content-disposition";
import express, {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from "express";
import multer from "multer";
import { z } from "zod";
import type { Context } from "../context.ts";
import { queryClient, type ClientRecord } from "../db/clientRecords.ts";
import { combineQueries } from "../db/Query.ts";
import { DEFAULT_LANGUAGE } from "../locales/languages.ts";
import { deriveUuid } from "../utils/crypto.ts";
import { authorizeClient, getBearerToken, querySessionUser, type SessionUser } from "./access.ts";
import { HttpError } from "./errors.ts";
import { getAcceptedLanguage } from "./language.ts";
import { translateMultipartErrors } from "./multipart.ts";
import { getParameterSchemas, type DownloadedFile, type Route } from "./route.ts";
import { translateError } from "./translateError.ts";
import { parseInput } from "./validation.ts";

export const API_PREFIX = "/api/v1";
const MAX_FILE_BYTES = 10 * 1024 * 1024;

const readJsonBody = promisify(express.json());
const readMultipartBody = promisify(
  translateMultipartErrors(
    multer({
      defParamCharset: "utf8",
      limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
    }).single("file"),
  ),
);

/** Loads the user and, with `clientId`, the client, in one round trip. */
async function authorizeRequest(
  context: Context,
  route: Route,
  request: Request,
  clientId: string | undefined,
): Promise<{ user: SessionUser | null; client: ClientRecord | null }> {
  if (route.role === "public") return { user: null, client: null };
  const userQuery = querySessionUser(context, getBearerToken(request));
  const [user, client] = clientId
    ? await combineQueries(userQuery, queryClient(clientId)).run(context.db)
    : [await userQuery.run(context.db)];
  if (route.role !== "user" && route.role !== user.role) {
    throw new HttpError("forbidden", `route requires role ${route.role}, received ${user.role}`);
  }
  return { user, client: clientId ? authorizeClient(user, client) : null };
}

function getCreationId(request: Request, user: SessionUser | null): string {
  const idempotencyKey = request.get("Idempotency-Key");
  return user && idempotencyKey
    ? deriveUuid(`${user.id} ${request.path} ${idempotencyKey}`)
    : randomUUID();
}

function sendResult(route: Route, response: Response, result: unknown): void {
  if (route.response) {
    response.status(route.status ?? 200).json(result);
  } else if (route.download) {
    const { name, content } = result as DownloadedFile;
    response.set("Content-Disposition", contentDisposition(name, { type: "inline" }));
    response.type(route.download).send(content);
  } else {
    response.status(204).end();
  }
}

function createRouteHandler(context: Context, route: Route): RequestHandler {
  const readBody = route.isUpload ? readMultipartBody : readJsonBody;
  const paramsSchema = z.object(getParameterSchemas(route.path));
  const responseSchema = route.response && z.compile(route.response);
  return async (request, response) => {
    const params = paramsSchema.safeParse(request.params).data;
    const { user, client } = await authorizeRequest(context, route, request, params?.clientId);
    if (!params) throw new HttpError("not_found", "a path parameter is malformed");
    if (route.body) await readBody(request, response);

    const result = await route.handle({
      context,
      user,
      client,
      params,
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      file: request.file && { name: request.file.originalname, content: request.file.buffer },
      creationId: getCreationId(request, user),
      language: getAcceptedLanguage(request) ?? user?.language ?? DEFAULT_LANGUAGE,
      ipAddress: request.ip ?? "",
    });
    sendResult(route, response, responseSchema ? responseSchema.parse(result) : result);
  };
}

export function createApiRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  // Express tests routes in order, and most requests are reads.
  const orderedRoutes = routes.toSorted(
    (a, b) => Number(b.method === "get") - Number(a.method === "get"),
  );
  for (const route of orderedRoutes) {
    router[route.method](route.path.replace(/{(\w+)}/g, ":$1"), createRouteHandler(context, route));
  }
  router.use(() => {
    throw new HttpError("not_found", "route not found");
  });
  const sendError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fieldErrors } = translateError(error, context.logger);
    response.status(status).json({ code, message, fieldErrors });
  };
  return router.use(sendError);
}
