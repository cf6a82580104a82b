export { MoreScreen } from "./components/MoreScreen";
export { SettingsScreen } from "./components/SettingsScreen";
