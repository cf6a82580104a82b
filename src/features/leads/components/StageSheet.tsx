import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/shared/components";
import { useStageChange } from "../hooks/leadActions";
import { STAGES, type Lead } from "../utils/leads";

/** Moves a lead without dragging. */
export function StageSheet({ lead, onClose }: { lead: Lead; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const changeStage = useStageChange();
  return (
    <OptionSheet
      title={t("leads.moveTo")}
      subtitle={lead.name}
      options={STAGES.map((value) => ({ value, title: t(`leads.stages.${value}`) }))}
      selectedValue={lead.stage}
      onSelect={(stage) => changeStage(lead, stage)}
      onClose={onClose}
    />
  );
}
