import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { MenuSheet } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { useAmountMask } from "@/shared/hooks";
import type { PlanProps } from "../hooks/planQueries";
import { ActionFormSheet } from "./ActionFormSheet";
import { ActionNumber } from "./ActionNumber";
import { SummaryFormSheet } from "./SummaryFormSheet";

const MAX_ACTION_COUNT = 7;

type OpenSheet = { kind: "menu" | "summary" } | { kind: "action"; action?: Schema<"PlanAction"> };

/** Lists the parts of the plan, and opens the form of the chosen one. */
export function EditPlanButton(props: PlanProps): ReactNode {
  const { actions } = props.plan;
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        requiresConnection
        icon="pencil-outline"
        label={t("plans.edit")}
        onPress={() => setOpenSheet({ kind: "menu" })}
      />
      {openSheet?.kind === "menu" && (
        <MenuSheet
          title={t("plans.edit")}
          subtitle={t("plans.editHint")}
          onClose={closeSheet}
          items={[
            {
              icon: "text-long",
              title: t("plans.summary"),
              onPress: () => setOpenSheet({ kind: "summary" }),
            },
            ...actions.map((action, index) => ({
              leading: <ActionNumber index={index} />,
              title: maskText(action.title),
              onPress: () => setOpenSheet({ kind: "action", action }),
            })),
            actions.length < MAX_ACTION_COUNT && {
              icon: "plus",
              title: t("plans.addAction"),
              titleColor: "primary",
              onPress: () => setOpenSheet({ kind: "action" }),
            },
          ]}
        />
      )}
      {openSheet?.kind === "summary" && <SummaryFormSheet {...props} onClose={closeSheet} />}
      {openSheet?.kind === "action" && (
        <ActionFormSheet {...props} action={openSheet.action} onClose={closeSheet} />
      )}
    </>
  );
}
