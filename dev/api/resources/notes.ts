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

type Note = Schema<"Note">;

export function createNote(fields: Partial<Note> = {}): Note {
  const createdAt = "2026-10-27T17:30:00Z";
  return {
    id: generateId(),
    text: "Prefers evening meetings.",
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function createNoteState(): { notes: Note[] } {
  return { notes: [] };
}

export function createNoteHandlers({ notes }: { notes: Note[] }): Handler[] {
  const listPath = "/clients/{clientId}/notes";
  const itemPath = `${listPath}/{noteId}` as const;
  return [
    defineHandler("get", listPath, () => createPage(notes)),
    defineHandler("post", listPath, ({ body }) => addRecord(notes, createNote(body))),
    defineHandler("patch", itemPath, ({ params, body }) =>
      Object.assign(findRecord(notes, params.noteId), body),
    ),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(notes, params.noteId)),
  ];
}
