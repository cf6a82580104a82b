import { useEffect, useEffectEvent, useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { playSelectionHaptic } from "@/shared/utils";
import type { Lead } from "../utils/leads";

const EDGE_SCROLL_INTERVAL_MS = 900;

/** -1 at the left edge of the screen, 1 at the right edge, 0 between them. */
export type EdgeDirection = -1 | 0 | 1;

export interface LeadDrag {
  draggedLead: Lead | null;
  /** The top left corner of the dragged card, in window coordinates. Set on the UI thread. */
  position: SharedValue<{ x: number; y: number }>;
  startDrag(lead: Lead): void;
  setEdgeDirection(direction: EdgeDirection): void;
  /** `isDropped` is false when the system cancelled the gesture. */
  endDrag(isDropped: boolean): void;
}

interface LeadDragOptions {
  onStart(lead: Lead): void;
  /** Called when the card reaches an edge, and repeatedly while it stays there. */
  onEdge(direction: EdgeDirection): void;
  onDrop(lead: Lead): void;
}

export function useLeadDrag({ onStart, onEdge, onDrop }: LeadDragOptions): LeadDrag {
  const [draggedLead, setDraggedLead] = useState<Lead | null>(null);
  const [edgeDirection, setEdgeDirection] = useState<EdgeDirection>(0);
  const position = useSharedValue({ x: 0, y: 0 });
  const handleEdge = useEffectEvent(onEdge);

  useEffect(() => {
    if (edgeDirection === 0) return;
    handleEdge(edgeDirection);
    const timer = setInterval(() => handleEdge(edgeDirection), EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [edgeDirection]);

  function startDrag(lead: Lead): void {
    playSelectionHaptic();
    setDraggedLead(lead);
    onStart(lead);
  }

  function endDrag(isDropped: boolean): void {
    setEdgeDirection(0);
    setDraggedLead(null);
    if (isDropped && draggedLead) onDrop(draggedLead);
  }

  return { draggedLead, position, startDrag, setEdgeDirection, endDrag };
}
