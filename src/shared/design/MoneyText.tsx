import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/theme";
import { useMoneyFormatter } from "../hooks";
import { Text, type TextProps } from "./Text";

/** Hero amounts longer than these lengths take a smaller size, so that they fit on one line. */
const MAX_HERO_LENGTH = 14;
const MAX_DISPLAY_LENGTH = 17;

export interface MoneyTextProps extends Pick<TextProps, "variant" | "color" | "align"> {
  cents: number;
  /**
   * `flow`: money in is green with a plus sign, and money out is neutral.
   * `balance`: as `flow`, and a negative amount is red.
   */
  meaning?: "flow" | "balance";
}

function getDefaultColor({ cents, meaning }: MoneyTextProps): ColorName {
  if (meaning && cents > 0) return "positive";
  return meaning === "balance" && cents < 0 ? "negative" : "onSurface";
}

function HeroAmount({ text, color }: { text: string; color: ColorName }): ReactNode {
  const [, symbol, reais, decimals] = text.match(/^(\S+\s)([^,]+)(.*)$/) ?? [];
  const longVariant = text.length > MAX_DISPLAY_LENGTH ? "screenTitle" : "display";
  const variant = text.length > MAX_HERO_LENGTH ? longVariant : "hero";
  const mutedColor = color === "onSurface" ? "onSurfaceVariant" : color;
  // Large text is already readable, and scaling it further would wrap the number.
  const textProps = { variant, maxFontSizeMultiplier: 1.1 } as const;
  return (
    <Text {...textProps} color={color} style={styles.amount}>
      <Text {...textProps} color={mutedColor} style={styles.symbol}>
        {symbol}
      </Text>
      {reais}
      <Text {...textProps} color={mutedColor}>
        {decimals}
      </Text>
    </Text>
  );
}

/** Shows an amount, or a mask while amounts are hidden. It is never truncated. */
export function MoneyText(props: MoneyTextProps): ReactNode {
  const { cents, meaning, variant = "amount", color = getDefaultColor(props), align } = props;
  const formatMoney = useMoneyFormatter();
  const text = formatMoney(cents, { showsPlusSign: meaning !== undefined });
  if (variant === "hero") return <HeroAmount text={text} color={color} />;
  return (
    <Text variant={variant} color={color} align={align} style={styles.amount}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ["tabular-nums"], flexShrink: 0 },
  symbol: { fontSize: 18 },
});
