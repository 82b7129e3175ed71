import "@shopify/flash-list/jestSetup";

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

// A real SQLite behind expo-sqlite's interface. It has no SQLCipher, so it ignores the key.
jest.mock("expo-sqlite", () => {
  const Sqlite = require("better-sqlite3");
  const files = new Map();
  return {
    files,
    async openDatabaseAsync(name) {
      const file = files.get(name) ?? files.set(name, { database: new Sqlite(":memory:"), scripts: [] }).get(name);
      const { database, scripts } = file;
      return {
        execAsync: async (script) => scripts.push(script) && database.exec(script),
        runAsync: async (text, ...values) => database.prepare(text).run(...values),
        getAllAsync: async (text) => database.prepare(text).all(),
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
