export { ClientHomeScreen } from "./components/ClientHomeScreen";
export { EducatorHomeScreen } from "./components/EducatorHomeScreen";
