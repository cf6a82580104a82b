import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AmountVisibilityButton, ScreenLayout } from "@/shared/components";
import { useOwnClientId } from "@/shared/hooks";
import { BanksSection } from "./BanksSection";

export function ClientBanksScreen(): ReactNode {
  const { t } = useTranslation();
  const clientId = useOwnClientId();
  return (
    <ScreenLayout title={t("banks.title")} actions={<AmountVisibilityButton />}>
      <BanksSection clientId={clientId} />
    </ScreenLayout>
  );
}
