import { lt, sql } from "drizzle-orm";
import { connectSessions } from "../../db/tables/banks.ts";
import { calendarAuthorizations } from "../../db/tables/calendarConnections.ts";
import { invites } from "../../db/tables/clients.ts";
import { deviceTokens, passwordLinks } from "../../db/tables/credentials.ts";
import { rateLimits, sessions } from "../../db/tables/users.ts";
import type { Job } from "../../jobs/job.ts";

export const deleteExpiredRecordsJob: Job = {
  name: "delete_expired_records",
  schedule: "20 * * * *",
  async run({ db, clock }) {
    const now = clock.getCurrentTime();
    for (const table of [
      sessions,
      connectSessions,
      invites,
      deviceTokens,
      passwordLinks,
      calendarAuthorizations,
    ])
      await db.delete(table).where(lt(table.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
};

/** graphile-worker alone leaves the jobs of a killed worker locked for 4 hours. */
export const unlockAbandonedJobsJob: Job = {
  name: "unlock_abandoned_jobs",
  schedule: "* * * * *",
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '5 minutes'
      ))`);
  },
};
