export * from "./StatementError.ts";
export * from "./statementParser.ts";
export * from "./types.ts";
