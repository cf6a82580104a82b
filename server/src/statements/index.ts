export { findNamedInstitution } from "./institutions.ts";
export * from "./StatementError.ts";
export * from "./statementParser.ts";
export * from "./types.ts";
