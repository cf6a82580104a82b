import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/design";
import { useShareDownload } from "@/shared/hooks";
import type { PlanPath } from "../hooks/planQueries";

interface SharePlanButtonProps {
  path: PlanPath;
  fileName: string;
}

export function SharePlanButton({ path, fileName }: SharePlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const download = {
    path: `/clients/${path.clientId}/plans/${path.planId}/pdf`,
    fileName,
    mimeType: "application/pdf",
  };
  return (
    <IconButton
      requiresConnection
      icon="share-variant-outline"
      label={t("plans.share")}
      isDisabled={shareDownload.isPending}
      onPress={() => shareDownload.mutate(download)}
    />
  );
}
