import { extractText } from "unpdf";
import { createClientResource } from "./coachingFactories.ts";
import { createCsv, importStatement } from "./factories.ts";

/** Imports a salary of R$ 5.000 and restaurant bills of R$ 20, `transactionCount` rows in all. */
export function importTestMonth(client, transactionCount = 30, month = "2026-09") {
  const bills = Array(transactionCount - 1).fill(`${month}-15;RESTAURANTE AURORA;-20,00`);
  return importStatement(client, createCsv(`${month}-01;SALARIO TECELAR LTDA;5.000,00`, ...bills));
}

/** Requests a plan and runs its job. Returns the plan with its API `path`. */
export async function generatePlan(client, fields = {}) {
  const { path } = await createClientResource(client, "plans", { month: "2026-09", ...fields });
  await client.educator.app.runJobs();
  return { ...(await client.educator.get(path)).body, path };
}

export async function createReadyPlan(client, fields = {}) {
  await importTestMonth(client);
  return generatePlan(client, fields);
}

export async function readPdfText(user, plan) {
  const { body } = await user.get(`${plan.path}/pdf`).responseType("blob").expect(200);
  const { text } = await extractText(new Uint8Array(body), { mergePages: true });
  return text.replace(/\s+/g, " ");
}

export function createCategoryFigures(key: string, expenseCents: number, fields = {}) {
  const merchants = [{ name: "Merchant", expenseCents }];
  return {
    id: key,
    key,
    name: key,
    expenseCents,
    limitCents: null,
    averageCents: null,
    merchants,
    ...fields,
  };
}

export function createDebtFigures(fields = {}) {
  return {
    creditor: "Overdraft",
    balanceCents: 180_000,
    rate: 8,
    monthlyInterestCents: 14_400,
    monthlyPaymentCents: null,
    paidPercent: 0,
    status: "unknown",
    payoffMonth: null,
    ...fields,
  };
}

export function createGoalFigures(fields = {}) {
  return {
    title: "Trip",
    targetCents: 600_000,
    savedCents: 100_000,
    remainingCents: 500_000,
    dueMonth: "2027-02",
    progressPercent: 16,
    status: "behind",
    monthlyNeededCents: 100_000,
    monthlyAverageCents: 40_000,
    ...fields,
  };
}

/** A first month with an income of R$ 5.000 and the expenses of `categories`. */
export function createPlanFigures({
  incomeCents = 500_000,
  categories = [createCategoryFigures("housing", 440_000)],
  ...fields
} = {}) {
  const expenseCents = categories.reduce((sum, category) => sum + category.expenseCents, 0);
  const totals = {
    month: "2026-09",
    incomeCents,
    expenseCents,
    balanceCents: incomeCents - expenseCents,
    transactionCount: 30,
  };
  return {
    totals,
    isPartialMonth: false,
    previousTotals: null,
    trend: [totals],
    averages: null,
    categories,
    debts: [],
    goals: [],
    installments: null,
    reserveCents: 0,
    netWorthCents: null,
    previousNetWorthCents: null,
    previousPlan: null,
    ...fields,
  };
}
