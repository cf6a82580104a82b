import { openAuthSessionAsync } from "expo-web-browser";
import { deviceWebBrowser } from "./webBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `prumo://${path}` }));

test.each([
  [
    { type: "success", url: "prumo://consent?result=connected" },
    "prumo://consent?result=connected",
  ],
  [{ type: "cancel" }, null],
])("resolves a consent page that ends with %j to %s", async (nativeResult, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(nativeResult);

  expect(await deviceWebBrowser.openAuthPage("https://bank.test")).toBe(expectedUrl);
  expect(openAuthSessionAsync).toHaveBeenCalledWith("https://bank.test", "prumo://consent");
});
