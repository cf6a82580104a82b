import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClientPicker } from "@/features/clients";
import type { Schema } from "@/services/api";
import { ModalSheet, QueryBoundary } from "@/shared/components";
import { usePaymentAccount } from "../hooks/billingQueries";
import { ChargeFormSheet } from "./ChargeFormSheet";
import { ChargeSheet } from "./ChargeSheet";
import { PaymentAccountPrompt } from "./PaymentAccountPrompt";

/** Three sheets in turn: the client, the form, and the new charge with its code. */
export function NewChargeFlow({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const accountQuery = usePaymentAccount();
  const [client, setClient] = useState<Schema<"ClientSummary"> | null>(null);
  const [charge, setCharge] = useState<Schema<"Charge"> | null>(null);

  if (charge) return <ChargeSheet charge={charge} onClose={onClose} />;
  if (client)
    return (
      <ChargeFormSheet
        client={client}
        supportsSubscriptions={accountQuery.data?.supportsSubscriptions ?? false}
        onCreated={setCharge}
        onClose={onClose}
      />
    );
  return (
    <ModalSheet title={t("billing.newCharge")} onClose={onClose}>
      <QueryBoundary query={accountQuery}>
        {({ status }) =>
          status === "linked" ? (
            <ClientPicker onSelect={setClient} />
          ) : (
            <PaymentAccountPrompt status={status} />
          )
        }
      </QueryBoundary>
    </ModalSheet>
  );
}
