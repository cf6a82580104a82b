import { createValidationError } from "../../http/errors.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { defineRoute } from "../../http/route.ts";
import { HOUR_MS } from "../../utils/dates.ts";
import { entryFieldsSchema } from "../ledger/entryEdits.ts";
import { confirmImport } from "./confirmation.ts";
import { getImport, listImportRows, listImports } from "./queries.ts";
import { addImportRow, chooseAccount, setSignInversion, updateImportRow } from "./reviewEdits.ts";
import {
  confirmationRequestSchema,
  confirmationSchema,
  importChangesSchema,
  importRowSchema,
  importSchema,
  retrySchema,
  rowChangesSchema,
  rowQuerySchema,
  uploadFieldsSchema,
} from "./schemas.ts";
import { createImport, deleteImport, retryImport } from "./service.ts";

const PARSES_PER_USER: RateLimit = { name: "import", maxCount: 300, windowMs: HOUR_MS };

export const importRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/imports",
    role: "user",
    summary: "List imports, newest first",
    query: pageQuerySchema,
    response: createPageSchema(importSchema),
    handle: ({ context, client, query, language }) =>
      listImports(context.db, client.id, query, language),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/imports",
    role: "user",
    summary: "Upload a statement of up to 10 MB",
    isUpload: true,
    body: uploadFieldsSchema,
    response: importSchema,
    status: 201,
    async handle({ context, user, client, creationId, file, body, language }) {
      if (!file) throw createValidationError({ file: "required" });
      await consumeRateLimit(context, PARSES_PER_USER, user.id);
      await createImport(context, client.id, creationId, file, body);
      return getImport(context.db, client.id, creationId, language);
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/imports/{importId}",
    role: "user",
    summary: "Get an import's status and review summary",
    response: importSchema,
    handle: ({ context, client, params, language }) =>
      getImport(context.db, client.id, params.importId, language),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/imports/{importId}",
    role: "user",
    summary: "Choose the account or invert all signs",
    body: importChangesSchema,
    response: importSchema,
    async handle({ context, client, params: { importId }, body, language }) {
      if (body.account) await chooseAccount(context, client, importId, body.account);
      if (body.isSignInverted !== undefined)
        await setSignInversion(context, client, importId, body.isSignInverted);
      return getImport(context.db, client.id, importId, language);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/imports/{importId}",
    role: "user",
    summary: "Discard an import, or undo a confirmed one",
    handle: ({ context, client, params }) => deleteImport(context, client, params.importId),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/imports/{importId}/retry",
    role: "user",
    summary: "Parse a failed import again, with a password or column mapping",
    body: retrySchema,
    response: importSchema,
    async handle({ context, user, client, params, body, language }) {
      await consumeRateLimit(context, PARSES_PER_USER, user.id);
      await retryImport(context, client.id, params.importId, body);
      return getImport(context.db, client.id, params.importId, language);
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/imports/{importId}/rows",
    role: "user",
    summary: "List the rows in review, in file order",
    query: rowQuerySchema,
    response: createPageSchema(importRowSchema),
    handle: ({ context, client, params, query, language }) =>
      listImportRows(context.db, client, params.importId, query, language),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/imports/{importId}/rows",
    role: "user",
    summary: "Add a row that was not read",
    body: entryFieldsSchema,
    handle: ({ context, client, params, creationId, body }) =>
      addImportRow(context, client, params.importId, creationId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/imports/{importId}/rows/{rowId}",
    role: "user",
    summary: "Edit, include or exclude a row",
    body: rowChangesSchema,
    handle: ({ context, client, params, body }) =>
      updateImportRow(context, client, params.importId, params.rowId, body),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/imports/{importId}/confirmation",
    role: "user",
    summary: "Save the selected rows",
    body: confirmationRequestSchema,
    response: confirmationSchema,
    handle: ({ context, client, params, body, language }) =>
      confirmImport(context, client, params.importId, { ...body, language }),
  }),
];
