import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type LayoutChangeEvent, type View } from "react-native";

/** Room above the focused input for its label, and below it for its hint or error. */
const TOP_CLEARANCE = 40;
const BOTTOM_CLEARANCE = 72;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  scrollToFocusedInput(): void;
}

/**
 * Keeps a sheet's focused input above its footer. The keyboard shrinks a tall sheet without
 * scrolling it, and the system does not know that the footer covers the end of the viewport.
 */
export function useFocusedInputScroll(footerHeight: number): FocusedInputScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + BOTTOM_CLEARANCE + footerHeight - viewportHeightRef.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(offset, top - TOP_CLEARANCE)) });
      },
    );
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef, handleViewportLayout, scrollToFocusedInput };
}
