export { type Bundle, recordCount } from "./bundle";
export * from "./errors";
export {
  createFrameReader,
  fromHandoverFile,
  fromQrFrames,
  toHandoverFile,
  toQrFrames,
  type FrameProgress,
} from "./frames";
export * from "./selection";
