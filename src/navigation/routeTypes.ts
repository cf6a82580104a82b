import type { NavigatorScreenParams } from "@react-navigation/native";
import type { BillingParams } from "@/features/billing";
import type { BookingParams, CalendarParams } from "@/features/calendar";
import type { ClientFilter } from "@/features/clients";
import type { LeadsParams } from "@/features/leads";
import type { Loan, SimulatorName } from "@/features/simulators";
import type { TransactionFilter } from "@/features/transactions";
import type { ClientSection } from "@/shared/hooks";

export type ClientSectionParams = Record<ClientSection, undefined>;

export type EducatorTabParams = {
  Home: undefined;
  Clients: { filter: ClientFilter } | undefined;
  Leads: LeadsParams;
  Calendar: CalendarParams;
  Billing: BillingParams;
  More: undefined;
};

export type ClientTabParams = {
  ClientHome: undefined;
  Spending: NavigatorScreenParams<ClientSectionParams> | undefined;
  ClientTasks: NavigatorScreenParams<ClientSectionParams> | undefined;
  ClientBanks: undefined;
  ClientSettings: undefined;
};

export type RootStackParams = {
  Assets: { clientId: string };
  Availability: undefined;
  Booking: BookingParams;
  Categories: undefined;
  ClientDetail: { clientId: string; screen?: ClientSection };
  ClientTabs: NavigatorScreenParams<ClientTabParams> | undefined;
  EducatorTabs: NavigatorScreenParams<EducatorTabParams> | undefined;
  FinancingTables: Loan;
  Import: { clientId: string; importId: string };
  ImportHistory: { clientId: string };
  Meetings: undefined;
  Notifications: undefined;
  Payments: undefined;
  Plan: { clientId: string; planId: string };
  ReviewQueue: { clientId: string };
  Rules: { clientId: string };
  Settings: undefined;
  Simulator: { name: SimulatorName };
  TransactionList: { clientId: string; title: string; filter: TransactionFilter };
};

// Types `useNavigation` in every feature, with no import from this directory.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
