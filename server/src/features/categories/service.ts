import { eq } from "drizzle-orm";
import { CATEGORY_KEYS, KIND_BY_CATEGORY_KEY } from "../../categorization/index.ts";
import type { Database } from "../../db/database.ts";
import { categories } from "../../db/tables/categories.ts";
import { createValidationError, HttpError } from "../../http/errors.ts";
import type { Language } from "../../locales/languages.ts";
import { normalizeText } from "../../utils/text.ts";
import { loadCategoryCatalog, type CategoryCatalog } from "./catalog.ts";
import type { Category, CategoryChanges, NewCategory } from "./schemas.ts";

export async function createDefaultCategories(db: Database, educatorId: string): Promise<void> {
  await db
    .insert(categories)
    .values(CATEGORY_KEYS.map((key) => ({ educatorId, key, kind: KIND_BY_CATEGORY_KEY[key] })));
}

function assertNameIsFree(catalog: CategoryCatalog, categoryId: string, name: string): void {
  const isTaken = catalog.categories.some(
    (other) => other.id !== categoryId && normalizeText(other.name) === normalizeText(name),
  );
  if (isTaken) throw createValidationError({ name: "already_exists" });
}

export async function createCategory(
  db: Database,
  educatorId: string,
  id: string,
  fields: NewCategory,
  language: Language,
): Promise<Category> {
  assertNameIsFree(await loadCategoryCatalog(db, educatorId, language), id, fields.name);
  await db
    .insert(categories)
    .values({ ...fields, id, educatorId })
    .onConflictDoNothing();
  return (await loadCategoryCatalog(db, educatorId, language)).getById(id);
}

export async function updateCategory(
  db: Database,
  educatorId: string,
  id: string,
  changes: CategoryChanges,
  language: Language,
): Promise<Category> {
  const catalog = await loadCategoryCatalog(db, educatorId, language);
  const category = catalog.getById(id);
  if (changes.isArchived && category.isSystem) {
    throw new HttpError("invalid_state", `system category ${category.key} cannot be archived`);
  }
  // Saving the translated name unchanged must not fix it in one language.
  const name = changes.name === category.name ? undefined : changes.name;
  if (name) assertNameIsFree(catalog, id, name);
  await db
    .update(categories)
    .set({ ...changes, id, name })
    .where(eq(categories.id, id));
  return { ...category, ...changes };
}
