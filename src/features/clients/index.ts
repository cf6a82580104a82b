export { ClientFormSheet } from "./components/ClientFormSheet";
export { ClientMenuButton } from "./components/ClientMenuButton";
export { ClientsScreen } from "./components/ClientsScreen";
export { useClient, useClients } from "./hooks/clientQueries";
