export { GeneratePlanSheet } from "./components/GeneratePlanSheet";
export { PlanRow } from "./components/PlanRow";
export { PlanScreen } from "./components/PlanScreen";
export { PlansSection } from "./components/PlansSection";
