import { create } from "zustand";

type MonthByClientId = Record<string, string | undefined>;

interface MonthState {
  /** The month that the user chose, shared by all of a client's tabs. */
  selectedMonths: MonthByClientId;
  /** The client's latest month with data, shown until the user chooses another. */
  defaultMonths: MonthByClientId;
}

export const useMonthStore = create<MonthState>(() => ({ selectedMonths: {}, defaultMonths: {} }));

export function selectMonth(clientId: string, month: string): void {
  useMonthStore.setState(({ selectedMonths }) => ({
    selectedMonths: { ...selectedMonths, [clientId]: month },
  }));
}

export function setDefaultMonth(clientId: string, month: string): void {
  useMonthStore.setState(({ defaultMonths }) => ({
    defaultMonths: { ...defaultMonths, [clientId]: month },
  }));
}
