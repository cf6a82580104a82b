import type { components, paths } from "./schema";

/** A named schema of the OpenAPI file, as in `Schema<"Client">`. */
export type Schema<Name extends keyof components["schemas"]> = components["schemas"][Name];

export type RequestBody<
  Path extends keyof paths,
  Method extends "post" | "put" | "patch",
> = paths[Path][Method] extends {
  requestBody: { content: { "application/json": infer Body } };
}
  ? Body
  : never;

export type RequestQuery<Path extends keyof paths> = paths[Path]["get"] extends {
  parameters: { query?: infer Query };
}
  ? Query
  : never;

export type ResponseBody<Path extends keyof paths> = paths[Path]["get"] extends {
  responses: { 200: { content: { "application/json": infer Body } } };
}
  ? Body
  : never;
