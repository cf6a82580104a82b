import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, FloatingButton, IconButton, Notice } from "@/shared/design";
import { ImportSourceSheet } from "./ImportSourceSheet";

interface ImportButtonProps {
  clientId: string;
  appearance: "icon" | "floating" | "filled" | "invoicePrompt";
}

/** Starts an import. It is disabled offline. */
export function ImportButton({ clientId, appearance }: ImportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const props = { icon: "tray-arrow-up", onPress: () => setIsSheetOpen(true) } as const;
  return (
    <>
      {appearance === "icon" && (
        <IconButton {...props} requiresConnection label={t("imports.importStatement")} />
      )}
      {appearance === "floating" && <FloatingButton {...props} label={t("imports.import")} />}
      {appearance === "filled" && (
        <Button {...props} requiresConnection label={t("imports.import")} />
      )}
      {appearance === "invoicePrompt" && (
        <Notice {...props} requiresConnection tone="info" message={t("imports.invoicePrompt")} />
      )}
      {isSheetOpen && (
        <ImportSourceSheet clientId={clientId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
