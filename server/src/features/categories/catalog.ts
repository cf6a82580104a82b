import { eq } from "drizzle-orm";
import { CATEGORY_KINDS, type CategoryKey } from "../../categorization/index.ts";
import type { Database } from "../../db/database.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { categories } from "../../db/tables/categories.ts";
import { HttpError } from "../../http/errors.ts";
import { en } from "../../locales/en/index.ts";
import { DEFAULT_LANGUAGE, type Language } from "../../locales/languages.ts";
import { ptBR } from "../../locales/pt-BR/index.ts";
import { compareNames } from "../../utils/text.ts";
import type { Category } from "./schemas.ts";

const SYSTEM_KEYS: (CategoryKey | null)[] = [
  "uncategorized",
  "unitemized_card_bill",
  "card_payment",
  "own_transfer",
  "investment_transfer",
  "loan_proceeds",
];
const DEFAULT_NAMES: Record<Language, Record<CategoryKey, string>> = {
  en: en.categories,
  "pt-BR": ptBR.categories,
};

/** One educator's categories, archived ones included. */
export interface CategoryCatalog {
  categories: Category[];
  /** Throws `not_found` for a foreign or missing id. */
  getById(categoryId: string): Category;
  getByKey(key: CategoryKey): Category;
}

/** Orders by kind, then name. */
export function compareCategories(a: Category, b: Category): number {
  return (
    CATEGORY_KINDS.indexOf(a.kind) - CATEGORY_KINDS.indexOf(b.kind) || compareNames(a.name, b.name)
  );
}

const queryCategoryRows = defineQuery((db, getPlaceholder) => {
  const { id, key, name, kind, icon, isArchived, educatorId } = categories;
  return db
    .select({ id, key, name, kind, icon, isArchived })
    .from(categories)
    .where(eq(educatorId, getPlaceholder("educatorId")));
});

function createCatalog(
  rows: Omit<typeof categories.$inferSelect, "educatorId">[],
  language: Language,
): CategoryCatalog {
  const items = rows.map(({ id, key, name, kind, icon, isArchived }) => ({
    id,
    key,
    name: name ?? DEFAULT_NAMES[language][key ?? "uncategorized"],
    kind,
    icon,
    isArchived,
    isSystem: SYSTEM_KEYS.includes(key),
  }));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemsByKey = new Map(items.map((item) => [item.key, item]));

  function requireCategory(category: Category | undefined): Category {
    if (!category) throw new HttpError("not_found", "category not found");
    return category;
  }
  return {
    categories: items,
    getById: (categoryId) => requireCategory(itemsById.get(categoryId)),
    getByKey: (key) => requireCategory(itemsByKey.get(key)),
  };
}

export function queryCategoryCatalog(
  educatorId: string,
  language: Language,
): Query<CategoryCatalog> {
  return queryCategoryRows({ educatorId }).map((rows) => createCatalog(rows, language));
}

export function loadCategoryCatalog(
  db: Database,
  educatorId: string,
  language: Language = DEFAULT_LANGUAGE,
): Promise<CategoryCatalog> {
  return queryCategoryCatalog(educatorId, language).run(db);
}
