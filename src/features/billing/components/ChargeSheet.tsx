import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { ConfirmSheet, ModalSheet } from "@/shared/components";
import { Button, Row } from "@/shared/design";
import { useServices, useUser } from "@/shared/hooks";
import { copyLink, copyText, showErrorToast } from "@/shared/utils";
import { useCancelCharge, useLiveCharge } from "../hooks/billingQueries";
import { describeMethod } from "../utils/chargeLabels";
import { ChargeDetails } from "./ChargeDetails";

interface ChargeProps {
  charge: Schema<"Charge">;
}

function PaymentButtons({
  charge: { method, pixCode, paymentUrl, description },
}: ChargeProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { fileSharing, webBrowser } = useServices();
  const code = method === "link" ? null : pixCode;
  return (
    <Row canWrap>
      <Button
        variant="tonal"
        icon="content-copy"
        label={t(code ? "billing.copyCode" : "links.copy")}
        onPress={() => (code ? copyText(code, t("billing.codeCopied")) : copyLink(paymentUrl))}
        style={styles.button}
      />
      {role === "educator" ? (
        <Button
          icon="share-variant-outline"
          label={t("billing.shareLink")}
          onPress={() =>
            fileSharing.shareText(`${description}: ${paymentUrl}`).catch(showErrorToast)
          }
          style={styles.button}
        />
      ) : (
        <Button
          requiresConnection
          icon="open-in-new"
          label={t("billing.pay")}
          onPress={() => webBrowser.openPage(paymentUrl).catch(showErrorToast)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

export function ChargeSheet({
  charge: listedCharge,
  onClose,
}: ChargeProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const charge = useLiveCharge(listedCharge);
  const cancelCharge = useCancelCharge(charge.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const isPending = charge.status === "pending";
  const canCancel =
    user.role === "educator" && (isPending || charge.status === "active_subscription");
  const subject = charge.method === "subscription" ? "subscription" : "charge";

  if (isCancelling) {
    return (
      <ConfirmSheet
        title={t(`billing.cancel.${subject}.question`)}
        message={t(`billing.cancel.${subject}.message`)}
        confirmLabel={t(`billing.cancel.${subject}.action`)}
        dismissLabel={t(`billing.cancel.${subject}.keep`)}
        onConfirm={() => cancelCharge.mutateAsync().then(() => setIsCancelling(false))}
        onClose={() => setIsCancelling(false)}
      />
    );
  }
  const footer = (isPending || canCancel) && (
    <>
      {isPending && <PaymentButtons charge={charge} />}
      {canCancel && (
        <Button
          requiresConnection
          variant="dangerText"
          label={t(`billing.cancel.${subject}.action`)}
          onPress={() => setIsCancelling(true)}
        />
      )}
    </>
  );
  const otherParty = user.role === "educator" ? charge.clientName : user.educatorName;
  return (
    <ModalSheet
      title={charge.description}
      subtitle={`${otherParty} · ${describeMethod(charge, t)}`}
      footer={footer}
      onClose={onClose}
    >
      <ChargeDetails charge={charge} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
