import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ColorName } from "@/constants/theme";
import { useColors } from "../hooks";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as an accent's, in place of `color`. */
  tint?: string;
}

export function Icon({ name, size = 24, color = "onSurface", tint }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
}
