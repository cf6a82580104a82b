import { defineTrackedRoutes } from "../tracking/routes.ts";
import { debtChangesSchema, debtSchema, debtTotalsSchema, newDebtSchema } from "./schemas.ts";
import { calculateDebtTotals, createDebt, DEBT_TABLES, queryDebts } from "./service.ts";

export const debtRoutes = defineTrackedRoutes({
  name: "debt",
  tables: DEBT_TABLES,
  itemSchema: debtSchema,
  newItemSchema: newDebtSchema,
  changesSchema: debtChangesSchema,
  totalsSchema: debtTotalsSchema,
  queryItems: queryDebts,
  createItem: createDebt,
  calculateTotals: calculateDebtTotals,
});
