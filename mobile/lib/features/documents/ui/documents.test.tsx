import { launch, open, press, slowly, type } from "../../../../test/app";
import axios from "axios";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Buffer } from "node:buffer";
import { createHash, randomBytes } from "node:crypto";
import { runInNewContext } from "node:vm";
import { Linking } from "react-native";
import blobUtil from "react-native-blob-util";
import { useConnected } from "../../../workspace/useSyncDriver";
import { useAddedDocuments } from "../addedDocuments";
import { useActivity, useLibrary } from "../library";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
const mockDisk = new Map();
const mockSetPage = jest.fn();
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents", cache: "file:///cache" },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    write(text) {
      mockDisk.set(this.uri, text);
    }
    async text() {
      return mockDisk.get(this.uri);
    }
    bytes = this.text;
    delete() {
      mockDisk.delete(this.uri);
    }
    async move(to) {
      to.write(await this.text());
      this.delete();
    }
  },
}));
jest.mock(
  "react-native-pdf",
  () =>
    function Pdf({ ref, ...props }) {
      const { createElement, useImperativeHandle } = require("react");
      useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
      return createElement("Pdf", { ...props, testID: "pdf" });
    },
);

const sha256 = (content) => createHash("sha256").update(content).digest("hex");
const versionOf = (content) => sha256(content).slice(0, 12);
const listing = (content) => ({
  id: "manual",
  title: "Manual",
  version: versionOf(content),
  publishedAt: "2027-01-05",
  url: "/documents/manual/file",
  sizeBytes: 4,
});
const arrive = (content) => async (_url, file) => {
  file.write(content);
  return file;
};
/** The server now has this four-letter manual. */
function serve(content) {
  File.downloadFileAsync.mockImplementation(arrive(content));
  axios.defaults.adapter = async ({ url }) => {
    if (!url.startsWith("/documents")) throw new Error("No signal");
    return {
      status: 200,
      data:
        url === "/documents"
          ? [listing(content)]
          : { ...listing(content), pages: ["Contents", "Rule R102"] },
    };
  };
}
const storedFiles = () =>
  [...mockDisk.keys()].filter((uri) => !uri.includes("picked")).sort();
const filesOf = (content) =>
  ["json", "pdf"].map(
    (ending) =>
      `file:///documents/document-manual.${versionOf(content)}.${ending}`,
  );
const pdfView = () => screen.findByTestId("pdf", {}, slowly);

beforeEach(async () => {
  mockDisk.clear();
  blobUtil.fs.hash.mockImplementation(async (path) =>
    sha256(mockDisk.get(`file://${path}`)),
  );
  useActivity.setState(new Map(), true);
  useConnected.setState(true, true);
  await useLibrary.update({ index: [listing("%one")], copies: [] });
  await useAddedDocuments.update({ added: [] });
  await launch();
  serve("%one");
  await open("/documents");
});

test("a tap downloads with progress and opens; removing deletes the files", async () => {
  let finish;
  File.downloadFileAsync.mockImplementation(
    async (url, file, { onProgress }) => {
      onProgress({ bytesWritten: 1, totalBytes: 4 });
      await new Promise((resolve) => (finish = resolve));
      return arrive("%one")(url, file);
    },
  );
  await act(
    async () => void fireEvent.press(screen.getByText("Not downloaded")),
  );
  expect(screen.getByText("Downloading 25%")).toBeTruthy();
  await act(async () => finish());
  await pdfView();
  await press("button", "Back");
  expect(screen.getByText("Downloaded")).toBeTruthy();
  await press("button", "Remove Manual");
  await press("button", "Remove");
  expect(screen.getByText("Not downloaded")).toBeTruthy();
  expect(storedFiles()).toEqual([]);
});

test.each([
  ["offline", false],
  ["on a network that leads nowhere", true],
])(
  "check 4: %s, a document that was not downloaded needs a connection",
  async (_, connected) => {
    axios.defaults.adapter = () => Promise.reject(new Error("No signal"));
    await act(async () => useConnected.setState(connected, true));
    await press("button", /^Manual/);
    expect(screen.getByText("Needs a connection")).toBeTruthy();
    expect(screen).toHavePathname("/documents");
  },
);

test("check 5: the reader offers an update, and keeps its copy until a sound one arrives", async () => {
  await press("button", "Download Manual");
  serve("%two");
  await press("button", /^Manual/);
  for (const attempt of [
    () => Promise.reject(new Error("UnableToDownload")),
    arrive("%t"),
    arrive("%tw0"),
  ]) {
    File.downloadFileAsync.mockImplementationOnce(attempt);
    await press("button", "Update");
    expect(screen.getByText("Download failed, try again")).toBeTruthy();
    expect(screen.getByText("This copy is outdated.")).toBeTruthy();
    expect(storedFiles()).toEqual(filesOf("%one"));
  }
  await press("button", "Update");
  expect((await pdfView()).props.source.uri).toBe(filesOf("%two")[1]);
  expect(screen.queryByText("This copy is outdated.")).toBeNull();
  expect(storedFiles()).toEqual(filesOf("%two"));
});

test("a search jumps to its page, zoom keeps the page on screen, and only web links open", async () => {
  await press("button", /^Manual/);
  const pdf = await pdfView();
  expect(pdf.props).toMatchObject({
    source: { uri: filesOf("%one")[1] },
    trustAllCerts: false,
  });
  fireEvent(pdf, "loadComplete", 2);
  await press("button", "Search");
  await type("Search this document", "r102");
  await press("button", /^Page 2/);
  expect(mockSetPage).toHaveBeenCalledWith(2);
  expect(screen.getByLabelText("Page number").props.value).toBe("2");
  await press("button", "Zoom in");
  expect((await pdfView()).props).toMatchObject({ page: 2, scale: 1.5 });
  fireEvent(pdf, "pageChanged", 1);
  await press("button", "Zoom in");
  expect((await pdfView()).props).toMatchObject({ page: 1, scale: 2 });

  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  for (const url of ["https://rules.test/qa", "tel:123", "file:///a"])
    fireEvent(pdf, "pressLink", url);
  expect(openURL.mock.calls).toEqual([["https://rules.test/qa"]]);
});

test("a chosen PDF reaches the hidden page whole, is kept only if that could read it, and is searched", async () => {
  const bytes = randomBytes(300_000);
  const picked = new File("file:///picked");
  picked.write(bytes);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///picked", name: "Pit map.PDF" }],
  });
  const page = () => screen.UNSAFE_getByType("WebView");
  const post = (message) =>
    act(async () =>
      page().props.onMessage({
        nativeEvent: { data: JSON.stringify(message) },
      }),
    );

  await press("button", "Add a PDF");
  await act(async () => page().props.onRenderProcessGone());
  expect(screen.getByText(/couldn’t finish reading/)).toBeTruthy();
  await press("button", "Add a PDF");
  await post({ failure: "password" });
  expect(screen.getByText(/needs a password/)).toBeTruthy();
  expect(storedFiles()).toEqual([]);

  await press("button", "Add a PDF");
  expect(page().props.injectedJavaScript.includes("window.receivePiece")).toBe(
    true,
  );
  let received = Buffer.alloc(0);
  const receivePiece = (base64) =>
    (received = Buffer.concat([received, Buffer.from(base64, "base64")]));
  page().props.ref.current = {
    injectJavaScript: (script) => runInNewContext(script, { receivePiece }),
  };
  await post({ wants: 0 });
  await post({ wants: received.length });
  expect(received.equals(bytes)).toBe(true);
  await post({ pages: ["Cover", "Our table is B4"] });
  expect(mockDisk.get((await pdfView()).props.source.uri)).toBe(bytes);
  expect(screen.getByRole("heading", { name: "Pit map" })).toBeTruthy();
  await press("button", "Search");
  await type("Search this document", "b4");
  expect(screen.getByText("Page 2")).toBeTruthy();
});
