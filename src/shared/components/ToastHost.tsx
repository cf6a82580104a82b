import { useEffect, type ReactNode } from "react";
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

/** Shows the messages of `showToast` above the tab bar. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => () => setToastVisibility(false), []);
  return (
    <Toast
      position="bottom"
      bottomOffset={insets.bottom + sizes.floatingButtonClearance}
      swipeable={false}
      onShow={() => setToastVisibility(true)}
      onHide={() => setToastVisibility(false)}
      config={{ success: renderToast }}
    />
  );
}
