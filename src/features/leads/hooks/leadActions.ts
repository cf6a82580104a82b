import { useTranslation } from "react-i18next";
import { useOpenClientSection } from "@/shared/hooks";
import { playSuccessHaptic, showErrorToast, showToast } from "@/shared/utils";
import type { Lead, LeadStage } from "../utils/leads";
import { useConvertLead, useMoveLead } from "./leadQueries";

/** Returns a function that moves a lead and reports the result in a toast with Undo. */
export function useStageChange(): (lead: Lead, stage: LeadStage) => void {
  const { t } = useTranslation();
  const { mutateAsync: moveLead } = useMoveLead();
  return (lead, stage) => {
    if (stage === lead.stage) return;
    const undoMove = (): void =>
      void moveLead({ lead: { ...lead, stage }, stage: lead.stage }).catch(showErrorToast);
    moveLead({ lead, stage }).then(() => {
      playSuccessHaptic();
      showToast(t("leads.moved", { stage: t(`leads.stages.${stage}`) }), {
        label: t("common.undo"),
        onPress: undoMove,
      });
    }, showErrorToast);
  };
}

export function useConversion({ id, name }: Lead): { convertLead(): void; isConverting: boolean } {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const { mutateAsync, isPending } = useConvertLead(id);

  function reportConversion({ clientId }: Lead): void {
    playSuccessHaptic();
    const action = clientId
      ? { label: t("common.open"), onPress: () => openClientSection(clientId, "Overview") }
      : undefined;
    showToast(t("leads.converted", { name }), action);
  }

  return {
    convertLead: () => void mutateAsync().then(reportConversion, showErrorToast),
    isConverting: isPending,
  };
}
