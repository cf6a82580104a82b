import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import {
  MAX_FONT_SCALE,
  REDUCED_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from "@/constants/theme";
import { useColors } from "../hooks";

const HEADING_VARIANTS: TextVariant[] = ["hero", "display", "sheetTitle", "screenTitle"];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "onSurface",
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? REDUCED_FONT_SCALE : MAX_FONT_SCALE
      }
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
