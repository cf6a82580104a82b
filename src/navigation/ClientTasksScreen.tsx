import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AmountVisibilityButton, ScreenLayout } from "@/shared/components";
import { useOwnClientId, type ClientSection } from "@/shared/hooks";
import { ClientSectionTabs } from "./ClientSectionTabs";

const SECTIONS: ClientSection[] = ["Tasks", "Goals"];

export function ClientTasksScreen(): ReactNode {
  const { t } = useTranslation();
  const clientId = useOwnClientId();
  return (
    <ScreenLayout title={t("tasks.withGoals")} actions={<AmountVisibilityButton />}>
      <ClientSectionTabs clientId={clientId} sections={SECTIONS} />
    </ScreenLayout>
  );
}
