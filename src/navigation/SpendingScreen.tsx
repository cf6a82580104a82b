import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportButton } from "@/features/imports";
import { AmountVisibilityButton, ScreenLayout } from "@/shared/components";
import { useOwnClientId, type ClientSection } from "@/shared/hooks";
import { ClientSectionTabs } from "./ClientSectionTabs";

const SECTIONS: ClientSection[] = ["Overview", "Transactions", "Limits", "Debts", "Plans"];

export function SpendingScreen(): ReactNode {
  const { t } = useTranslation();
  const clientId = useOwnClientId();
  const actions = (
    <>
      <AmountVisibilityButton />
      <ImportButton clientId={clientId} appearance="icon" />
    </>
  );
  return (
    <ScreenLayout title={t("overview.spendingTab")} actions={actions}>
      <ClientSectionTabs clientId={clientId} sections={SECTIONS} />
    </ScreenLayout>
  );
}
