export { ClientFormSheet } from "./components/ClientFormSheet";
export { ClientMenuButton } from "./components/ClientMenuButton";
export { ClientPicker, ClientPickerSheet } from "./components/ClientPickerSheet";
export { ClientRow } from "./components/ClientRow";
export { ClientsScreen } from "./components/ClientsScreen";
export { useClient, useClients, type ClientFilter } from "./hooks/clientQueries";
