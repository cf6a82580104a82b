import { desc, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { notes } from "../../db/tables/notes.ts";
import { matchClientRow } from "../../http/clientRows.ts";
import { requireRow } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import type { Note } from "./schemas.ts";

export function listNotes(db: Database, clientId: string, query: PageQuery): Promise<Page<Note>> {
  return fetchPage(
    db
      .select()
      .from(notes)
      .where(eq(notes.clientId, clientId))
      .orderBy(desc(notes.createdAt), notes.id),
    query,
  );
}

export async function createNote(
  { db, clock }: Context,
  clientId: string,
  id: string,
  text: string,
): Promise<Note> {
  const createdAt = clock.getCurrentTime();
  await db
    .insert(notes)
    .values({ id, clientId, text, createdAt, updatedAt: createdAt })
    .onConflictDoNothing();
  return requireRow(
    await db
      .select()
      .from(notes)
      .where(matchClientRow(notes, clientId, id)),
    "note",
  );
}

export async function updateNote(
  { db, clock }: Context,
  clientId: string,
  id: string,
  text: string,
): Promise<Note> {
  return requireRow(
    await db
      .update(notes)
      .set({ text, updatedAt: clock.getCurrentTime() })
      .where(matchClientRow(notes, clientId, id))
      .returning(),
    "note",
  );
}
