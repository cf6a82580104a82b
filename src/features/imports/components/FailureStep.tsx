import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ScrollPage } from "@/shared/components";
import { Button, StateMessage } from "@/shared/design";
import { showErrorToast } from "@/shared/utils";
import { useRetryImport, type ImportPath } from "../hooks/importQueries";
import { ImportSourceSheet } from "./ImportSourceSheet";

interface FailureStepProps {
  path: ImportPath;
  error: NonNullable<Schema<"Import">["error"]>;
}

export function FailureStep({ path, error }: FailureStepProps): ReactNode {
  const { t } = useTranslation();
  const retryImport = useRetryImport(path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollPage>
      <StateMessage
        icon="file-alert-outline"
        tone="warning"
        title={t(`imports.errors.${error}.title`)}
        description={t(`imports.errors.${error}.description`)}
      >
        <Button
          requiresConnection
          label={t("imports.chooseAnotherFile")}
          onPress={() => setIsSheetOpen(true)}
        />
        {error === "internal_error" && (
          <Button
            requiresConnection
            variant="text"
            label={t("common.retry")}
            isLoading={retryImport.isPending}
            onPress={() => retryImport.mutateAsync({}).catch(showErrorToast)}
          />
        )}
        {isSheetOpen && (
          <ImportSourceSheet clientId={path.clientId} onClose={() => setIsSheetOpen(false)} />
        )}
      </StateMessage>
    </ScrollPage>
  );
}
