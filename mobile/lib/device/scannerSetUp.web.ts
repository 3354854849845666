export const cameraHelp =
  "Allow the camera in this site's settings, beside the address bar, then try again. A browser offers the camera only over HTTPS.";

export const openCameraSettings: (() => Promise<void>) | undefined = undefined;
