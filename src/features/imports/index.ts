export { ImportButton } from "./components/ImportButton";
export { ImportHistoryScreen } from "./components/ImportHistoryScreen";
export { ImportProgressOverlay } from "./components/ImportProgressOverlay";
export { ImportScreen } from "./components/ImportScreen";
export { ImportSourceSheet } from "./components/ImportSourceSheet";
