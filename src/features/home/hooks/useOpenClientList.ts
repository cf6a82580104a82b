import { useNavigation } from "@react-navigation/native";
import type { ClientFilter } from "@/features/clients";

export function useOpenClientList(): (filter: ClientFilter) => void {
  const navigation = useNavigation();
  return (filter) => navigation.navigate("EducatorTabs", { screen: "Clients", params: { filter } });
}
