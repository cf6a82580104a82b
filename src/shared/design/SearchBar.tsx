import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "../hooks";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { TextInput } from "./TextInput";

interface SearchBarProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchBar(props: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="md" style={[styles.bar, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={120}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
  },
});
