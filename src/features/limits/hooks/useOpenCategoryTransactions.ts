import { useNavigation } from "@react-navigation/native";
import type { Schema } from "@/services/api";

/** Opens the transactions behind a category's spending in `month`. */
export function useOpenCategoryTransactions(
  clientId: string,
  month: string,
): (category: Schema<"Category">) => void {
  const navigation = useNavigation();
  return (category) =>
    navigation.navigate("TransactionList", {
      clientId,
      title: category.name,
      filter: { month, categoryId: category.id },
    });
}
