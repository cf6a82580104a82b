import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { queryLimitUsage } from "../../db/limitUsage.ts";
import { combineQueries } from "../../db/Query.ts";
import { queryMonthlyTotals } from "../../db/totals.ts";
import type { Language } from "../../locales/languages.ts";
import { sumValues } from "../../utils/collections.ts";
import { getLocalDate, getMonth } from "../../utils/dates.ts";
import { queryCategoryCatalog } from "../categories/catalog.ts";
import { queryClientSummary } from "../clients/summaries.ts";
import { calculateDebtTotals, queryDebts } from "../debts/service.ts";
import { queryGoals } from "../goals/service.ts";
import { serializeLimits } from "../limits/queries.ts";
import { listUpcomingMeetings } from "../meetings/queries.ts";
import { listPlans } from "../plans/queries.ts";
import { countTasks, queryTasks } from "../tasks/service.ts";
import { queryTransactions } from "../transactions/queries.ts";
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
  const [expenses, totals, catalog, limitUsages, goals, debts, tasks, summary] =
    await combineQueries(
      queryTransactions(client, { kind: "expense", firstDate: today, lastDate: today }, language),
      queryMonthlyTotals(client.id, month, 1),
      queryCategoryCatalog(client.educatorId, language),
      queryLimitUsage(client.id, month),
      queryGoals(context, client),
      queryDebts(context, client),
      queryTasks(context, client),
      queryClientSummary(context, client),
    ).run(db);
  const plans = await listPlans(db, client, "client", { limit: 1 });
  const meetings = await listUpcomingMeetings(context, client);
  return {
    today,
    todayExpenseCents: sumValues(expenses, (expense) => -expense.amountCents),
    todayExpenses: expenses.slice(0, MAX_EXPENSE_COUNT),
    monthTotals: getOnlyRow(totals),
    limits: serializeLimits(limitUsages, catalog),
    goals,
    debtTotals: debts.length > 0 ? calculateDebtTotals(debts) : null,
    nextTasks: tasks.filter((task) => !task.done).slice(0, MAX_TASK_COUNT),
    taskCounts: countTasks(tasks),
    latestPlan: plans.items[0],
    nextMeeting: meetings[0],
    ...summary,
  };
}
