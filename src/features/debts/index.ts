export { DebtsSection } from "./components/DebtsSection";
