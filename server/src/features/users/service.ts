import { hash, verify } from "@node-rs/argon2";
import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { users } from "../../db/tables/users.ts";
import { createDefaultCategories } from "../categories/service.ts";

export type User = typeof users.$inferSelect;
type NewUser = Pick<
  typeof users.$inferInsert,
  "role" | "name" | "email" | "language" | "timeZone"
> & { password: string };

// Keyboards differ in how they encode an accented letter, so passwords are normalized.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize());
}

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function createUser(
  context: Context,
  { password, ...fields }: NewUser,
): Promise<User> {
  const values = {
    ...fields,
    passwordHash: await hashPassword(password),
    createdAt: context.clock.getCurrentTime(),
  };
  return runInTransaction(context, async ({ db }) => {
    const user = getOnlyRow(await db.insert(users).values(values).returning());
    if (user.role === "educator") await createDefaultCategories(db, user.id);
    return user;
  });
}
