import { StyleSheet } from "@react-pdf/renderer";

export const FONT_FAMILY = "Google Sans Flex";
export const PAGE_MARGIN = 40;
export const GAP = 8;

export const colors = {
  primary: "#00696b",
  primaryContainer: "#b2edee",
  secondaryContainer: "#c5e6e6",
  onPrimary: "#ffffff",
  background: "#edf2f1",
  track: "#e2e6e6",
  outline: "#c2cece",
  text: "#181c1c",
  muted: "#495555",
  positive: "#056d32",
  negative: "#a93439",
  warning: "#865300",
  income: "#00696b",
  expense: "#ce7437",
  categories: ["#009b9e", "#ce7437", "#4e8fd5", "#cc6d96", "#61994b"],
  otherCategories: "#7e8e99",
};

export const sharedStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  fill: { flex: 1 },
  heading: { fontSize: 12, fontWeight: 500 },
  paragraph: { fontSize: 10, lineHeight: 1.45 },
  caption: { fontSize: 8, color: colors.muted },
  singleLine: { maxLines: 1, textOverflow: "ellipsis" },
});
