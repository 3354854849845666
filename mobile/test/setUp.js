// Stand-ins for the native modules that every screen rests on.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => {
  const play = jest.fn();
  return {
    play,
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer: () => ({ seekTo: async () => {}, play, release() {} }),
  };
});
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: "CameraView",
}));
jest.mock("../../node_modules/expo-keep-awake/src/ExpoKeepAwake", () =>
  require("./keepAwake"),
);
jest.mock("react-native-blob-util", () => ({ fs: { hash: jest.fn() } }));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
