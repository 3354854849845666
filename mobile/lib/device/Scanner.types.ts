/** A change of either callback restarts the camera. */
export type ScannerProps = {
  /** Called again and again while a code is in view. */
  onCode(text: string): void;
  /** The camera was refused, or there is none. */
  onUnavailable(): void;
};
