import { amortizeBalance } from "../../utils/amortization.ts";
import { addMonths } from "../../utils/dates.ts";
import { createProjection, type History } from "../tracking/history.ts";
import type { Debt } from "./schemas.ts";

type DebtProjection = Pick<Debt, "status" | "payoffMonth" | "projection">;

const NO_PAYOFF = { payoffMonth: null, projection: [] };

/** Projects from the agreed payment and rate; without a payment, from the balance's recent decrease. */
export function projectDebt({
  amountCents,
  averageChangeCents,
  baseMonth,
  rate,
  monthlyPaymentCents,
}: History & Pick<Debt, "rate" | "monthlyPaymentCents">): DebtProjection {
  function projectPayments(ratePercent: number, paymentCents: number): DebtProjection {
    const balances = amortizeBalance(amountCents, ratePercent, paymentCents);
    if (!balances) return { status: "not_decreasing", ...NO_PAYOFF };
    return {
      status: "decreasing",
      payoffMonth: addMonths(baseMonth, balances.length),
      projection: createProjection(baseMonth, balances),
    };
  }

  if (amountCents === 0) return { status: "paid_off", ...NO_PAYOFF };
  if (monthlyPaymentCents !== null) return projectPayments(rate ?? 0, monthlyPaymentCents);
  // A change in the balance already includes the interest.
  if (averageChangeCents !== null) return projectPayments(0, -averageChangeCents);
  return { status: "unknown", ...NO_PAYOFF };
}
