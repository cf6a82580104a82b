import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentType, ReactNode, Ref } from "react";
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { fonts, spacing, typography } from "@/constants/theme";
import { useColors } from "../hooks";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An input with no frame. Inside a sheet, it makes the sheet follow the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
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
