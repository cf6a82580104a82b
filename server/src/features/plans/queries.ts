import { and, desc, eq, isNotNull, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { plans, type PlanRecord } from "../../db/tables/plans.ts";
import { tasks } from "../../db/tables/tasks.ts";
import { queryMonthlyTotals } from "../../db/totals.ts";
import type { SessionUser } from "../../http/access.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import { getTranslator } from "../../locales/translator.ts";
import { selectTopCategories, type PlanContent } from "../../planning/index.ts";
import { sumValues } from "../../utils/collections.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { normalizeText } from "../../utils/text.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import type { Plan, PlanList, PlanSummary } from "./schemas.ts";

export const MIN_TRANSACTION_COUNT = 10;
const OFFERED_MONTH_COUNT = 12;

type Role = SessionUser["role"];

/** A client sees only released plans. */
function matchVisiblePlans(clientId: string, role: Role): SQL | undefined {
  return and(eq(plans.clientId, clientId), isNotNull(plans.releasedAt).if(role === "client"));
}

export async function requirePlan(
  db: Database,
  clientId: string,
  planId: string,
  role: Role,
): Promise<PlanRecord> {
  return requireRow(
    await db
      .select()
      .from(plans)
      .where(and(matchVisiblePlans(clientId, role), eq(plans.id, planId))),
    "plan",
  );
}

export function requireContent({ content, status }: PlanRecord): PlanContent {
  if (!content)
    throw new HttpError("invalid_state", `plan status must be ready, received ${status}`);
  return content;
}

export function getFileName(plan: PlanRecord, clientName: string): string {
  const title = getTranslator(plan.language)("planPdf.title");
  return `${normalizeText(`${title} ${clientName} ${plan.month}`).replace(/[^a-z0-9]+/g, "-")}.pdf`;
}

function summarizePlan(plan: PlanRecord, clientName: string): PlanSummary {
  const actions = plan.content?.actions;
  return {
    ...plan,
    fileName: getFileName(plan, clientName),
    actionCount: actions?.length ?? 0,
    monthlySavingCents: actions ? sumValues(actions, (action) => action.savingCents) : null,
  };
}

export async function listPlans(
  db: Database,
  client: ClientRecord,
  role: Role,
  query: PageQuery,
): Promise<Page<PlanSummary>> {
  const page = await fetchPage(
    db
      .select()
      .from(plans)
      .where(matchVisiblePlans(client.id, role))
      .orderBy(desc(plans.month), desc(plans.createdAt), plans.id),
    query,
  );
  return { ...page, items: page.items.map((plan) => summarizePlan(plan, client.name)) };
}

export async function listPlanMonths(
  { db, clock }: Context,
  client: ClientRecord,
): Promise<PlanList["months"]> {
  const currentMonth = getLocalMonth(clock.getCurrentTime(), client.timeZone);
  return (await queryMonthlyTotals(client.id, currentMonth, OFFERED_MONTH_COUNT).run(db))
    .map((total) => ({ ...total, hasEnoughData: total.transactionCount >= MIN_TRANSACTION_COUNT }))
    .reverse();
}

export async function getPlan(
  db: Database,
  client: ClientRecord,
  planId: string,
  role: Role,
  language: Language,
): Promise<Plan> {
  const plan = await requirePlan(db, client.id, planId, role);
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const planTasks = await db.select({ id: tasks.id }).from(tasks).where(eq(tasks.planId, planId));
  const { figures, summary = null, actions = [] } = plan.content ?? {};
  const topCategories = figures ? selectTopCategories(figures.categories) : null;
  return {
    ...summarizePlan(plan, client.name),
    summary,
    isWordedByModel: plan.content?.isWordedByModel,
    totals: figures?.totals,
    topCategories: topCategories && {
      kind: topCategories.kind,
      items: topCategories.items.map((item) => ({ ...item, category: catalog.getById(item.id) })),
    },
    actions: actions.map((action) => ({
      ...action,
      isTask: planTasks.some((task) => task.id === action.id),
    })),
  };
}
