import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { createContext, useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type LayoutChangeEvent, type View } from "react-native";

/** Room above the focused input for its label, and below it for its hint or error. */
const INPUT_CLEARANCE = { top: 40, bottom: 72 };
/** Room above an open picker for its field. */
const PICKER_CLEARANCE = { top: 96, bottom: 0 };

interface PickerProps {
  ref: RefObject<View | null>;
  onLayout(): void;
}

/** Props for the view around an open picker, which make its sheet scroll to it. */
export const OpenPickerContext = createContext<PickerProps | null>(null);

interface ActiveFieldScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  pickerProps: PickerProps;
  handleViewportLayout(event: LayoutChangeEvent): void;
  scrollToActiveField(): void;
}

/**
 * Keeps a sheet's focused input or open picker above its footer. The keyboard shrinks a tall sheet
 * without scrolling it, and the system does not know that the footer covers the end of the viewport.
 */
export function useActiveFieldScroll(footerHeight: number): ActiveFieldScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const pickerRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToActiveField(): void {
    if (!contentRef.current) return;
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    const clearance = input ? INPUT_CLEARANCE : PICKER_CLEARANCE;
    (input ?? pickerRef.current)?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + clearance.bottom + footerHeight - viewportHeightRef.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(offset, top - clearance.top)) });
      },
    );
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToActiveField();
  }

  const handleKeyboardShow = useEffectEvent(scrollToActiveField);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  const pickerProps = { ref: pickerRef, onLayout: scrollToActiveField };
  return { scrollRef, contentRef, pickerProps, handleViewportLayout, scrollToActiveField };
}
