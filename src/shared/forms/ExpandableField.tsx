import { use, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { OpenPickerContext } from "../components/useActiveFieldScroll";
import { FieldFrame, Icon, Text, Touchable, useFieldBoxStyle, type FieldLabels } from "../design";

interface ExpandableFieldProps extends FieldLabels {
  valueText: string;
  renderPicker(collapsePicker: () => void): ReactNode;
}

/** A field whose picker opens below it, because sheets never stack. */
export function ExpandableField({
  valueText,
  renderPicker,
  ...labels
}: ExpandableFieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = use(OpenPickerContext);
  const boxStyle = useFieldBoxStyle(isExpanded, labels.error !== undefined);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${valueText}`}
        aria-expanded={isExpanded}
        onPress={togglePicker}
        style={boxStyle}
      >
        <Text variant="row" style={styles.value}>
          {valueText}
        </Text>
        <Icon name={isExpanded ? "menu-up" : "menu-down"} color="onSurfaceVariant" />
      </Touchable>
      {isExpanded && (
        <View {...pickerProps} style={styles.picker}>
          {renderPicker(() => setIsExpanded(false))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
  picker: { gap: 6 },
});
