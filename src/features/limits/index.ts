export { LimitFormSheet } from "./components/LimitFormSheet";
export { LimitRow } from "./components/LimitRow";
export { LimitsSection } from "./components/LimitsSection";
export { useOpenCategoryTransactions } from "./hooks/useOpenCategoryTransactions";
