import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Text } from "../design";
import { describeError, playSuccessHaptic } from "../utils";
import { ModalSheet } from "./ModalSheet";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" by default. Set it when the action is itself a cancellation. */
  dismissLabel?: string;
  /** Runs the destructive request. A rejection is shown in the sheet. */
  onConfirm(): Promise<unknown>;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onClose,
}: Confirmation & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function handleConfirm(): Promise<void> {
    setIsPending(true);
    await onConfirm().then(playSuccessHaptic, setError);
    setIsPending(false);
  }

  const footer = (
    <>
      {error !== null && <Notice tone="negative" message={describeError(error)} />}
      <Button
        variant="danger"
        requiresConnection
        label={confirmLabel}
        isLoading={isPending}
        onPress={handleConfirm}
      />
      <Button variant="text" label={dismissLabel ?? t("common.cancel")} onPress={onClose} />
    </>
  );
  return (
    <ModalSheet title={title} footer={footer} onClose={onClose}>
      <Text variant="row" color="onSurfaceVariant">
        {message}
      </Text>
    </ModalSheet>
  );
}
