import { amortizeBalance } from "../../utils/amortization.ts";
import { addMonths, countMonthsBetween } from "../../utils/dates.ts";
import { createProjection, type History } from "../tracking/history.ts";
import type { Goal } from "./schemas.ts";

type TrackedGoal = History & Pick<Goal, "id" | "title" | "targetCents" | "dueMonth">;

function getStatus(goal: TrackedGoal, projectedMonth: string | null): Goal["status"] {
  if (goal.amountCents >= goal.targetCents) return "reached";
  if (goal.dueMonth < goal.month) return "overdue";
  if (goal.averageChangeCents === null) return "unknown";
  return projectedMonth !== null && projectedMonth <= goal.dueMonth ? "on_track" : "behind";
}

/** A goal is on track when its recent monthly increase reaches the target by `dueMonth`. */
export function projectGoal(goal: TrackedGoal): Goal {
  const { amountCents, targetCents, baseMonth, averageChangeCents } = goal;
  const remainingCents = Math.max(targetCents - amountCents, 0);
  const remainders = amortizeBalance(remainingCents, 0, averageChangeCents ?? 0) ?? [];
  const projectedMonth = remainders.length > 0 ? addMonths(baseMonth, remainders.length) : null;
  const depositCount = Math.max(countMonthsBetween(baseMonth, goal.dueMonth), 1);
  return {
    ...goal,
    savedCents: amountCents,
    remainingCents,
    progressPercent: Math.min(Math.floor((100 * amountCents) / targetCents), 100),
    status: getStatus(goal, projectedMonth),
    monthlyNeededCents: Math.ceil(remainingCents / depositCount),
    monthlyAverageCents: averageChangeCents,
    projectedMonth,
    projection: createProjection(
      baseMonth,
      remainders.map((cents) => targetCents - cents),
    ),
  };
}
