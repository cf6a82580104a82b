import type { ResponseBody, Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";

type Resource = "assets" | "debts" | "goals";
type TrackedRecord = Schema<"Asset" | "Debt" | "Goal">;
type History = Pick<TrackedRecord, "id" | "entries" | "trend" | "changeCents">;

interface TrackedRecordState {
  assets: Schema<"Asset">[];
  debts: Schema<"Debt">[];
  goals: Schema<"Goal">[];
  recordTotals: {
    assets?: ResponseBody<"/clients/{clientId}/assets">["totals"];
    debts?: ResponseBody<"/clients/{clientId}/debts">["totals"];
    goals?: ResponseBody<"/clients/{clientId}/goals">["totals"];
  };
}

function createHistory(septemberCents: number, octoberCents: number): History {
  const entries = [
    { month: "2026-09", amountCents: septemberCents },
    { month: "2026-10", amountCents: octoberCents },
  ];
  return { id: generateId(), entries, trend: entries, changeCents: octoberCents - septemberCents };
}

export function createAsset(fields: Partial<Schema<"Asset">> = {}): Schema<"Asset"> {
  return {
    ...createHistory(1_760_000, 1_860_000),
    name: "Savings account",
    isEmergencyReserve: false,
    valueCents: 1_860_000,
    ...fields,
  };
}

export function createDebt(fields: Partial<Schema<"Debt">> = {}): Schema<"Debt"> {
  return {
    ...createHistory(100_000, 70_000),
    creditor: "Overdraft",
    rate: 10,
    monthlyPaymentCents: 40_000,
    balanceCents: 70_000,
    monthlyInterestCents: 7000,
    paidPercent: 30,
    status: "decreasing",
    payoffMonth: "2027-01",
    projection: [{ month: "2026-11", amountCents: 37_000 }],
    ...fields,
  };
}

export function createGoal(fields: Partial<Schema<"Goal">> = {}): Schema<"Goal"> {
  return {
    ...createHistory(570_000, 620_000),
    title: "Emergency fund",
    targetCents: 1_000_000,
    dueMonth: "2027-08",
    savedCents: 620_000,
    remainingCents: 380_000,
    progressPercent: 62,
    status: "on_track",
    monthlyNeededCents: 38_000,
    monthlyAverageCents: 50_000,
    projectedMonth: "2027-06",
    projection: [],
    ...fields,
  };
}

export function createTrackedRecordState(): TrackedRecordState {
  return { assets: [], debts: [], goals: [], recordTotals: {} };
}

function createItemHandlers(resource: Resource, records: TrackedRecord[]): Handler[] {
  const itemPath = `/clients/{clientId}/${resource}/{recordId}` as const;
  const entryPath = `${itemPath}/entries/{month}` as const;

  function removeEntry({ recordId, month }: { recordId: string; month: string }): TrackedRecord {
    const record = findRecord(records, recordId);
    record.entries = record.entries.filter((entry) => entry.month !== month);
    return record;
  }

  return [
    defineHandler("patch", itemPath, ({ params, body }) =>
      Object.assign(findRecord(records, params.recordId), body),
    ),
    defineHandler("delete", itemPath, ({ params }) => removeRecord(records, params.recordId)),
    defineHandler("put", entryPath, ({ params, body }) => {
      const record = removeEntry(params);
      record.entries.push({ month: params.month, ...body });
      return record;
    }),
    defineHandler("delete", entryPath, ({ params }) => void removeEntry(params)),
  ];
}

export function createTrackedRecordHandlers(state: TrackedRecordState): Handler[] {
  const { assets, debts, goals, recordTotals } = state;
  const listFields = { month: "2026-10", trend: [] };
  return [
    defineHandler("get", "/clients/{clientId}/assets", ({ query }) => ({
      ...listFields,
      ...query,
      ...createPage(assets),
      totals: recordTotals.assets ?? null,
    })),
    defineHandler("get", "/clients/{clientId}/debts", () => ({
      ...listFields,
      ...createPage(debts),
      totals: recordTotals.debts ?? null,
    })),
    defineHandler("get", "/clients/{clientId}/goals", () => ({
      ...listFields,
      ...createPage(goals),
      totals: recordTotals.goals ?? null,
    })),
    defineHandler("post", "/clients/{clientId}/assets", ({ body }) =>
      addRecord(assets, createAsset(body)),
    ),
    defineHandler("post", "/clients/{clientId}/debts", ({ body }) =>
      addRecord(debts, createDebt(body)),
    ),
    defineHandler("post", "/clients/{clientId}/goals", ({ body }) =>
      addRecord(goals, createGoal(body)),
    ),
    ...createItemHandlers("assets", assets),
    ...createItemHandlers("debts", debts),
    ...createItemHandlers("goals", goals),
  ];
}
