import { randomBytes } from "node:crypto";
import { eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Config } from "../../config.ts";
import { runInTransaction, type Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { practices } from "../../db/tables/practices.ts";
import { users } from "../../db/tables/users.ts";
import { requireRow } from "../../http/errors.ts";
import type { Language } from "../../locales/languages.ts";
import { getTranslator } from "../../locales/translator.ts";
import { normalizeText } from "../../utils/text.ts";
import type { Availability, CapturePage } from "./schemas.ts";

const SLUG_PATTERN = /^[a-z0-9-]+$/;
const SLUG_SUFFIX_BYTE_COUNT = 3;

type PracticeRow = typeof practices.$inferSelect;
export type Practice = PracticeRow & {
  educatorName: string;
  educatorLanguage: Language;
  timeZone: string;
};

function selectPractices(db: Database, condition: SQL): Promise<Practice[]> {
  return db
    .select({
      ...getTableColumns(practices),
      educatorName: users.name,
      educatorLanguage: users.language,
      timeZone: users.timeZone,
    })
    .from(practices)
    .innerJoin(users, eq(users.id, practices.educatorId))
    .where(condition);
}

/** The random suffix keeps a page from being found by its educator's name. */
function generateSlug(educatorName: string): string {
  const words = normalizeText(educatorName).match(/[a-z0-9]+/g) ?? [];
  return [...words.slice(0, 2), randomBytes(SLUG_SUFFIX_BYTE_COUNT).toString("hex")].join("-");
}

/** Creates the default settings on first use. */
export async function getPractice(db: Database, educatorId: string): Promise<Practice> {
  const [practice] = await selectPractices(db, eq(practices.educatorId, educatorId));
  if (practice) return practice;
  const { name } = requireRow(
    await db.select().from(users).where(eq(users.id, educatorId)),
    "educator",
  );
  await db
    .insert(practices)
    .values({ educatorId, slug: generateSlug(name) })
    .onConflictDoNothing();
  return getPractice(db, educatorId);
}

export async function requirePracticeBySlug(db: Database, slug: string): Promise<Practice> {
  return requireRow(
    SLUG_PATTERN.test(slug) ? await selectPractices(db, eq(practices.slug, slug)) : [],
    "page",
  );
}

export async function updatePractice(
  db: Database,
  educatorId: string,
  changes: Partial<Omit<PracticeRow, "educatorId" | "slug">>,
): Promise<Practice> {
  const practice = await getPractice(db, educatorId);
  await db.update(practices).set(changes).where(eq(practices.educatorId, educatorId));
  return { ...practice, ...changes };
}

/**
 * Runs `operation` in a transaction that holds the educator's lock. Every change to leads and
 * meetings takes it: concurrent inserts under an exclusion constraint can otherwise deadlock.
 */
export function runWithPracticeLock<Result>(
  context: Context,
  educatorId: string,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    const lockQuery = context.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, educatorId))
      .for("no key update");
    requireRow(await lockQuery, "educator");
    return operation(context);
  });
}

export function getBookingPath({ slug }: Practice): string {
  return `/book/${slug}`;
}

export function serializeCapturePage(
  { publicUrl }: Config,
  practice: Practice,
  language: Language,
): CapturePage {
  const t = getTranslator(language);
  return {
    ...practice,
    url: `${publicUrl}/contact/${practice.slug}`,
    defaultHeadline: t("leads.defaultHeadline"),
    defaultIntroduction: t("leads.defaultIntroduction"),
  };
}

export function serializeAvailability({ publicUrl }: Config, practice: Practice): Availability {
  return {
    ...practice,
    ranges: practice.ranges.toSorted(
      (a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start),
    ),
    blockedDates: [...new Set(practice.blockedDates)].sort(),
    bookingUrl: publicUrl + getBookingPath(practice),
  };
}
