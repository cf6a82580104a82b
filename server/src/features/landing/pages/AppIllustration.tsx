import type { ReactNode } from "react";
import { usePage } from "../../../website/PageContext.ts";

const CHART_HEIGHT = 90;
const BAR_HEIGHTS = [
  [72, 64],
  [72, 69],
  [76, 60],
  [72, 56],
  [84, 54],
  [72, 45],
] as const;

/** A drawing of the client's dashboard, with example figures. */
export function AppIllustration(): ReactNode {
  const { t } = usePage();
  return (
    <div className="phone" role="img" aria-label={t("landing.illustration.label")}>
      <p className="phone-title">Ana Ribeiro</p>
      <div className="card">
        <small className="muted">{t("landing.illustration.balance")}</small>
        <p className="phone-amount">
          <small className="muted">R$</small> 2.900<span className="muted">,00</span>
        </p>
        <svg viewBox={`0 0 240 ${CHART_HEIGHT}`}>
          {BAR_HEIGHTS.map(([incomeHeight, expenseHeight], index) => (
            <g key={index}>
              <rect
                className="income-bar"
                x={index * 42}
                y={CHART_HEIGHT - incomeHeight}
                width={14}
                height={incomeHeight}
                rx={4}
              />
              <rect
                className="expense-bar"
                x={index * 42 + 16}
                y={CHART_HEIGHT - expenseHeight}
                width={14}
                height={expenseHeight}
                rx={4}
              />
            </g>
          ))}
        </svg>
      </div>
      <div className="card">
        <p>{t("categories.groceries")}</p>
        <div className="phone-progress" />
        <small className="muted">{t("landing.illustration.limit")}</small>
      </div>
      <p className="notice">{t("landing.illustration.plan")}</p>
    </div>
  );
}
