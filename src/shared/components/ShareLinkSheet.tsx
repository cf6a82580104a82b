import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Button, Row, Text } from "../design";
import { useServices } from "../hooks";
import { copyLink, showErrorToast } from "../utils";
import { ModalSheet, type ModalSheetProps } from "./ModalSheet";
import { QrCode } from "./QrCode";

interface ShareLinkSheetProps extends Pick<
  ModalSheetProps,
  "title" | "subtitle" | "onClose" | "children"
> {
  url: string;
}

/** A public page's link as a QR code, with buttons to copy and share it. */
export function ShareLinkSheet({ url, children, ...sheetProps }: ShareLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const footer = (
    <Row canWrap>
      <Button
        variant="tonal"
        icon="content-copy"
        label={t("links.copy")}
        style={styles.button}
        onPress={() => copyLink(url)}
      />
      <Button
        icon="share-variant-outline"
        label={t("links.share")}
        style={styles.button}
        onPress={() => fileSharing.shareText(url).catch(showErrorToast)}
      />
    </Row>
  );
  return (
    <ModalSheet {...sheetProps} footer={footer}>
      <QrCode value={url} label={t("links.qrCode")} />
      <Text selectable variant="caption" color="onSurfaceVariant" align="center">
        {url}
      </Text>
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
