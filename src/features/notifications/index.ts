export { NotificationBell } from "./components/NotificationBell";
export { NotificationListener } from "./components/NotificationListener";
export { NotificationSettings } from "./components/NotificationSettings";
export { NotificationsScreen } from "./components/NotificationsScreen";
