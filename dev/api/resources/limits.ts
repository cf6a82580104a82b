import type { ResponseBody, Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";
import { CATEGORIES } from "./categories";

type Limit = Schema<"Limit">;

interface LimitState {
  limits: Limit[];
  limitSuggestions: Schema<"LimitSuggestion">[];
  limitTotals: ResponseBody<"/clients/{clientId}/limits">["totals"];
  hasLimitTransactions: boolean;
}

const UNUSED_AMOUNTS = { monthlyCents: 50_000, spentCents: 0, leftCents: 50_000, overCents: 0 };

export function createLimit(fields: Partial<Limit> = {}): Limit {
  const { category = CATEGORIES.food } = fields;
  return {
    id: generateId(),
    category,
    categoryId: category.id,
    ...UNUSED_AMOUNTS,
    status: "within",
    lastAlertMonth: null,
    ...fields,
  };
}

export function createLimitState(): LimitState {
  return {
    limits: [],
    limitSuggestions: [],
    limitTotals: UNUSED_AMOUNTS,
    hasLimitTransactions: true,
  };
}

export function createLimitHandlers(
  state: LimitState & { categories: Schema<"Category">[] },
): Handler[] {
  const { limits, categories } = state;
  const itemPath = "/clients/{clientId}/limits/{limitId}";
  return [
    defineHandler("get", "/clients/{clientId}/limits", ({ query }) => ({
      ...createPage(limits),
      month: query.month ?? "2026-10",
      hasTransactions: state.hasLimitTransactions,
      totals: state.limitTotals,
      suggestions: state.limitSuggestions,
    })),
    defineHandler("post", "/clients/{clientId}/limits", ({ body }) =>
      addRecord(
        limits,
        createLimit({ ...body, category: findRecord(categories, body.categoryId) }),
      ),
    ),
    defineHandler("patch", itemPath, ({ params, body }) =>
      Object.assign(findRecord(limits, params.limitId), body),
    ),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(limits, params.limitId)),
  ];
}
