import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { advanceTime } from "./renderApp";

function emitAppState(state: string) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([event], index) => event === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
}

export function moveToBackground() {
  emitAppState("background");
}

export async function simulateBackgroundTime(durationMs: number) {
  moveToBackground();
  jest.setSystemTime(Date.now() + durationMs);
  emitAppState("active");
  await advanceTime(0);
}
