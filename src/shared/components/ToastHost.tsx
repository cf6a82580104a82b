import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { sizes } from "@/constants/theme";
import { setToastVisibility } from "../stores/toastStore";
import type { ToastAction } from "../utils";
import { Snackbar } from "./Snackbar";

function renderToast({
  text1 = "",
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  function handlePress(): void {
    hide();
    action?.onPress();
  }
  return (
    isVisible && (
      <Snackbar message={text1} action={action && { label: action.label, onPress: handlePress }} />
    )
  );
}

/** Shows the messages of `showToast` above the tab bar and the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState((state) => state.height);
  useEffect(() => () => setToastVisibility(false), []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, { bottom: keyboardHeight }]}>
      <Toast
        avoidKeyboard={false}
        position="bottom"
        bottomOffset={insets.bottom + sizes.floatingButtonClearance}
        swipeable={false}
        onShow={() => setToastVisibility(true)}
        onHide={() => setToastVisibility(false)}
        config={{ success: renderToast }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: "box-none" } });
