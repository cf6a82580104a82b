export * from "./analyzeMonth.ts";
export * from "./builtInPlanGenerator.ts";
export * from "./topCategories.ts";
export * from "./types.ts";
export { isFlexible } from "./spendingRules.ts";
