export * from "./dates";
export * from "./decimals";
export * from "./feedback";
export * from "./links";
export * from "./masks";
export * from "./money";
export * from "./text";
