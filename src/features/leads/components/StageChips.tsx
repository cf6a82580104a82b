import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/constants/theme";
import { Chip } from "@/shared/design";
import type { Lead, LeadStage } from "../utils/leads";

interface StageChipsProps {
  columns: { stage: LeadStage; leads: Lead[] }[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** One chip per column. The row scrolls to keep the selected one centred. */
export function StageChips({ columns, selectedIndex, onSelect }: StageChipsProps): ReactNode {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const centersRef = useRef(new Map<number, number>());

  useEffect(() => {
    const center = centersRef.current.get(selectedIndex) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, center - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedIndex, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {columns.map(({ stage, leads }, index) => (
        <View
          key={stage}
          onLayout={({ nativeEvent: { layout } }) =>
            centersRef.current.set(index, layout.x + layout.width / 2)
          }
        >
          <Chip
            label={`${t(`leads.stages.${stage}`)} ${leads.length}`}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
