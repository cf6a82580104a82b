import { selectMonth, useMonthStore } from "../stores/monthStore";
import { getMonth } from "../utils/dates";
import { useToday } from "./useToday";

/** The month that a client's tabs show, and its setter. */
export function useSelectedMonth(clientId: string): [string, (month: string) => void] {
  const currentMonth = getMonth(useToday());
  const month = useMonthStore(
    (state) => state.selectedMonths[clientId] ?? state.defaultMonths[clientId],
  );
  return [month ?? currentMonth, (newMonth) => selectMonth(clientId, newMonth)];
}
