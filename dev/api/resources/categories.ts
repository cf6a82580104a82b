import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  type Handler,
} from "../handler";

type Category = Schema<"Category">;

function createCategory(fields: Pick<Category, "name"> & Partial<Category>): Category {
  return {
    id: generateId(),
    key: null,
    kind: "expense",
    icon: null,
    isArchived: false,
    isSystem: false,
    ...fields,
  };
}

export const CATEGORIES = {
  food: createCategory({ key: "food", name: "Food" }),
  groceries: createCategory({ key: "groceries", name: "Groceries" }),
  pets: createCategory({ key: "pets", name: "Pets" }),
  uncategorized: createCategory({ key: "uncategorized", name: "Uncategorized", isSystem: true }),
  salary: createCategory({ key: "salary", name: "Salary", kind: "income" }),
  cardPayment: createCategory({
    key: "card_payment",
    name: "Card bill",
    kind: "transfer",
    isSystem: true,
  }),
};

export function createCategoryState(): { categories: Category[] } {
  return { categories: Object.values(CATEGORIES).map((category) => ({ ...category })) };
}

export function createCategoryHandlers({ categories }: { categories: Category[] }): Handler[] {
  return [
    defineHandler("get", "/categories", () => createPage(categories)),
    defineHandler("post", "/categories", ({ body }) => addRecord(categories, createCategory(body))),
    defineHandler("patch", "/categories/{categoryId}", ({ params, body }) =>
      Object.assign(findRecord(categories, params.categoryId), body),
    ),
    defineHandler("get", "/clients/{clientId}/frequent-categories", () => ({
      inflow: [CATEGORIES.salary],
      outflow: [CATEGORIES.food, CATEGORIES.groceries],
    })),
  ];
}
