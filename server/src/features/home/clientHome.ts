import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { listMonthlyTotals } from "../../db/totals.ts";
import type { Language } from "../../locales/languages.ts";
import { sumValues } from "../../utils/collections.ts";
import { getLocalDate, getMonth } from "../../utils/dates.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { getClientSummary } from "../clients/summaries.ts";
import { calculateDebtTotals, listDebts } from "../debts/service.ts";
import { listGoals } from "../goals/service.ts";
import { listLimits } from "../limits/queries.ts";
import { listUpcomingMeetings } from "../meetings/queries.ts";
import { listPlans } from "../plans/queries.ts";
import { countTasks, listTasks } from "../tasks/service.ts";
import { matchFilter, selectTransactions } from "../transactions/queries.ts";
import type { ClientHome } from "./schemas.ts";

const MAX_EXPENSE_COUNT = 20;
const MAX_TASK_COUNT = 3;

export async function getClientHome(
  context: Context,
  client: ClientRecord,
  language: Language,
): Promise<ClientHome> {
  const { db, clock } = context;
  const today = getLocalDate(clock.getCurrentTime(), client.timeZone);
  const month = getMonth(today);
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const isTodayExpense = and(
    matchFilter(client.id, { kind: "expense" }, catalog),
    eq(transactions.date, today),
  );
  const [expenses, totals, limits, goals, debts, tasks, plans, summary, meetings] =
    await Promise.all([
      selectTransactions(db, catalog, isTodayExpense),
      listMonthlyTotals(db, client.id, month, 1),
      listLimits(db, client.id, month, catalog),
      listGoals(context, client),
      listDebts(context, client),
      listTasks(context, client),
      listPlans(db, client, "client", { limit: 1 }),
      getClientSummary(context, client),
      listUpcomingMeetings(context, client),
    ]);
  return {
    today,
    todayExpenseCents: sumValues(expenses, (expense) => -expense.amountCents),
    todayExpenses: expenses.slice(0, MAX_EXPENSE_COUNT),
    monthTotals: getOnlyRow(totals),
    limits,
    goals,
    debtTotals: debts.length > 0 ? calculateDebtTotals(debts) : null,
    nextTasks: tasks.filter((task) => !task.done).slice(0, MAX_TASK_COUNT),
    taskCounts: countTasks(tasks),
    latestPlan: plans.items[0],
    nextMeeting: meetings[0],
    ...summary,
  };
}
