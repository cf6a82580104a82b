import { createUser, findUserByEmail } from "../../src/features/users/service.ts";
import type { DevContext } from "../devContext.ts";
import { CLIENT_PROFILES } from "./clientProfiles.ts";
import { educatorLogin, newEducatorLogin } from "./logins.ts";
import { seedCalendar } from "./seedCalendar.ts";
import { seedClient } from "./seedClient.ts";
import { seedCoaching } from "./seedCoaching.ts";
import type { SeededPractice } from "./seededPractice.ts";
import { seedLeads } from "./seedLeads.ts";
import { seedBilling } from "./seedBilling.ts";

async function seedPractice(context: DevContext): Promise<SeededPractice> {
  const educator = await createUser(context, educatorLogin);
  const clientEntries = [];
  for (const [key, profile] of Object.entries(CLIENT_PROFILES)) {
    clientEntries.push([key, await seedClient(context, educator.id, profile)]);
  }
  return { educator, clients: Object.fromEntries(clientEntries) };
}

/** Seeds once, in one transaction, so that an interrupted seed leaves nothing behind. */
export async function seedDatabase(baseContext: DevContext): Promise<void> {
  if (await findUserByEmail(baseContext.db, educatorLogin.email)) return;
  await baseContext.db.transaction(async (db) => {
    const context = { ...baseContext, db };
    if (!(await findUserByEmail(db, newEducatorLogin.email)))
      await createUser(context, newEducatorLogin);
    const practice = await seedPractice(context);
    await seedCoaching(context, practice);
    await seedLeads(context, practice);
    await seedCalendar(context, practice);
    await seedBilling(context, practice);
  });
  await baseContext.pool.query("analyze");
}
