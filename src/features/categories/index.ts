export { CategoriesScreen } from "./components/CategoriesScreen";
export { CategoryAvatar } from "./components/CategoryAvatar";
export { CategoryChips } from "./components/CategoryChips";
export { useCategories } from "./hooks/categoryQueries";
export { getCategoryAppearance } from "./utils/categoryAppearance";
