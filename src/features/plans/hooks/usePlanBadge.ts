import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import type { BadgeProps } from "@/shared/design";
import { useIsEducator } from "@/shared/hooks";

const TONE_BY_STATUS = {
  generating: "neutral",
  failed: "warning",
  ready: "positive",
  released: "info",
} as const;

/** Undefined for a client, whose plans are all released. */
export function usePlanBadge(plan: Schema<"PlanSummary">): BadgeProps | undefined {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const status = plan.releasedAt ? "released" : plan.status;
  return isEducator
    ? { tone: TONE_BY_STATUS[status], label: t(`plans.status.${status}`) }
    : undefined;
}
