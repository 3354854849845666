import { Camera, CameraView } from "expo-camera";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ScannerProps } from "./Scanner.types";

/** A phone has its code reader built in, so there is nothing to load. */
export function prepareScanner(): void {}

/** Asks for the camera, then fills its parent with the picture and reports each QR code in it. */
export function Scanner({ onCode, onUnavailable }: ScannerProps): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setReady(true) : onUnavailable()),
      onUnavailable,
    );
  }, [onUnavailable]);
  return (
    ready && (
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        // On Android `data` is tidied for display, and `raw` is what the code holds.
        onBarcodeScanned={({ data, raw }) => onCode(raw ?? data)}
        onMountError={onUnavailable}
      />
    )
  );
}
