import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { FieldFrame, useFieldBoxStyle, type FieldLabels } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

export interface TextFieldProps
  extends FieldLabels, Omit<TextInputProps, "onFocus" | "onBlur" | "style"> {
  /** Masks the text and adds a button that shows it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle(isFocused, error !== undefined);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          style={inputProps.multiline && styles.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              label={t(isRevealed ? "common.hideText" : "common.showText")}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the field, which keeps the cursor above the keyboard.
  multiline: { minHeight: 120, maxHeight: 180, textAlignVertical: "top" },
  revealButton: { marginRight: -spacing.md },
});
