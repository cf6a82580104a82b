import { and, count, desc, eq, getTableColumns, not, type SQL } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { combineQueries, defineQuery } from "../../db/Query.ts";
import { clients } from "../../db/tables/clients.ts";
import { notifications } from "../../db/tables/notifications.ts";
import type { SessionUser } from "../../http/access.ts";
import { requireRow } from "../../http/errors.ts";
import { createPage, getPageWindow, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import {
  loadCategoryCatalog,
  queryCategoryCatalog,
  type CategoryCatalog,
} from "../categories/catalog.ts";
import { notificationContentSchema, type Notification, type NotificationPage } from "./schemas.ts";

type NotificationRow = typeof notifications.$inferSelect & { clientName: string | null };

export function serializeNotification(
  row: NotificationRow,
  catalog: CategoryCatalog,
): Notification {
  const content = notificationContentSchema.parse(row.content);
  const category = "categoryId" in content ? catalog.getById(content.categoryId) : undefined;
  return Object.assign({ category }, row, content);
}

function selectNotifications(db: Database, condition: SQL | undefined) {
  return db
    .select({ ...getTableColumns(notifications), clientName: clients.name })
    .from(notifications)
    .leftJoin(clients, eq(clients.id, notifications.clientId))
    .where(condition);
}

const queryPageRows = defineQuery((db, getPlaceholder) =>
  selectNotifications(db, eq(notifications.userId, getPlaceholder("userId")))
    .orderBy(desc(notifications.createdAt), desc(notifications.sequence))
    .limit(getPlaceholder("limit"))
    .offset(getPlaceholder("offset")),
);

const queryUnreadCount = defineQuery((db, getPlaceholder) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.userId, getPlaceholder("userId")), not(notifications.isRead))),
);

export async function listNotifications(
  db: Database,
  user: SessionUser,
  query: PageQuery,
  language: Language,
): Promise<NotificationPage> {
  const [rows, catalog, countRows] = await combineQueries(
    queryPageRows({ userId: user.id, ...getPageWindow(query) }),
    queryCategoryCatalog(user.educatorId, language),
    queryUnreadCount({ userId: user.id }),
  ).run(db);
  const { items, nextCursor } = createPage(rows, query);
  return {
    items: items.map((row) => serializeNotification(row, catalog)),
    nextCursor,
    unreadCount: getOnlyRow(countRows).unreadCount,
  };
}

function matchNotificationId(userId: string, id: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.id, id));
}

export async function getNotification(
  db: Database,
  user: SessionUser,
  id: string,
  language: Language,
): Promise<Notification> {
  const rows = await selectNotifications(db, matchNotificationId(user.id, id));
  const catalog = await loadCategoryCatalog(db, user.educatorId, language);
  return serializeNotification(requireRow(rows, "notification"), catalog);
}

export async function setReadState(
  db: Database,
  userId: string,
  id: string,
  isRead: boolean,
): Promise<void> {
  requireRow(
    await db
      .update(notifications)
      .set({ isRead })
      .where(matchNotificationId(userId, id))
      .returning(),
    "notification",
  );
}

export async function markAllRead(db: Database, userId: string): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.userId, userId), not(notifications.isRead)));
}

export async function deleteNotification(db: Database, userId: string, id: string): Promise<void> {
  requireRow(
    await db.delete(notifications).where(matchNotificationId(userId, id)).returning(),
    "notification",
  );
}
