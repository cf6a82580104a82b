import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, type AccentName } from "@/constants/theme";
import { useColors } from "../hooks";
import { getInitials } from "../utils";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const DERIVED_ACCENTS: AccentName[] = [
  "teal",
  "orange",
  "blue",
  "pink",
  "green",
  "violet",
  "amber",
];

/** Returns the same accent for the same text. */
export function deriveAccent(text: string): AccentName {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DERIVED_ACCENTS[checksum % DERIVED_ACCENTS.length] ?? "teal";
}

/** A person's initials, or an icon. */
type AvatarProps = { name: string } | { icon: IconName; accent: AccentName };

export function Avatar(props: AvatarProps): ReactNode {
  const colors = useColors();
  const { container, onContainer } =
    colors.category["icon" in props ? props.accent : deriveAccent(props.name)];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: container }]}>
      {"icon" in props ? (
        <Icon name={props.icon} size={22} tint={onContainer} />
      ) : (
        <Text variant="amount" allowFontScaling={false} style={{ color: onContainer }}>
          {getInitials(props.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
