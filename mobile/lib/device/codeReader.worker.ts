import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
} from "zxing-wasm/reader";

// The worker behind Scanner.web.tsx, which the build bundles by itself. It answers each picture with
// the texts of its codes, or with null if the reader couldn't be loaded.

/** Our codes are black on white and come one at a time. Looking for anything else would cost the next one. */
const options: ReaderOptions = {
  formats: ["QRCode"],
  textMode: "Plain",
  maxNumberOfSymbols: 1,
  tryHarder: false,
  tryInvert: false,
  tryRotate: false,
};

// Left alone, the reader fetches its WebAssembly from a CDN. The build puts a copy beside this script.
const loaded = prepareZXingModule({
  overrides: { locateFile: (name: string) => name },
  fireImmediately: true,
}).then(
  () => true,
  () => false,
);

self.onmessage = async ({ data: picture }: MessageEvent<ImageData>) => {
  if (!(await loaded)) return self.postMessage(null);
  const found = await readBarcodes(picture, options).catch(() => []);
  self.postMessage(found.map(({ text }) => text));
};
