import type { Schema } from "@/services/api";
import type { paths } from "@/services/api/schema";

type Method = "get" | "post" | "put" | "patch" | "delete";

type JsonContent<Part> = Part extends { content: { "application/json": infer Body } } ? Body : void;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Exclude<keyof Responses, "default">]>
  : never;

interface HandlerRequest<Operation> {
  params: Operation extends { parameters: { path: infer Params } } ? Params : undefined;
  query: Operation extends { parameters: { query?: infer Query } }
    ? { [Name in keyof Query]: Query[Name] & string }
    : undefined;
  body: Operation extends { requestBody: { content: infer Content } }
    ? Content[keyof Content]
    : undefined;
}

export interface Handler {
  method: Method;
  path: string;
  createResult(request: never): unknown;
}

/** Request and response types come from the generated schema, so a handler cannot drift from the server. */
export function defineHandler<Path extends keyof paths, HandlerMethod extends Method>(
  method: HandlerMethod,
  path: Path,
  createResult: (
    request: HandlerRequest<paths[Path][HandlerMethod]>,
  ) => SuccessBody<paths[Path][HandlerMethod]>,
): Handler {
  return { method, path, createResult };
}

/** Throw it from a handler to send an error response. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: Schema<"Error">["code"],
    readonly fieldErrors?: Schema<"Error">["fieldErrors"],
  ) {
    super(code);
  }
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ErrorResponse(404, "not_found");
  return record;
}

export function addRecord<Item>(records: Item[], record: Item): Item {
  records.push(record);
  return record;
}

export function removeRecord<Item extends { id: string }>(records: Item[], id: string): void {
  records.splice(records.indexOf(findRecord(records, id)), 1);
}

let lastId = 0;

export function generateId(): string {
  return `00000000-0000-4000-8000-${String(++lastId).padStart(12, "0")}`;
}
