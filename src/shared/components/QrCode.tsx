import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Svg } from "react-native-svg";
import { radius, sizes, spacing } from "@/constants/theme";
import { IconButton } from "../design";
import { useColors, useServices } from "../hooks";
import { showErrorToast } from "../utils";

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
}

/**
 * A QR code with a button that shares it as an image. It is black on white in both colour schemes,
 * since not every scanner reads an inverted code.
 */
export function QrCode({ value, label }: QrCodeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileSharing } = useServices();
  const svgRef = useRef<Svg>(null);

  function shareImage(): void {
    svgRef.current?.toDataURL((base64) =>
      fileSharing.sharePng(base64, "qr-code.png").catch(showErrorToast),
    );
  }

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.frame, { borderColor: colors.outlineVariant }]}
      >
        <QRCode
          value={value}
          size={200}
          quietZone={spacing.xl}
          getRef={(svg) => void (svgRef.current = svg)}
        />
      </View>
      <IconButton
        icon="share-variant-outline"
        label={t("links.shareQrCode")}
        color="primary"
        onPress={shareImage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the button, which centres the code.
  row: {
    flexDirection: "row",
    alignSelf: "center",
    alignItems: "flex-end",
    paddingLeft: sizes.button,
  },
  frame: { borderWidth: 1, borderRadius: radius.card, overflow: "hidden" },
});
