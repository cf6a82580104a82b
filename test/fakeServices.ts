import { FakePush } from "./FakePush";

export function createFakeServices(api) {
  const secureItems = new Map();
  const pickFile = async () => ({
    name: "extrato.csv",
    content: new Blob(["Data;Descrição;Valor"]),
  });
  return {
    apiUrl: "https://prumo.test",
    fetch: api.fetch,
    biometrics: {
      isAvailable: jest.fn(async () => false),
      authenticateUser: jest.fn(async () => "success"),
    },
    filePicker: {
      pickDocument: jest.fn(pickFile),
      pickPhoto: jest.fn(pickFile),
      takePhoto: jest.fn(pickFile),
      requestCameraPermission: jest.fn(async () => true),
    },
    fileSharing: {
      shareDownload: jest.fn(async () => {}),
      sharePng: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      deleteLocalFiles: jest.fn(async () => {}),
    },
    push: new FakePush(),
    screenPrivacy: { setProtection: jest.fn(async () => {}) },
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    webBrowser: {
      openPage: jest.fn(async () => {}),
      getReturnUrl: () => "prumo://consent",
      openAuthPage: jest.fn(async () => null),
    },
  };
}
