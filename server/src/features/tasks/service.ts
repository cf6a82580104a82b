import { desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { tasks } from "../../db/tables/tasks.ts";
import { matchClientRow } from "../../http/clientRows.ts";
import { requireRow } from "../../http/errors.ts";
import { getLocalDate } from "../../utils/dates.ts";
import type { NewTask, Task, TaskChanges, TaskCounts } from "./schemas.ts";

function serializeTasks(
  { clock }: Context,
  client: ClientRecord,
  rows: (typeof tasks.$inferSelect)[],
): Task[] {
  const today = getLocalDate(clock.getCurrentTime(), client.timeZone);
  return rows.map((row) => {
    const done = row.completedAt !== null;
    return { ...row, done, isOverdue: !done && row.dueDate !== null && row.dueDate < today };
  });
}

const queryTaskRows = defineQuery((db, getPlaceholder) =>
  db
    .select()
    .from(tasks)
    .where(eq(tasks.clientId, getPlaceholder("clientId")))
    .orderBy(desc(tasks.completedAt), tasks.dueDate, tasks.sequence),
);

/** Returns open tasks by due date, undated ones last, and then completed tasks, latest first. */
export function queryTasks(context: Context, client: ClientRecord): Query<Task[]> {
  return queryTaskRows({ clientId: client.id }).map((rows) =>
    serializeTasks(context, client, rows),
  );
}

export function countTasks(items: Task[]): TaskCounts {
  const doneCount = items.filter((task) => task.done).length;
  return {
    open: items.length - doneCount,
    overdue: items.filter((task) => task.isOverdue).length,
    done: doneCount,
  };
}

export async function createTask(
  context: Context,
  client: ClientRecord,
  id: string,
  fields: NewTask,
): Promise<Task> {
  const { db } = context;
  await db
    .insert(tasks)
    .values({ ...fields, id, clientId: client.id })
    .onConflictDoNothing();
  const rows = await db
    .select()
    .from(tasks)
    .where(matchClientRow(tasks, client.id, id));
  return requireRow(serializeTasks(context, client, rows), "task");
}

/** Completing a completed task keeps its first completion time. */
export async function updateTask(
  context: Context,
  client: ClientRecord,
  id: string,
  { done, ...fields }: TaskChanges,
): Promise<Task> {
  const completedAt = done
    ? sql`coalesce(${tasks.completedAt}, ${context.clock.getCurrentTime()})`
    : null;
  const rows = await context.db
    .update(tasks)
    .set({ ...fields, id, completedAt: done === undefined ? undefined : completedAt })
    .where(matchClientRow(tasks, client.id, id))
    .returning();
  return requireRow(serializeTasks(context, client, rows), "task");
}
