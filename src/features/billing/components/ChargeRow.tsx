import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Badge, ListRow, MoneyText, type ListRowProps } from "@/shared/design";
import { getStatusBadge } from "../utils/chargeLabels";

export function ChargeRow({
  charge,
  ...rowProps
}: ListRowProps & { charge: Schema<"Charge"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      isCompact
      figure={<MoneyText cents={charge.amountCents} />}
      figureNote={<Badge {...getStatusBadge(charge, t)} />}
    />
  );
}
