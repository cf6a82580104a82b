import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { runExternalActivity } from "./externalActivity";

const DOWNLOAD_DIRECTORY_NAME = "downloads";
/** Expo's pickers and its image manipulator leave copies of statements in the other three. */
const PRIVATE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
];

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  shareDownload(download: Download): Promise<void>;
  sharePng(base64: string, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes downloads and copies of picked files. */
  deleteLocalFiles(): Promise<void>;
}

function createDownloadFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, "-"));
}

export const deviceFileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    const destination = createDownloadFile(fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await runExternalActivity(() => shareAsync(file.uri, { mimeType }));
  },
  async sharePng(base64, fileName) {
    const file = createDownloadFile(fileName);
    file.write(base64, { encoding: "base64" });
    await runExternalActivity(() => shareAsync(file.uri, { mimeType: "image/png" }));
  },
  async shareText(message) {
    await runExternalActivity(() => Share.share({ message }));
  },
  async deleteLocalFiles() {
    for (const name of PRIVATE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
