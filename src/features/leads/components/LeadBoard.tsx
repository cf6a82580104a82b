import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/constants/theme";
import { playSelectionHaptic } from "@/shared/utils";
import { useStageChange } from "../hooks/leadActions";
import { useLeadDrag } from "../hooks/useLeadDrag";
import { STAGES, type Lead } from "../utils/leads";
import { DraggableLead, DragPreview } from "./DraggableLead";
import { LeadCard, type LeadCardHandlers } from "./LeadCard";
import { StageChips } from "./StageChips";
import { COLUMN_PADDING, StageColumn } from "./StageColumn";

const COLUMN_GAP = spacing.sm;
/** The gap and the visible part of the next column. */
const TRAILING_WIDTH = 36;

interface LeadBoardProps extends LeadCardHandlers {
  leads: Lead[];
  onRefresh(): Promise<unknown>;
}

/** The kanban. One column fits the screen, and a dragged card is dropped into that one. */
export function LeadBoard({ leads, onRefresh, ...cardHandlers }: LeadBoardProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const changeStage = useStageChange();
  const scrollRef = useRef<ScrollView>(null);
  const [columnIndex, setColumnIndex] = useState(0);
  const columnWidth = useWindowDimensions().width - spacing.lg - TRAILING_WIDTH;
  const snapInterval = columnWidth + COLUMN_GAP;
  const sortedLeads = [...leads].sort(
    (a, b) => Date.parse(b.stageChangedAt) - Date.parse(a.stageChangedAt),
  );
  const columns = STAGES.map((stage) => ({
    stage,
    leads: sortedLeads.filter((lead) => lead.stage === stage),
  }));

  function showColumn(index: number): void {
    setColumnIndex(index);
    scrollRef.current?.scrollTo({ x: index * snapInterval, animated: !isMotionReduced });
  }

  const drag = useLeadDrag({
    onStart: (lead) => showColumn(STAGES.indexOf(lead.stage)),
    onEdge(direction) {
      if (STAGES[columnIndex + direction] === undefined) return;
      playSelectionHaptic();
      showColumn(columnIndex + direction);
    },
    onDrop: (lead) => changeStage(lead, STAGES[columnIndex] ?? lead.stage),
  });
  const { draggedLead } = drag;

  function handleScroll(offset: number): void {
    const index = Math.round(offset / snapInterval);
    if (!draggedLead && STAGES[index]) setColumnIndex(index);
  }

  return (
    <>
      <StageChips columns={columns} selectedIndex={columnIndex} onSelect={showColumn} />
      <ScrollView
        ref={scrollRef}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={snapInterval}
        scrollEnabled={!draggedLead}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        // The window was resized, as in split screen.
        onContentSizeChange={() => showColumn(columnIndex)}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column, index) => (
          <StageColumn
            key={column.stage}
            {...column}
            width={columnWidth}
            isDropTarget={draggedLead !== null && index === columnIndex}
            onRefresh={onRefresh}
            renderCard={(lead) => (
              <DraggableLead lead={lead} drag={drag}>
                <LeadCard lead={lead} {...cardHandlers} />
              </DraggableLead>
            )}
          />
        ))}
      </ScrollView>
      {draggedLead && (
        <DragPreview position={drag.position} width={columnWidth - 2 * COLUMN_PADDING}>
          <LeadCard lead={draggedLead} {...cardHandlers} />
        </DragPreview>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    gap: COLUMN_GAP,
    paddingLeft: spacing.lg,
    paddingRight: TRAILING_WIDTH,
    paddingBottom: spacing.sm,
  },
});
