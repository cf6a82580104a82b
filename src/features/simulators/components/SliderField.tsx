import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fonts, radius, sizes, spacing } from "@/constants/theme";
import { Icon, Row, Text, TextInput, Touchable } from "@/shared/design";
import { useColors, useIsTextLarge } from "@/shared/hooks";
import { formatDecimal, playSelectionHaptic, regroupDigits } from "@/shared/utils";
import {
  getSliderRange,
  isRateUnit,
  readTypedValue,
  toggleRatePeriod,
  type FieldDefinition,
  type FieldError,
  type FieldInput,
} from "../utils/fields";

interface SliderFieldProps {
  field: FieldDefinition;
  input: FieldInput;
  error: FieldError | undefined;
  onChange(input: FieldInput): void;
}

function ValueBox({ field, input, error, onChange }: SliderFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const label = t(field.labelKey);
  const isMoney = input.unit === "reais";
  const unitText = <Text color="onSurfaceVariant">{t(`simulators.units.${input.unit}`)}</Text>;

  return (
    <Row
      gap="xs"
      style={[
        styles.box,
        {
          width: isTextLarge ? "100%" : "54%",
          backgroundColor: colors.surfaceContainerHigh,
          borderColor: error ? colors.negative : colors.surfaceContainerHigh,
        },
      ]}
    >
      {isMoney && unitText}
      <TextInput
        aria-label={label}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={18}
        value={input.text}
        onChangeText={(text) => onChange({ ...input, text: regroupDigits(input.text, text) })}
        style={styles.input}
      />
      {isRateUnit(input.unit) ? (
        <Touchable
          aria-label={t("simulators.switchPeriod", {
            label,
            unit: t(`simulators.units.${input.unit}`),
          })}
          onPress={() => onChange(toggleRatePeriod(input))}
          style={styles.periodButton}
        >
          {unitText}
          <Icon name="unfold-more-horizontal" size={18} color="primary" />
        </Touchable>
      ) : (
        !isMoney && unitText
      )}
    </Row>
  );
}

export function SliderField(props: SliderFieldProps): ReactNode {
  const { field, input, error, onChange } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const range = getSliderRange(field, input.unit);
  return (
    <View>
      <Row canWrap>
        <Text style={styles.label}>{t(field.labelKey)}</Text>
        <ValueBox {...props} />
      </Row>
      {error && (
        <Text role="alert" color="negative" style={styles.error}>
          {t(`simulators.errors.${error}`)}
        </Text>
      )}
      {/* Screen readers use the value box, which is exact. */}
      <View aria-hidden>
        <Slider
          {...range}
          value={Math.min(
            range.maximumValue,
            Math.max(range.minimumValue, readTypedValue(input) ?? 0),
          )}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          onValueChange={(value) => onChange({ ...input, text: formatDecimal(value) })}
          onSlidingComplete={playSelectionHaptic}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: "40%" },
  box: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: { paddingVertical: 0, fontFamily: fonts.medium, textAlign: "right" },
  periodButton: {
    flexDirection: "row",
    alignItems: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -1,
    marginRight: -spacing.xs,
  },
  error: { marginTop: spacing.xs },
  slider: { height: sizes.touchTarget },
});
