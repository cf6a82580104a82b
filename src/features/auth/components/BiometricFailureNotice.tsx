import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/shared/design";
import { MAX_FAILURE_COUNT, useSecurityStore } from "../utils/securityStore";

export function BiometricFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const failureCount = useSecurityStore((state) => state.settings.failureCount);
  return (
    failureCount > 0 && (
      <Notice
        tone="warning"
        message={t("auth.attemptsLeft", { count: Math.max(0, MAX_FAILURE_COUNT - failureCount) })}
      />
    )
  );
}
