import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { runExternalActivity } from "./externalActivity";

const MAX_PHOTO_EDGE_PX = 2000;
const JPEG_QUALITY = 0.9;

export interface PickedFile {
  name: string;
  /** Ready to append to `FormData`. */
  content: Blob;
}

/** The picking methods return null when the user cancels. */
export interface FilePicker {
  pickDocument(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | null>;
}

/** Also converts HEIC, which the server does not read, to JPEG. */
async function downscalePhoto({
  assets,
}: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
  const photo = assets?.[0];
  if (!photo) return null;
  const manipulation = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > MAX_PHOTO_EDGE_PX) {
    manipulation.resize(
      photo.width > photo.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX },
    );
  }
  const image = await manipulation.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { name: `${photo.fileName?.replace(/\.\w+$/, "") ?? "IMG"}.jpg`, content: new File(uri) };
}

export const deviceFilePicker: FilePicker = {
  async pickDocument() {
    // Android reports OFX and many CSV files under generic media types, so no type is filtered out.
    const { assets } = await runExternalActivity(() =>
      getDocumentAsync({ copyToCacheDirectory: true }),
    );
    const asset = assets?.[0];
    // expo/fetch rejects `{ uri }` form parts and accepts this class.
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },
  pickPhoto: async () =>
    downscalePhoto(await runExternalActivity(() => ImagePicker.launchImageLibraryAsync())),
  requestCameraPermission: async () =>
    (await runExternalActivity(ImagePicker.requestCameraPermissionsAsync)).granted,
  takePhoto: async () =>
    downscalePhoto(await runExternalActivity(() => ImagePicker.launchCameraAsync())),
};
