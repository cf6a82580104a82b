import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { use, type ComponentType, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { fonts, MAX_FONT_SCALE, spacing, typography } from "@/constants/theme";
import { ColorSchemeContext, useColors } from "../hooks";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input with no frame. Inside a sheet, it makes the sheet follow the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS adds a return button above a number pad, and labels it in English.
      inputAccessoryViewButtonLabel={t(
        props.returnKeyType === "next" ? "common.next" : "common.done",
      )}
      {...props}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.row.fontSize,
  },
});
