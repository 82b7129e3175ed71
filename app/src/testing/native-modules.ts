import "@shopify/flash-list/jestSetup";

beforeEach(() => require("../messages/speak").speak("en", "GB"));

jest.mock("expo-localization", () => {
  const device = { locales: [{ languageCode: "en", regionCode: "GB" }] };
  return { ...jest.requireActual("expo-localization"), device, useLocales: () => device.locales };
});
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props) => require("react").createElement("DateTimePicker", { ...props, testID: "spinner" }),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => new Uint8Array(require("node:crypto").randomBytes(count)),
}));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  // expo-secure-store accepts only these characters in a key.
  const checked = (key) => key.match(/^[\w.-]+$/)[0];
  return {
    getItemAsync: async (key) => items.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void items.set(checked(key), value),
    deleteItemAsync: async (key) => void items.delete(checked(key)),
  };
});

// A real SQLite behind expo-sqlite's interface. It has no SQLCipher, so of the key it only checks that it stays the same.
jest.mock("expo-sqlite", () => {
  const Sqlite = require("better-sqlite3");
  const files = new Map();
  return {
    files,
    deleteDatabaseAsync: async (name) => void files.delete(name),
    async openDatabaseAsync(name) {
      const file = files.get(name) ?? files.set(name, { database: new Sqlite(":memory:"), scripts: [] }).get(name);
      const { database, scripts } = file;
      return {
        async execAsync(script) {
          const keyOf = (text) => text.match(/pragma key = "(.+)"/)?.[1];
          if (keyOf(script) !== keyOf(scripts[0] ?? script)) throw new Error("file is not a database");
          scripts.push(script);
          database.exec(script);
        },
        runAsync: async (text, ...values) => database.prepare(text).run(...values),
        async getAllAsync(text, ...values) {
          if (file.failsOn?.(text, values)) throw new Error("database disk image is malformed");
          return database.prepare(text).all(...values);
        },
        async withTransactionAsync(task) {
          database.exec("begin");
          await task().then(
            () => database.exec("commit"),
            (error) => database.exec("rollback") && Promise.reject(error),
          );
        },
        closeAsync: async () => {},
      };
    },
  };
});

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  async printToFileAsync(page) {
    require("expo-file-system").disk.set("file:///cache/Print/page.pdf", page);
    return { uri: "file:///cache/Print/page.pdf" };
  },
}));

jest.mock("expo-file-system", () => {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return disk.has(this.uri);
    }
    create() {
      disk.set(this.uri, "folder");
    }
    async write(bytes) {
      disk.set(this.uri, bytes);
    }
    get size() {
      return disk.get(this.uri).length;
    }
    async bytes() {
      return disk.get(this.uri);
    }
    async move(destination) {
      disk.set(destination.uri, disk.get(this.uri));
      this.delete();
    }
    delete() {
      if (!this.exists) throw new Error("No such file");
      for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
    }
  }
  return { disk, File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

jest.mock("expo-camera", () => {
  const { useEffect, useImperativeHandle } = require("react");
  const takePictureAsync = async () => {
    require("expo-file-system").disk.set("file:///cache/full.jpg", "picture");
    return { uri: "file:///cache/full.jpg", width: 3000, height: 4000 };
  };
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});

jest.mock("expo-image-manipulator", () => {
  const saved = (size) => ({
    async saveAsync({ base64 }) {
      require("expo-file-system").disk.set("file:///cache/small.jpg", "picture");
      return { uri: "file:///cache/small.jpg", base64: base64 && btoa(JSON.stringify(size)) };
    },
  });
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: () => ({ resize: (size) => ({ renderAsync: async () => saved(size) }) }) },
  };
});
