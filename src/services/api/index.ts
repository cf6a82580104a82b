export * from "./ApiError";
export * from "./client";
export type * from "./types";
