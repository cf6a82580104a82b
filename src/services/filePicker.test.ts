import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { isExternalActivityOpen } from "./externalActivity";
import { deviceFilePicker } from "./filePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ uri })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1500, []],
])("resizes a photo of %i by %i with the calls %j", async (width, height, expectedCalls) => {
  const manipulation = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///small.jpg" }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "file:///large.heic", fileName: "large.heic", width, height }],
  });

  const file = await deviceFilePicker.takePhoto();

  expect(manipulation.resize.mock.calls).toEqual(expectedCalls);
  expect(file).toEqual({ name: "large.jpg", content: { uri: "file:///small.jpg" } });
});

test("keeps a document's own name", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "extrato março.csv", uri: "file:///copy.csv" }],
  });

  expect((await deviceFilePicker.pickDocument()).name).toBe("extrato março.csv");
});

test("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickDocument()).toBeNull();
});

test("counts as an external activity only on Android, while it is open", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  const picking = deviceFilePicker.pickDocument();
  const wasOpen = isExternalActivityOpen();
  await picking;

  expect([wasOpen, isExternalActivityOpen()]).toEqual([Platform.OS === "android", false]);
});
