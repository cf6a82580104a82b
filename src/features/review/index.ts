export { BankText } from "./components/BankText";
export { CategorySheet } from "./components/CategorySheet";
export { ReviewNotice } from "./components/ReviewNotice";
export { ReviewQueueScreen } from "./components/ReviewQueueScreen";
export { RulesScreen } from "./components/RulesScreen";
export { useAssignCategory } from "./hooks/reviewQueries";
