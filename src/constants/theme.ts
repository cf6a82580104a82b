import type { TextStyle } from "react-native";
import palettes from "./colors.json";

export type ColorScheme = keyof typeof palettes;
export type Colors = (typeof palettes)["light"];
export type ColorName = Exclude<keyof Colors, "category">;
/** A hue for avatars and chart series. */
export type AccentName = keyof Colors["category"];

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = palettes;

export const fonts = {
  regular: "GoogleSansFlex_400Regular",
  medium: "GoogleSansFlex_500Medium",
} as const;

export const typography = {
  hero: { fontFamily: fonts.regular, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: fonts.regular, fontSize: 30, lineHeight: 38 },
  sheetTitle: { fontFamily: fonts.regular, fontSize: 24, lineHeight: 32 },
  screenTitle: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** A 4 dp grid: `md` separates cards, `lg` is the page gutter and `xxl` the sheet gutter. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 8, card: 16, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  avatar: 40,
  header: 64,
  floatingButtonClearance: 96,
} as const;

export const MAX_FONT_SCALE = 1.6;
/** For text that is large already, or that sits in a fixed grid. */
export const REDUCED_FONT_SCALE = 1.25;
export const DISABLED_OPACITY = 0.38;
export const FLOATING_SHADOW = "0 2px 6px rgba(0, 0, 0, 0.25)";

/** Foreground and background of badges and notices. */
export const TONES = {
  neutral: { foreground: "onSurfaceVariant", background: "surfaceContainerHigh" },
  info: { foreground: "onSecondaryContainer", background: "secondaryContainer" },
  positive: { foreground: "positive", background: "positiveContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  negative: { foreground: "negative", background: "negativeContainer" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
