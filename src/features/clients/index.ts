export { ClientFormSheet } from "./components/ClientFormSheet";
export { ClientMenuButton } from "./components/ClientMenuButton";
export { ClientPickerSheet } from "./components/ClientPickerSheet";
export { ClientsScreen } from "./components/ClientsScreen";
export { useClient, useClients } from "./hooks/clientQueries";
