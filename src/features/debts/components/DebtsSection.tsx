import type { ReactNode } from "react";
import { RecordList, useRecords } from "@/features/tracking";
import type { ClientSectionProps } from "@/shared/hooks";
import { DebtFormSheet } from "./DebtFormSheet";
import { DebtRow } from "./DebtRow";
import { DebtSummary, DebtTotalsCard } from "./DebtSummaries";

export function DebtsSection({ clientId }: ClientSectionProps): ReactNode {
  const query = useRecords("debts", clientId);
  return (
    <RecordList
      resource="debts"
      clientId={clientId}
      query={query}
      emptyIcon="cash-clock"
      getName={(debt) => debt.creditor}
      TotalsCard={DebtTotalsCard}
      Row={DebtRow}
      Summary={DebtSummary}
      Form={DebtFormSheet}
    />
  );
}
