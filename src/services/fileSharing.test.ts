import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deviceFileSharing } from "./fileSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent}/${name}`,
    exists: true,
    create: jest.fn(),
    delete: jest.fn(),
  })),
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}`, write: jest.fn() })),
    { downloadFileAsync: jest.fn(async (_url, destination) => destination) },
  ),
}));

const DOWNLOAD = {
  url: "https://prumo.test/plan",
  headers: { Authorization: "Bearer token" },
  fileName: "../Ana.pdf",
  mimeType: "application/pdf",
};

test("downloads with the given headers", async () => {
  await deviceFileSharing.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync.mock.calls[0][2].headers).toEqual({
    Authorization: "Bearer token",
  });
});

test("keeps a shared file inside the download directory", async () => {
  await deviceFileSharing.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/downloads/..-Ana.pdf", {
    mimeType: "application/pdf",
  });
});

test("shares a PNG from the download directory", async () => {
  await deviceFileSharing.sharePng("iVBORw0K", "qr-code.png");

  expect(File.mock.results.at(-1).value.write).toHaveBeenCalledWith("iVBORw0K", {
    encoding: "base64",
  });
  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/downloads/qr-code.png", {
    mimeType: "image/png",
  });
});

test("deletes downloads and the pickers' copies", async () => {
  await deviceFileSharing.deleteLocalFiles();

  const deletedUris = Directory.mock.results
    .filter(({ value }) => value.delete.mock.calls.length > 0)
    .map(({ value }) => value.uri);
  expect(deletedUris).toEqual(
    expect.arrayContaining(["file:///cache/downloads", "file:///cache/DocumentPicker"]),
  );
});
