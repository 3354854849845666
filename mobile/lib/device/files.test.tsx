import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { createRef } from "react";
import { PixelRatio, Platform } from "react-native";
import Svg from "react-native-svg";
import { nativeSource } from "../../test/nativeSource";
import { disk } from "../storage/disk";
import { download } from "./download";
import { shareFile } from "./files";
import { pickFile } from "./pickFile";
import { printPage } from "./print";
import { sharePicture } from "./sharePicture";

// Each library's own JavaScript runs. Only the native module under it is a stand-in.
const mockNative = {
  share: jest.fn(),
  pick: jest.fn(),
  print: jest.fn(),
  draw: jest.fn(),
};
jest.mock(
  "../../../node_modules/expo-sharing/build/SharingNativeModule",
  () => ({
    shareAsync: (...args) => mockNative.share(...args),
  }),
);
jest.mock(
  "../../../node_modules/expo-document-picker/build/ExpoDocumentPicker",
  () => ({
    getDocumentAsync: (...args) => mockNative.pick(...args),
  }),
);
jest.mock("../../../node_modules/expo-print/build/ExponentPrint", () => ({
  print: (...args) => mockNative.print(...args),
}));
jest.mock("react-native-svg/lib/commonjs/fabric/NativeSvgViewModule", () => ({
  default: { toDataURL: (...args) => mockNative.draw(...args) },
}));

const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);

function lastShared() {
  const [uri, { mimeType }] = mockNative.share.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, bytes: [...file.bytesSync()] };
}

test.each([
  ["team-4321.zip", "team-4321.zip"],
  ["../Plan A/B: 100% #2?.zip", "Plan-A-B-100-2.zip"],
  ["🤖.zip", "file.zip"],
  [`${"a".repeat(300)}.zip`, `${"a".repeat(60)}.zip`],
])(
  "a file called %s is shared byte for byte, under a name that any phone takes",
  async (typed, name) => {
    await shareFile(
      typed,
      "application/zip",
      "an older and much longer file".repeat(20),
    );
    await shareFile(typed, "application/zip", everyByte);
    expect(lastShared()).toEqual({
      name,
      mimeType: "application/zip",
      bytes: [...everyByte],
    });
  },
);

test("a picked file is read byte for byte, unless it is too large or the user cancels", async () => {
  const copy = new File(Paths.cache, "picked.zip");
  copy.write(everyByte);
  const answer = (size) =>
    mockNative.pick.mockResolvedValue({
      assets: [{ uri: copy.uri, name: "backup.zip", size }],
    });
  answer(2e6 + 1);
  await expect(pickFile(2e6)).rejects.toThrow("The most is 2 MB");
  answer(256);
  const { name, bytes } = await pickFile(2e6);
  expect([name, ...bytes]).toEqual(["backup.zip", ...everyByte]);
  expect(mockNative.pick.mock.lastCall[0].copyToCacheDirectory).toBe(true);
  expect(copy.exists).toBe(false);
  mockNative.pick.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(2e6)).toBeUndefined();
});

test("closing the print sheet is no failure, but a printer's error is", async () => {
  expect(nativeSource("expo-print/ios/ExpoPrintWithPrinter.swift")).toMatch(
    /if completed {[^}]+} else {\s+promise.reject\(PrintIncompleteException/,
  );
  mockNative.print.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await printPage("<h1>Shortlist</h1>");
  expect(nativeSource("expo-print/ios/PrintOptions.swift")).toContain(
    "var pageMargins = UIEdgeInsets.zero",
  );
  expect(mockNative.print).toHaveBeenCalledWith({
    html: "<h1>Shortlist</h1>",
    margins: { top: 18, right: 18, bottom: 18, left: 18 },
  });
  mockNative.print.mockRejectedValueOnce(new Error("Out of paper"));
  await expect(printPage("<h1>Shortlist</h1>")).rejects.toThrow("Out of paper");
});

test("a drawing is shared as a PNG of the same pixels on either phone", async () => {
  const drawing = createRef();
  render(<Svg ref={drawing} viewBox="0 0 2 1" />);
  const share = () =>
    sharePicture("Plan A", drawing.current, { width: 1200, height: 600 });
  mockNative.draw.mockImplementationOnce((_view, _size, done) =>
    done(Buffer.from(everyByte).toString("base64")),
  );
  await share();
  expect(lastShared()).toEqual({
    name: "Plan-A.png",
    mimeType: "image/png",
    bytes: [...everyByte],
  });
  // iOS's renderer multiplies the size by the screen's scale.
  expect(
    nativeSource("react-native-svg/apple/Elements/RNSVGSvgView.mm"),
  ).toContain("[[UIGraphicsImageRenderer alloc] initWithSize:bounds.size]");
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  expect(mockNative.draw.mock.lastCall[1].width * scale).toBe(1200);

  mockNative.draw.mockImplementationOnce((_view, _size, done) => done());
  await expect(share()).rejects.toThrow("couldn't be made");
});

test("a download that breaks off leaves nothing in the cache", async () => {
  const before = Paths.cache.list().length;
  jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementationOnce(async (_url, file) => {
      file.write("%PDF");
      throw new Error("The connection was lost.");
    });
  await expect(
    download({ url: "http://127.0.0.1:9/", headers: {} }),
  ).rejects.toThrow("lost");
  expect(Paths.cache.list()).toHaveLength(before);
});

test.each([
  ["database or disk is full (code 13 SQLITE_FULL)", true],
  [
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Kein Platz"',
    true,
  ],
  ["database is locked (code 5 SQLITE_BUSY)", false],
])("a write that fails with “%s” asks for space: %s", async (message, full) => {
  // AsyncStorage rejects with a list of errors.
  AsyncStorage.multiSet.mockRejectedValueOnce([new Error(message)]);
  const error = await disk.set([["key", "text"]]).catch((thrown) => thrown);
  expect([error.full, error.message.includes("Free some space")]).toEqual([
    full,
    full,
  ]);
});
