import { Camera, CameraView } from "expo-camera";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { prepareScanner } from "./scannerSetUp";

type Props = {
  /** The browser's scanner keeps the first callback that it is given. */
  onCode(text: string): void;
  /** The camera was refused, or there is none. */
  onUnavailable(): void;
};

/** Asks for the camera, then fills its parent with the picture and reports each QR code in it. */
export function Scanner({ onCode, onUnavailable }: Props): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    Promise.all([
      Camera.requestCameraPermissionsAsync(),
      prepareScanner(),
    ]).then(
      ([{ granted }]) => (granted ? setReady(true) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);
  return (
    ready && (
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onUnavailable}
      />
    )
  );
}
