// The phone's native side, as stand-ins that keep their state in `phone`.
import { phone as mockPhone } from "./world";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

jest.mock("@react-native-community/netinfo", () => {
  const state = () => ({
    isConnected: mockPhone.isConnected,
    isInternetReachable: mockPhone.isConnected,
  });
  return {
    ...require("@react-native-community/netinfo/jest/netinfo-mock"),
    fetch: async () => state(),
    refresh: async () => state(),
    addEventListener(listener) {
      listener(state());
      return mockPhone.connectionChanges.listen(listener).remove;
    },
  };
});

jest.mock("react-native/Libraries/AppState/AppState", () => ({
  default: {
    get currentState() {
      return mockPhone.appState;
    },
    addEventListener: (type, listener) =>
      type === "change" ? mockPhone.appStateChanges.listen(listener) : { remove() {} },
  },
}));

jest.mock("react-native/Libraries/Linking/Linking", () => ({
  default: {
    getInitialURL: async () => mockPhone.initialUrl,
    addEventListener: (_type, listener) => mockPhone.links.listen(listener),
    openURL: async (url) => mockPhone.openedUrls.push(url),
  },
}));

jest.mock("expo-linking", () => {
  const { Linking } = require("react-native");
  return { ...Linking, createURL: (path) => `repasse://${path.replace(/^\//, "")}` };
});

jest.mock("react-native/Libraries/Utilities/BackHandler", () => ({
  default: {
    addEventListener(_type, handler) {
      mockPhone.backHandlers.unshift(handler);
      const others = () => mockPhone.backHandlers.filter((other) => other !== handler);
      return { remove: () => (mockPhone.backHandlers = others()) };
    },
  },
}));

jest.mock("react-native/Libraries/Share/Share", () => ({
  default: {
    async share({ message, url }) {
      mockPhone.shared.push([message, url].filter(Boolean).join(" "));
      return { action: "sharedAction" };
    },
  },
}));

jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async (uri) => void mockPhone.shared.push(uri)),
}));

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "aW1hZ2U=") }));

jest.mock("expo-image", () => {
  const actual = jest.requireActual("expo-image");
  actual.Image.clearDiskCache = jest.fn(async () => true);
  return actual;
});

jest.mock("expo-clipboard", () => ({
  async setStringAsync(text) {
    mockPhone.clipboard = text;
    return true;
  },
}));

jest.mock("expo-secure-store", () => ({
  getItem: (key) => mockPhone.keychain.get(key) ?? null,
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock("expo-localization", () => {
  const getLocales = () => [{ languageTag: mockPhone.languageTag }];
  return { getLocales, useLocales: getLocales, getCalendars: () => [{ timeZone: "Asia/Tokyo" }] };
});

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// A host element named WebView, whose props a test can read and call.
jest.mock("react-native-webview", () => ({
  __esModule: true,
  default: "WebView",
  WebView: "WebView",
}));

// Jest's React Native reports version 1000, so the drawer takes its path for old versions.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  default: (key, message) => key === "interaction-manager-deprecated" || console.warn(message),
}));
