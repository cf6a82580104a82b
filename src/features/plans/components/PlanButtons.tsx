import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConfirmSheet } from "@/shared/components";
import { Button, Row } from "@/shared/design";
import { useIsEducator } from "@/shared/hooks";
import { playSuccessHaptic, showErrorToast, showToast } from "@/shared/utils";
import { useDeletePlan, useSetPlanReleased, type PlanProps } from "../hooks/planQueries";
import { useOpenPlanPdf } from "../hooks/useOpenPlanPdf";

/** The footer of a ready plan. */
export function PlanFooter({ path, plan }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const openPdf = useOpenPlanPdf(path);
  const setReleased = useSetPlanReleased(path);

  function handleReleased(): void {
    playSuccessHaptic();
    showToast(t("plans.released"));
  }

  return (
    <Row canWrap>
      {isEducator && !plan.releasedAt && (
        <Button
          requiresConnection
          variant="tonal"
          label={t("plans.release")}
          isLoading={setReleased.isPending}
          onPress={() => setReleased.mutateAsync(true).then(handleReleased, showErrorToast)}
          style={styles.footerButton}
        />
      )}
      <Button
        requiresConnection
        icon="file-document-outline"
        label={t("plans.openPdf")}
        isLoading={openPdf.isPending}
        onPress={() => openPdf.mutate()}
        style={styles.footerButton}
      />
    </Row>
  );
}

/** The educator's buttons that withdraw and delete a plan. */
export function PlanRemovalButtons({ path, plan }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setReleased = useSetPlanReleased(path);
  const deletePlan = useDeletePlan(path);
  const [isConfirming, setIsConfirming] = useState(false);

  function withdrawPlan(): void {
    setReleased.mutateAsync(false).then(() => showToast(t("plans.withdrawn")), showErrorToast);
  }

  async function handleDelete(): Promise<void> {
    await deletePlan.mutateAsync();
    showToast(t("common.deleted"));
    navigation.goBack();
  }

  return (
    <>
      {plan.releasedAt !== null && (
        <Button
          requiresConnection
          variant="text"
          icon="eye-off-outline"
          label={t("plans.withdraw")}
          isLoading={setReleased.isPending}
          onPress={withdrawPlan}
        />
      )}
      <Button
        requiresConnection
        variant="dangerText"
        icon="trash-can-outline"
        label={t("plans.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("plans.deleteQuestion")}
          message={t("plans.deleteMessage")}
          confirmLabel={t("plans.confirmDelete")}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1 } });
