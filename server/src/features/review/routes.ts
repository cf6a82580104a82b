import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { deleteRule, listRules, updateRule } from "./rules.ts";
import {
  categorizationSchema,
  frequentCategoriesSchema,
  reviewGroupSchema,
  ruleSchema,
} from "./schemas.ts";
import { assignCategory, listFrequentCategories, listReviewGroups } from "./service.ts";

export const reviewRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/review-groups",
    role: "user",
    summary: "List the transactions marked Review, by merchant",
    query: pageQuerySchema,
    response: createPageSchema(reviewGroupSchema),
    handle: ({ context, client, query, language }) =>
      listReviewGroups(context.db, client, query, language),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/categorizations",
    role: "user",
    summary: "Set the category of one or more transactions",
    body: categorizationSchema,
    handle: ({ context, client, body }) => assignCategory(context, client, body),
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/frequent-categories",
    role: "user",
    summary: "List the categories to offer first",
    response: frequentCategoriesSchema,
    handle: ({ context, client, language }) => listFrequentCategories(context.db, client, language),
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/rules",
    role: "user",
    summary: "List saved merchant rules",
    query: pageQuerySchema,
    response: createPageSchema(ruleSchema),
    handle: ({ context, client, query, language }) =>
      listRules(context.db, client, query, language),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/rules/{ruleId}",
    role: "user",
    summary: "Change a rule's category",
    body: categorizationSchema.pick({ categoryId: true }),
    handle: ({ context, client, params, body }) =>
      updateRule(context, client, params.ruleId, body.categoryId),
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/rules/{ruleId}",
    role: "user",
    summary: "Delete a rule",
    handle: ({ context, client, params }) => deleteRule(context, client, params.ruleId),
  }),
];
