import type { Schema } from "@/services/api";
import { defineHandler, type Handler } from "../handler";

const TODAY = "2026-10-28";

interface HomeState {
  educatorHome: Schema<"EducatorHome">;
  clientHome: Schema<"ClientHome">;
}

export function createEducatorHome(
  fields: Partial<Schema<"EducatorHome">> = {},
): Schema<"EducatorHome"> {
  return {
    today: TODAY,
    clientCount: 0,
    limitAlerts: [],
    attentionClients: [],
    attentionCount: 0,
    salesCents: 0,
    openLeadCount: 0,
    todayMeetings: [],
    firstSteps: { hasClient: true, hasTransactions: true, hasLimit: true, hasPlan: true },
    ...fields,
  };
}

export function createClientHome(fields: Partial<Schema<"ClientHome">> = {}): Schema<"ClientHome"> {
  return {
    today: TODAY,
    todayExpenseCents: 0,
    todayExpenses: [],
    monthTotals: {
      month: "2026-10",
      incomeCents: 800_000,
      expenseCents: 510_000,
      balanceCents: 290_000,
      transactionCount: 12,
    },
    limits: [],
    goals: [],
    debtTotals: null,
    nextTasks: [],
    taskCounts: { open: 0, overdue: 0, done: 0 },
    reviewCount: 0,
    overLimitCount: 0,
    bankStatus: "none",
    lastSyncAt: null,
    lastTransactionDate: TODAY,
    attentionReasons: [],
    ...fields,
  };
}

export function createHomeState(): HomeState {
  return { educatorHome: createEducatorHome(), clientHome: createClientHome() };
}

export function createHomeHandlers(state: HomeState): Handler[] {
  return [
    defineHandler("get", "/home", () => state.educatorHome),
    defineHandler("get", "/clients/{clientId}/home", () => state.clientHome),
  ];
}
