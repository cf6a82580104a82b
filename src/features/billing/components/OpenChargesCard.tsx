import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Avatar, Card } from "@/shared/design";
import { describeMethod, METHOD_ICONS } from "../utils/chargeLabels";
import { ChargeRow } from "./ChargeRow";
import { ChargeSheet } from "./ChargeSheet";

/** A client's open charges and subscriptions. Shows nothing when there are none. */
export function OpenChargesCard({ charges = [] }: { charges?: Schema<"Charge">[] }): ReactNode {
  const { t } = useTranslation();
  const [openCharge, setOpenCharge] = useState<Schema<"Charge"> | null>(null);
  return (
    <>
      {charges.length > 0 && (
        <Card isList title={t("billing.openCharges")}>
          {charges.map((charge) => (
            <ChargeRow
              key={charge.id}
              charge={charge}
              leading={<Avatar icon={METHOD_ICONS[charge.method]} accent="teal" />}
              title={charge.description}
              subtitle={describeMethod(charge, t)}
              onPress={() => setOpenCharge(charge)}
            />
          ))}
        </Card>
      )}
      {openCharge && <ChargeSheet charge={openCharge} onClose={() => setOpenCharge(null)} />}
    </>
  );
}
