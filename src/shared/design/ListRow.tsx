import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { spacing, type ColorName } from "@/constants/theme";
import { useIsTextLarge } from "../hooks";
import { Badge, type BadgeProps } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable, type ActionProps } from "./Touchable";

export interface ListRowProps
  extends ActionProps, Pick<AccessibilityProps, "role" | "aria-checked"> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Cuts title and subtitle to one line each, for long lists whose rows open a detail. */
  isCompact?: boolean;
  badge?: BadgeProps;
  /** A plain icon in place of `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** An amount beside the title, and a note under it. With large text, both go below the subtitle. */
  figure?: ReactNode;
  figureNote?: ReactNode;
  /** An icon or a switch. */
  trailing?: ReactNode;
  /** Controls with their own press handler. They stay outside the row's pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onLongPress?(): void;
}

function ListRowTexts({
  title,
  titleColor,
  subtitle,
  isCompact,
  badge,
  figure,
  figureNote,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const maxTitleLineCount = isTextLarge ? undefined : 2;
  return (
    <View style={styles.texts}>
      <Row style={styles.line}>
        <Text
          variant="row"
          color={titleColor}
          numberOfLines={isCompact ? 1 : maxTitleLineCount}
          style={styles.fill}
        >
          {title}
        </Text>
        {!isTextLarge && figure}
      </Row>
      {subtitle || badge || figureNote ? (
        <Row>
          <View style={styles.details}>
            {subtitle ? (
              <Text
                color="onSurfaceVariant"
                numberOfLines={isCompact ? 1 : undefined}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
            {badge && <Badge {...badge} />}
          </View>
          {!isTextLarge && figureNote}
        </Row>
      ) : null}
      {isTextLarge && figure ? (
        <Row canWrap style={styles.figures}>
          {figure}
          {figureNote}
        </Row>
      ) : null}
    </View>
  );
}

export function ListRow({
  icon,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  role = "button",
  "aria-checked": isChecked,
  isDisabled,
  requiresConnection,
  onPress,
  onLongPress,
  ...textProps
}: ListRowProps): ReactNode {
  const style = [styles.content, leadingControl ? styles.afterControl : null];
  const content = (
    <>
      {icon ? <Icon name={icon} color={textProps.titleColor ?? "onSurfaceVariant"} /> : leading}
      <ListRowTexts {...textProps} />
      {trailing}
    </>
  );
  return (
    <Row style={styles.row}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          isDisabled={isDisabled}
          requiresConnection={requiresConnection}
          onPress={onPress}
          onLongPress={onLongPress}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  afterControl: { paddingLeft: spacing.xs },
  texts: { flex: 1, gap: 2 },
  line: { alignItems: "flex-start" },
  fill: { flex: 1 },
  figures: { rowGap: 2 },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 2,
  },
  subtitle: { flexShrink: 1 },
  leadingControl: { paddingLeft: spacing.xs },
  trailingControl: { marginLeft: -spacing.md, paddingRight: spacing.xs },
});
