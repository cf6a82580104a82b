import { Portal } from "@gorhom/portal";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { FLOATING_SHADOW, radius } from "@/constants/theme";
import { useIsOffline } from "@/shared/hooks";
import type { EdgeDirection, LeadDrag } from "../hooks/useLeadDrag";
import type { Lead } from "../utils/leads";

const LONG_PRESS_DURATION_MS = 350;
const EDGE_WIDTH = 56;
/** A card that is picked up near an edge must move this far towards it before the board scrolls. */
const MIN_EDGE_TRANSLATION = 16;

function getEdgeDirection(
  pointerX: number,
  translationX: number,
  windowWidth: number,
): EdgeDirection {
  "worklet";
  if (pointerX < EDGE_WIDTH && translationX < -MIN_EDGE_TRANSLATION) return -1;
  return pointerX > windowWidth - EDGE_WIDTH && translationX > MIN_EDGE_TRANSLATION ? 1 : 0;
}

interface DraggableLeadProps {
  lead: Lead;
  drag: LeadDrag;
  children: ReactNode;
}

/** A finger that moves before the long press ends fails the gesture, and scrolls as usual. */
export function DraggableLead({ lead, drag, children }: DraggableLeadProps): ReactNode {
  const { draggedLead, position, startDrag, setEdgeDirection, endDrag } = drag;
  const { width: windowWidth } = useWindowDimensions();
  const isOffline = useIsOffline();
  const reportedDirection = useSharedValue<EdgeDirection>(0);
  const startTouch = useSharedValue({ x: 0, y: 0, absoluteX: 0 });
  const isDragged = draggedLead?.id === lead.id;

  // A refetch can unmount the dragged card, and its gesture then never ends.
  const cancelDrag = useEffectEvent(() => endDrag(false));
  useEffect(() => {
    if (isDragged) return () => cancelDrag();
  }, [isDragged]);

  const gesture = Gesture.Pan()
    .enabled(!isOffline && lead.clientId === null)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      "worklet";
      startTouch.set({ x, y, absoluteX });
      position.set({ x: absoluteX - x, y: absoluteY - y });
      reportedDirection.set(0);
      scheduleOnRN(startDrag, lead);
    })
    // Only window coordinates are used: the card itself moves when the board scrolls.
    .onUpdate(({ absoluteX, absoluteY }) => {
      "worklet";
      const start = startTouch.get();
      position.set({ x: absoluteX - start.x, y: absoluteY - start.y });
      const direction = getEdgeDirection(absoluteX, absoluteX - start.absoluteX, windowWidth);
      if (direction === reportedDirection.get()) return;
      reportedDirection.set(direction);
      scheduleOnRN(setEdgeDirection, direction);
    })
    .onEnd((_event, isDropped) => {
      "worklet";
      scheduleOnRN(endDrag, isDropped);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} aria-disabled={isDragged} style={isDragged && styles.origin}>
        {children}
      </View>
    </GestureDetector>
  );
}

interface DragPreviewProps {
  position: LeadDrag["position"];
  width: number;
  children: ReactNode;
}

/** The copy of a card that follows the finger, above the board and its scroll views. */
export function DragPreview({ position, width, children }: DragPreviewProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x },
      { translateY: position.get().y },
      { rotate: "2deg" },
    ],
  }));
  return (
    <Portal>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Animated.View style={[styles.preview, { width }, positionStyle]}>{children}</Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  origin: { opacity: 0.3 },
  overlay: { overflow: "hidden", pointerEvents: "none" },
  preview: { borderRadius: radius.card, boxShadow: FLOATING_SHADOW },
});
