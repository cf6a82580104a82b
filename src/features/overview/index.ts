export { OverviewSection } from "./components/OverviewSection";
