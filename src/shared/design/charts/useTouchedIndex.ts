import { useEffect, useState } from "react";
import type { GestureResponderEvent, GestureResponderHandlers } from "react-native";

const VISIBLE_DURATION_MS = 4000;

interface TouchedIndex {
  touchedIndex: number | null;
  touchHandlers: GestureResponderHandlers;
}

/** Tracks the data point under the finger, and forgets it after a few seconds or when scrolling starts. */
export function useTouchedIndex(findIndex: (event: GestureResponderEvent) => number): TouchedIndex {
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  useEffect(() => {
    if (touchedIndex === null) return;
    const timer = setTimeout(() => setTouchedIndex(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [touchedIndex]);

  const handleTouch = (event: GestureResponderEvent): void => setTouchedIndex(findIndex(event));
  return {
    touchedIndex,
    touchHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: handleTouch,
      onResponderMove: handleTouch,
      onResponderTerminate: () => setTouchedIndex(null),
    },
  };
}
