import type { z } from "zod";
import type { Context } from "../context.ts";
import type { ClientRecord } from "../db/clientRecords.ts";
import type { Language } from "../locales/languages.ts";
import type { SessionUser } from "./access.ts";
import { idSchema, monthSchema, createTextSchema } from "./fields.ts";

/** `user` admits both signed-in roles. */
export type RouteRole = "public" | "user" | "educator" | "client";

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface DownloadedFile {
  name: string;
  content: Buffer | string;
}

type PathParameters<Path extends string> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParameters<Rest>
  : unknown;

export interface RouteRequest<Path extends string, Role extends RouteRole, Query, Body> {
  context: Context;
  user: Role extends "public" ? null : SessionUser;
  /** Under `/clients/{clientId}`: the client, after the ownership check. */
  client: Path extends `/clients/{clientId}${string}` ? ClientRecord : ClientRecord | null;
  params: PathParameters<Path>;
  query: Query;
  body: Body;
  file: UploadedFile | undefined;
  /** The id for a record that this request creates. A retry with the same `Idempotency-Key` gets the same id. */
  creationId: string;
  language: Language;
  ipAddress: string;
}

export interface Route<
  Path extends string = string,
  Role extends RouteRole = RouteRole,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: Path;
  role: Role;
  summary: string;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** The request is multipart: one `file` part, and the fields of `body`. */
  isUpload?: boolean;
  /** The JSON response; fields that it lacks are not sent. Without it or `download`, the status is 204. */
  response?: z.ZodType<Result>;
  /** The media type of a file response. The handler returns a `DownloadedFile`. */
  download?: string;
  status?: 201 | 202;
  handle(request: RouteRequest<Path, Role, Query, Body>): Promise<NoInfer<Result>>;
}

/** Declares a route once. Access checks, validation, handler types and OpenAPI all derive from it. */
export function defineRoute<
  Path extends string,
  Role extends RouteRole,
  Query = undefined,
  Body = undefined,
  Result = DownloadedFile | void,
>(route: Route<Path, Role, Query, Body, Result>): Route {
  return route;
}

/** A parameter's name decides its schema: `month`, a name that ends in `Id`, or any other text. */
export function getParameterSchemas(path: string): Record<string, z.ZodType<string>> {
  const names = path.match(/(?<={)\w+/g) ?? [];
  return Object.fromEntries(
    names.map((name) => {
      if (name === "month") return [name, monthSchema];
      return [name, name.endsWith("Id") ? idSchema : createTextSchema(500)];
    }),
  );
}
