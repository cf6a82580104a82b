import type { Schema } from "@/services/api";
import { defineHandler, type Handler } from "../handler";

type Overview = Schema<"Overview">;

export function createOverview(fields: Partial<Overview> = {}): Overview {
  const totals = {
    month: "2026-10",
    incomeCents: 0,
    expenseCents: 0,
    balanceCents: 0,
    transactionCount: 0,
    ...fields,
  };
  return {
    trend: [totals],
    categories: [],
    commitments: { totalCents: 0, months: [], purchases: [] },
    assetCents: null,
    debtCents: null,
    netWorthCents: null,
    reviewCount: 0,
    latestMonth: null,
    ...totals,
  };
}

export function createOverviewState(): { overviews: Overview[] } {
  return { overviews: [] };
}

export function createOverviewHandlers({ overviews }: { overviews: Overview[] }): Handler[] {
  return [
    defineHandler(
      "get",
      "/clients/{clientId}/overview",
      ({ query }) =>
        overviews.find(({ month }) => month === (query.month ?? month)) ?? createOverview(query),
    ),
  ];
}
