import { createPageSchema, pageQuerySchema, slicePage } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { compareCategories, loadCategoryCatalog } from "./catalog.ts";
import { categoryChangesSchema, categorySchema, newCategorySchema } from "./schemas.ts";
import { createCategory, updateCategory } from "./service.ts";

export const categoryRoutes = [
  defineRoute({
    method: "get",
    path: "/categories",
    role: "user",
    summary: "List the educator's categories",
    query: pageQuerySchema,
    response: createPageSchema(categorySchema),
    async handle({ context, user, query, language }) {
      const catalog = await loadCategoryCatalog(context.db, user.educatorId, language);
      return slicePage(catalog.categories.toSorted(compareCategories), query);
    },
  }),
  defineRoute({
    method: "post",
    path: "/categories",
    role: "educator",
    summary: "Add a category",
    body: newCategorySchema,
    response: categorySchema,
    status: 201,
    handle: ({ context, user, creationId, body, language }) =>
      createCategory(context.db, user.id, creationId, body, language),
  }),
  defineRoute({
    method: "patch",
    path: "/categories/{categoryId}",
    role: "educator",
    summary: "Rename, archive or restore a category",
    body: categoryChangesSchema,
    response: categorySchema,
    handle: ({ context, user, params, body, language }) =>
      updateCategory(context.db, user.id, params.categoryId, body, language),
  }),
];
