import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "../hooks";

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
}

/** Black on white in both colour schemes, since not every scanner reads an inverted code. */
export function QrCode({ value, label }: QrCodeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { borderColor: colors.outlineVariant }]}
    >
      <QRCode value={value} size={168} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: "white",
  },
});
