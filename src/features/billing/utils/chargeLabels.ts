import type { TFunction } from "i18next";
import type { Tone } from "@/constants/theme";
import type { Schema } from "@/services/api";
import type { BadgeProps } from "@/shared/design";

type Charge = Schema<"Charge">;

export const CHARGE_STATUSES = [
  "pending",
  "paid",
  "active_subscription",
  "failed",
  "cancelled",
] as const;

export const METHOD_ICONS = {
  pix: "qrcode",
  link: "link-variant",
  subscription: "autorenew",
} as const;

const TONE_BY_STATUS: Record<Charge["status"] | "active", Tone> = {
  pending: "warning",
  paid: "positive",
  active: "info",
  active_subscription: "info",
  failed: "negative",
  cancelled: "neutral",
};

export function getStatusBadge({ status, refundedCents }: Charge, t: TFunction): BadgeProps {
  if (status === "paid" && refundedCents > 0)
    return { tone: "neutral", label: t("billing.refunded") };
  return { tone: TONE_BY_STATUS[status], label: t(`billing.statuses.${status}`) };
}

export function getRenewalBadge({ status }: Charge["renewals"][number], t: TFunction): BadgeProps {
  return {
    tone: TONE_BY_STATUS[status],
    label:
      status === "pending" || status === "active"
        ? t("billing.scheduled")
        : t(`billing.statuses.${status}`),
  };
}

export function describeMethod({ method, interval }: Charge, t: TFunction): string {
  return interval ? t(`billing.intervals.${interval}`) : t(`billing.methods.${method}`);
}
