import { Linking } from "react-native";

export const cameraHelp =
  "Allow the camera for this app in the phone's settings, then try again.";

export const openCameraSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();
