import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";
import { createTransaction } from "./transactions";

type Import = Schema<"Import">;

function createImportRow(fields: Partial<Schema<"ImportRow">> = {}): Schema<"ImportRow"> {
  return { warnings: [], duplicateStatus: "new", isSelected: true, ...createTransaction(fields) };
}

export function createImportReview(
  fields: Partial<Schema<"ImportReview">> = {},
): Schema<"ImportReview"> {
  return {
    rowCount: 1,
    selectedCount: 1,
    selectedTotalCents: -5890,
    duplicateCount: 0,
    attentionCount: 0,
    firstDate: "2026-10-05",
    lastDate: "2026-10-05",
    isSignInverted: false,
    unreadLines: [],
    totalCheck: null,
    ...fields,
  };
}

function createImport(fields: Partial<Import> = {}): Import {
  return {
    id: generateId(),
    clientId: generateId(),
    fileName: "extrato.csv",
    fileType: "sheet",
    status: "parsing",
    error: null,
    warnings: [],
    rowsFound: 0,
    savedRowCount: null,
    month: null,
    createdAt: "2026-10-28T15:00:00Z",
    account: { id: null, name: "Checking account", type: "checking" },
    tablePreview: null,
    ...fields,
  };
}

interface ImportState {
  imports: Import[];
  importRows: Schema<"ImportRow">[];
  /** What an upload or a retry results in, since nothing is parsed here. */
  parseResult: Partial<Import>;
}

export function createImportState(): ImportState {
  return {
    imports: [],
    importRows: [createImportRow()],
    parseResult: { status: "review", error: null, review: createImportReview() },
  };
}

export function createImportHandlers(state: ImportState): Handler[] {
  const { imports, importRows } = state;
  const itemPath = "/clients/{clientId}/imports/{importId}";
  return [
    defineHandler("get", "/clients/{clientId}/imports", () => createPage(imports)),
    defineHandler("post", "/clients/{clientId}/imports", ({ params }) =>
      addRecord(imports, createImport({ ...params, ...state.parseResult })),
    ),
    defineHandler("get", itemPath, ({ params }) => findRecord(imports, params.importId)),
    defineHandler("patch", itemPath, ({ params }) => findRecord(imports, params.importId)),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(imports, params.importId)),
    defineHandler("post", `${itemPath}/retry`, ({ params }) =>
      Object.assign(findRecord(imports, params.importId), state.parseResult),
    ),
    defineHandler("get", `${itemPath}/rows`, () => createPage(importRows)),
    defineHandler(
      "post",
      `${itemPath}/rows`,
      ({ body }) => void addRecord(importRows, createImportRow(body)),
    ),
    defineHandler(
      "patch",
      `${itemPath}/rows/{rowId}`,
      ({ params, body }) => void Object.assign(findRecord(importRows, params.rowId), body),
    ),
    defineHandler("post", `${itemPath}/confirmation`, ({ params, body }) => {
      const statement = findRecord(imports, params.importId);
      const confirmation = {
        savedRowCount: body.expectedRowCount ?? 0,
        month: statement.review?.lastDate.slice(0, 7) ?? "",
      };
      Object.assign(statement, confirmation, { status: "done", review: undefined });
      return confirmation;
    }),
  ];
}
