export * from "./builtInCategorizer.ts";
export * from "./categoryKeys.ts";
export * from "./parseDescriptor.ts";
export * from "./types.ts";
export * from "./redactDescription.ts";
