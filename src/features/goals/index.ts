export { GoalsSection } from "./components/GoalsSection";
export { useGoalStatus } from "./hooks/useGoalStatus";
