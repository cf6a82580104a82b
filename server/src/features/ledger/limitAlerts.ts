import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { queryLimitUsage } from "../../db/limitUsage.ts";
import { limitAlerts } from "../../db/tables/limits.ts";
import { getLocalMonth, listMonths } from "../../utils/dates.ts";
import { createNotification } from "../notifications/service.ts";

/** The current and the previous month, so that importing older statements raises no alert. */
const CHECKED_MONTH_COUNT = 2;

/** Alerts the educator and the client once per exceeded limit and month. */
export async function checkLimits(context: Context, client: ClientRecord): Promise<void> {
  const { db, clock } = context;
  const createdAt = clock.getCurrentTime();
  for (const month of listMonths(getLocalMonth(createdAt, client.timeZone), CHECKED_MONTH_COUNT)) {
    for (const limit of await queryLimitUsage(client.id, month).run(db)) {
      const { id, categoryId, createdMonth, monthlyCents, spentCents, overCents } = limit;
      if (overCents === 0 || month < createdMonth) continue;
      const { rowCount } = await db
        .insert(limitAlerts)
        .values({ limitId: id, month, createdAt })
        .onConflictDoNothing();
      if (!rowCount) continue;
      await createNotification(context, {
        recipientIds: [client.educatorId, client.userId],
        clientId: client.id,
        subjectId: id,
        content: { type: "limit_exceeded", categoryId, month, monthlyCents, spentCents, overCents },
      });
    }
  }
}
