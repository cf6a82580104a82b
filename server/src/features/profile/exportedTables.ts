import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { accounts } from "../../db/tables/accounts.ts";
import { calendarConnections } from "../../db/tables/calendarConnections.ts";
import { categories, merchantRules } from "../../db/tables/categories.ts";
import { clients } from "../../db/tables/clients.ts";
import { imports } from "../../db/tables/imports.ts";
import { leads } from "../../db/tables/leads.ts";
import { limitAlerts, limitChanges, limits } from "../../db/tables/limits.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { notes } from "../../db/tables/notes.ts";
import { notifications } from "../../db/tables/notifications.ts";
import { practices } from "../../db/tables/practices.ts";
import { tasks } from "../../db/tables/tasks.ts";
import {
  assetEntries,
  assets,
  debtEntries,
  debts,
  goalEntries,
  goals,
} from "../../db/tables/trackedRecords.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { users } from "../../db/tables/users.ts";
import type { SessionUser } from "../../http/access.ts";
import { charges, payments } from "../../db/tables/billing.ts";
import { plans } from "../../db/tables/plans.ts";
import { bankConnections } from "../../db/tables/banks.ts";

/** Returns, for each table of the data download, the condition that selects what `user` may read. */
export function listExportedTables(user: SessionUser): Map<PgTable, SQL | undefined> {
  const isEducator = user.role === "educator";
  const conditions = new Map<PgTable, SQL | undefined>([
    [users, eq(users.id, user.id)],
    [clients, eq(isEducator ? clients.educatorId : clients.userId, user.id)],
    [categories, eq(categories.educatorId, user.educatorId)],
    [notifications, eq(notifications.userId, user.id)],
  ]);

  /** Adds the rows that reference an exported row of `parent`. */
  function addChildTable(
    reference: PgColumn,
    parent: PgTable & { id: PgColumn },
    restriction?: SQL,
  ): void {
    const parentIds = sql`(select ${parent.id} from ${parent} where ${conditions.get(parent)})`;
    conditions.set(reference.table, and(inArray(reference, parentIds), restriction));
  }

  for (const table of [
    accounts,
    transactions,
    imports,
    merchantRules,
    limits,
    assets,
    debts,
    goals,
    tasks,
    charges,
    bankConnections,
  ]) {
    addChildTable(table.clientId, clients);
  }
  for (const table of [limitChanges, limitAlerts]) addChildTable(table.limitId, limits);
  addChildTable(assetEntries.recordId, assets);
  addChildTable(debtEntries.recordId, debts);
  addChildTable(goalEntries.recordId, goals);
  addChildTable(plans.clientId, clients, isEducator ? undefined : isNotNull(plans.releasedAt));
  if (isEducator) {
    addChildTable(notes.clientId, clients);
    for (const table of [practices, leads, meetings, calendarConnections, payments])
      conditions.set(table, eq(table.educatorId, user.id));
  } else {
    addChildTable(meetings.clientId, clients);
  }
  return conditions;
}
