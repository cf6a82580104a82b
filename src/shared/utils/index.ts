export * from "./dates";
export * from "./feedback";
export * from "./masks";
export * from "./money";
export * from "./text";
