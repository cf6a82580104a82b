import type { Schema } from "@/services/api";
import { createPage, defineHandler, findRecord, removeRecord, type Handler } from "../handler";

interface ReviewState {
  reviewGroups: Schema<"ReviewGroup">[];
  rules: Schema<"MerchantRule">[];
}

export function createReviewState(): ReviewState {
  return { reviewGroups: [], rules: [] };
}

export function createReviewHandlers(
  state: ReviewState & { transactions: Schema<"Transaction">[]; categories: Schema<"Category">[] },
): Handler[] {
  return [
    defineHandler("get", "/clients/{clientId}/review-groups", () => createPage(state.reviewGroups)),
    defineHandler(
      "post",
      "/clients/{clientId}/categorizations",
      ({ body: { transactionIds, categoryId } }) => {
        const category = findRecord(state.categories, categoryId);
        for (const id of transactionIds)
          Object.assign(findRecord(state.transactions, id), {
            category,
            categoryId,
            needsReview: false,
          });
        state.reviewGroups = state.reviewGroups.filter(
          (group) => !group.transactionIds.every((id) => transactionIds.includes(id)),
        );
      },
    ),
    defineHandler("get", "/clients/{clientId}/rules", () => createPage(state.rules)),
    defineHandler("patch", "/clients/{clientId}/rules/{ruleId}", ({ params, body }) => {
      findRecord(state.rules, params.ruleId).category = findRecord(
        state.categories,
        body.categoryId,
      );
    }),
    defineHandler("delete", "/clients/{clientId}/rules/{ruleId}", ({ params }) =>
      removeRecord(state.rules, params.ruleId),
    ),
  ];
}
