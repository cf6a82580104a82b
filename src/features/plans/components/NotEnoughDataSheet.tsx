import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportSourceSheet } from "@/features/imports";
import { ModalSheet } from "@/shared/components";
import { Button, Text } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";

interface NotEnoughDataSheetProps {
  clientId: string;
  month: string;
  onChangeMonth(): void;
  onClose(): void;
}

export function NotEnoughDataSheet({
  clientId,
  month,
  onChangeMonth,
  onClose,
}: NotEnoughDataSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [isImporting, setIsImporting] = useState(false);

  if (isImporting) return <ImportSourceSheet clientId={clientId} onClose={onClose} />;
  const footer = (
    <>
      <Button
        requiresConnection
        icon="tray-arrow-up"
        label={t("imports.importStatement")}
        onPress={() => setIsImporting(true)}
      />
      <Button variant="text" label={t("plans.changeMonth")} onPress={onChangeMonth} />
    </>
  );
  return (
    <ModalSheet title={t("errors.api.not_enough_data")} footer={footer} onClose={onClose}>
      <Text variant="row" color="onSurfaceVariant">
        {t("plans.notEnoughData", { month: formatDate(month, "month") })}
      </Text>
    </ModalSheet>
  );
}
