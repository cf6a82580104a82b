export { TaskFormSheet } from "./components/TaskFormSheet";
export { TasksSection } from "./components/TasksSection";
export { useTaskSchedule } from "./hooks/useTaskSchedule";
