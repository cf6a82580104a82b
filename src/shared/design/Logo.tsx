import type { ReactNode } from "react";
import { Path, Rect, Svg } from "react-native-svg";
import { COLORS_BY_SCHEME } from "@/constants/theme";

const { primary, onPrimary, primaryContainer } = COLORS_BY_SCHEME.light;

export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={22} fill={primary} />
      <Path d="M36 10v16" stroke={primaryContainer} strokeWidth={3} strokeLinecap="round" />
      <Path d="M30 27h12l7 9-13 25-13-25z" fill={onPrimary} />
      <Path d="M36 27h6l7 9-13 25z" fill={primaryContainer} />
    </Svg>
  );
}
