import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/theme";

/** In dp at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 315;

/** The factor by which the phone's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when the text is large for the phone's width, so that side-by-side texts must stack. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
