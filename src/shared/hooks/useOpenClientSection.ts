import { useNavigation } from "@react-navigation/native";
import { useUser } from "./useUser";

export type ClientSection = "Overview" | "Transactions" | "Accounts";

export interface ClientSectionProps {
  clientId: string;
}

/** Opens a section of a client's finances: in Client Detail for an educator, and in their own tabs for a client. */
export function useOpenClientSection(): (clientId: string, section: ClientSection) => void {
  const navigation = useNavigation();
  const { role } = useUser();
  return (clientId, section) => {
    if (role === "educator")
      navigation.navigate("ClientDetail", { clientId, screen: section }, { pop: true });
    else
      navigation.navigate(
        "ClientTabs",
        { screen: "Spending", params: { screen: section } },
        { pop: true },
      );
  };
}
