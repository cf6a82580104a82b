import { and, count, desc, eq, getTableColumns, not, sql, type SQL } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { clients } from "../../db/tables/clients.ts";
import { notifications } from "../../db/tables/notifications.ts";
import type { SessionUser } from "../../http/access.ts";
import { requireRow } from "../../http/errors.ts";
import { fetchPage, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import { loadCategoryCatalog, type CategoryCatalog } from "../categories/catalog.ts";
import { notificationContentSchema, type Notification, type NotificationPage } from "./schemas.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";

type NotificationRow = typeof notifications.$inferSelect & { clientName: string | null };

export function serializeNotification(
  row: NotificationRow,
  catalog: CategoryCatalog,
): Notification {
  const content = notificationContentSchema.parse(row.content);
  const category = "categoryId" in content ? catalog.getById(content.categoryId) : undefined;
  return Object.assign({ category }, row, content);
}

const getUnreadCountQuery = definePreparedQuery((db) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder("userId")), not(notifications.isRead)))
    .prepare("count_unread_notifications"),
);

export async function listNotifications(
  db: Database,
  user: SessionUser,
  query: PageQuery,
  language: Language,
  condition?: SQL,
): Promise<NotificationPage> {
  const rowsQuery = db
    .select({ ...getTableColumns(notifications), clientName: clients.name })
    .from(notifications)
    .leftJoin(clients, eq(clients.id, notifications.clientId))
    .where(and(eq(notifications.userId, user.id), condition))
    .orderBy(desc(notifications.createdAt), desc(notifications.sequence));
  const [page, catalog, countRows] = await Promise.all([
    fetchPage(rowsQuery, query),
    loadCategoryCatalog(db, user.educatorId, language),
    getUnreadCountQuery(db).execute({ userId: user.id }),
  ]);
  return {
    ...page,
    items: page.items.map((row) => serializeNotification(row, catalog)),
    unreadCount: getOnlyRow(countRows).unreadCount,
  };
}

export async function getNotification(
  db: Database,
  user: SessionUser,
  id: string,
  language: Language,
): Promise<Notification> {
  const page = await listNotifications(db, user, { limit: 1 }, language, eq(notifications.id, id));
  return requireRow(page.items, "notification");
}

function matchNotificationId(userId: string, id: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.id, id));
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
