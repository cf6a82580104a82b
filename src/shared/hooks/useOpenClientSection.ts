import { useNavigation } from "@react-navigation/native";
import { selectMonth } from "../stores/monthStore";
import { useUser } from "./useUser";

export type ClientSection =
  | "Overview"
  | "Transactions"
  | "Limits"
  | "Debts"
  | "Goals"
  | "Tasks"
  | "Plans"
  | "Notes"
  | "Banks";

export interface ClientSectionProps {
  clientId: string;
}

/** `month` becomes the selected month of the client's sections. */
export type OpenClientSection = (clientId: string, section: ClientSection, month?: string) => void;

/** Opens a section of a client's finances: in Client Detail for an educator, and in their own tabs for a client. */
export function useOpenClientSection(): OpenClientSection {
  const navigation = useNavigation();
  const { role } = useUser();
  return (clientId, section, month) => {
    if (month) selectMonth(clientId, month);
    const params = { screen: section };
    const options = { pop: true };
    if (role === "educator") navigation.navigate("ClientDetail", { clientId, ...params }, options);
    else if (section === "Banks")
      navigation.navigate("ClientTabs", { screen: "ClientBanks" }, options);
    else if (section === "Tasks" || section === "Goals")
      navigation.navigate("ClientTabs", { screen: "ClientTasks", params }, options);
    else navigation.navigate("ClientTabs", { screen: "Spending", params }, options);
  };
}
