import { TextInput } from "react-native";
import { emulateFontScale } from "./emulateFontScale";

const PHONE_STYLES = `
  /* Fields draw their own focus border, and a phone's scroll indicators take no space. */
  input, textarea { outline: none }
  * { scrollbar-width: none }
  /* Yoga's defaults, which react-native-web gives to views and not to text. */
  :where([dir=auto]) { min-width: 0; flex-shrink: 0 }
`;

function resetClippingViewScroll({ target }: Event): void {
  // react-native-web adds `getScrollableNode` to the element of a `ScrollView`.
  if (target instanceof HTMLDivElement && !("getScrollableNode" in target)) target.scrollTo(0, 0);
}

/** Closes the gaps between react-native-web and a phone. */
export function patchBrowserPreview(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.head.insertAdjacentHTML("beforeend", `<style>${PHONE_STYLES}</style>`);
  // A browser scrolls even a clipping view to reveal an element, which shifts pagers and sheets.
  document.addEventListener("scroll", resetClippingViewScroll, true);
  emulateFontScale(Number(localStorage.getItem("dev.fontScale") ?? 1));
}
