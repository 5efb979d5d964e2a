jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./nativeSqlite"));
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("react-native-maps", () => require("./nativeMaps"));
jest.mock("expo-image", () => ({
  Image: Object.assign((props) => require("react").createElement("ExpoImage", props), {
    prefetch: jest.fn(async () => true),
  }),
}));

// Lets a test end the app's process: every store goes back to how it began.
jest.mock("zustand/vanilla", () => {
  const zustand = jest.requireActual("zustand/vanilla");
  const stores = [];
  const createStore = (initialise) => {
    if (!initialise) {
      return createStore;
    }
    const store = zustand.createStore(initialise);
    stores.push(store);
    return store;
  };
  const resetStores = () =>
    stores.forEach((store) => store.setState(store.getInitialState(), true));
  return { createStore, resetStores };
});

globalThis.XMLHttpRequest = require("./phoneNetworking").XMLHttpRequest;
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
globalThis.navigator = { product: "ReactNative" };
