export const cameraHelp =
  "Allow the camera in this site's settings, beside the address bar, then try again. A browser offers the camera only over HTTPS.";

export const openCameraSettings: (() => Promise<void>) | undefined = undefined;

/** Left alone, expo-camera's barcode reader fetches its WebAssembly from a CDN. The build ships a copy. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({
    overrides: { locateFile: (name: string) => `/app/${name}` },
  });
}
