import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** react-native-web's `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies a phone's text size setting, which react-native-web ignores. It scales linearly, as
 * Android did before version 14; later versions enlarge large text less.
 */
export function emulateFontScale(fontScale: number): void {
  // react-native-web replaces the window's dimensions on each resize.
  const setWindowFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener("change", setWindowFontScale);
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
