import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useIsTextLarge } from "./useFontScale";

test.each([
  [320, 1, false],
  [360, 1.1, false],
  [360, 1.3, true],
  [430, 1.3, false],
  [430, 2, true],
])("at %i dp and a font scale of %f, large text is %s", (width, fontScale, expectedResult) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(useIsTextLarge).result.current).toBe(expectedResult);
});
