import type { ReactNode } from "react";
import type { Schema } from "@/services/api";
import { Avatar } from "@/shared/design";

export const ACCOUNT_APPEARANCES = {
  checking: { icon: "bank-outline", accent: "blue" },
  credit_card: { icon: "credit-card-outline", accent: "violet" },
  savings: { icon: "piggy-bank-outline", accent: "green" },
  investment: { icon: "chart-line", accent: "amber" },
} as const;

export function AccountAvatar({ type }: { type: Schema<"AccountType"> }): ReactNode {
  return <Avatar {...ACCOUNT_APPEARANCES[type]} />;
}
