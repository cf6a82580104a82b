import { notes } from "../../db/tables/notes.ts";
import { deleteClientRow } from "../../http/clientRows.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { noteFieldsSchema, noteSchema } from "./schemas.ts";
import { createNote, listNotes, updateNote } from "./service.ts";

export const noteRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/notes",
    role: "educator",
    summary: "List the educator's private notes, newest first",
    query: pageQuerySchema,
    response: createPageSchema(noteSchema),
    handle: ({ context, client, query }) => listNotes(context.db, client.id, query),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/notes",
    role: "educator",
    summary: "Add a note",
    body: noteFieldsSchema,
    response: noteSchema,
    status: 201,
    handle: ({ context, client, creationId, body }) =>
      createNote(context, client.id, creationId, body.text),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/notes/{noteId}",
    role: "educator",
    summary: "Edit a note",
    body: noteFieldsSchema,
    response: noteSchema,
    handle: ({ context, client, params, body }) =>
      updateNote(context, client.id, params.noteId, body.text),
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/notes/{noteId}",
    role: "educator",
    summary: "Delete a note",
    handle: ({ context, client, params }) =>
      deleteClientRow(context.db, notes, client.id, params.noteId),
  }),
];
