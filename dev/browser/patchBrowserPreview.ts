import { TextInput } from "react-native";

/** Closes the gaps between react-native-web and a phone. */
export function patchBrowserPreview(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // Fields draw their own focus border, and a phone's scroll indicators take no space.
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>input, textarea { outline: none } * { scrollbar-width: none }</style>",
  );
}
