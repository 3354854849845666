import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { File } from "expo-file-system";
import { useConnected } from "../../../workspace/useSyncDriver";
import { checkUpdates, download, useActivity, useLibrary } from "../library";
import { DocumentRow } from "./DocumentRow";
import { DocumentViewer } from "./DocumentViewer";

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
jest.mock("expo-router", () => ({ router: {} }));

const listing = (version) => ({
  id: "manual",
  title: "Manual",
  version,
  publishedAt: "2027-01-05",
  url: "/documents/manual/file",
  sizeBytes: 4,
});
const network = (axios.defaults.adapter = jest.fn());
const serve = (version) =>
  network.mockImplementation(async ({ url }) => ({
    status: 200,
    data:
      url === "/documents"
        ? [listing(version)]
        : { ...listing(version), pages: ["Contents", "Rule R102"] },
  }));
const arrive = (content) => async (_url, file) => {
  file.write(content);
  return file;
};
const onOpen = jest.fn();
function Row() {
  return (
    <DocumentRow listed={useLibrary(({ index }) => index[0])} onOpen={onOpen} />
  );
}
const kept = () =>
  [...mockDisk.keys()]
    .filter((uri) => uri.startsWith("file:///documents"))
    .sort();

beforeEach(async () => {
  jest.clearAllMocks();
  mockDisk.clear();
  useConnected.setState(true, true);
  useActivity.setState(new Map(), true);
  await useLibrary.keep({ index: [listing("one")], copies: [] });
  serve("one");
  File.downloadFileAsync.mockImplementation(arrive("%PDF"));
});

test("a tap downloads with progress and opens; removing deletes the files", async () => {
  let finish;
  File.downloadFileAsync.mockImplementation(
    async (url, file, { onProgress }) => {
      onProgress({ bytesWritten: 1, totalBytes: 4 });
      await new Promise((resolve) => (finish = resolve));
      return arrive("%PDF")(url, file);
    },
  );
  render(<Row />);
  await act(
    async () => void fireEvent.press(screen.getByText("Not downloaded")),
  );
  expect(screen.getByText("Downloading 25%")).toBeTruthy();
  await act(async () => finish());
  expect(screen.getByText("Downloaded")).toBeTruthy();
  expect(onOpen).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText("Remove Manual"));
  await act(async () => fireEvent.press(screen.getByLabelText("Remove")));
  expect(screen.getByText("Not downloaded")).toBeTruthy();
  expect(kept()).toEqual([]);
});

test.each([
  ["offline", false],
  ["on a network that leads nowhere", true],
])(
  "check 4: %s, a document that was not downloaded needs a connection",
  async (_, connected) => {
    useConnected.setState(connected, true);
    network.mockRejectedValue(new Error("No signal"));
    render(<Row />);
    await act(async () => fireEvent.press(screen.getByText("Manual")));
    expect(screen.getByText("Needs a connection")).toBeTruthy();
    expect(onOpen).not.toHaveBeenCalled();
  },
);

test.each([
  ["fails", () => Promise.reject(new Error("UnableToDownload"))],
  ["is cut short", arrive("%P")],
])(
  "check 5: an update that %s leaves the old copy, and a good one replaces it",
  async (_, attempt) => {
    await download("manual");
    serve("two");
    await checkUpdates();
    render(<Row />);
    const update = () =>
      act(async () => fireEvent.press(screen.getByLabelText("Update Manual")));
    const filesOf = (version) =>
      ["json", "pdf"].map(
        (ending) => `file:///documents/document-manual.${version}.${ending}`,
      );
    File.downloadFileAsync.mockImplementationOnce(attempt);
    await update();
    expect(screen.getByText("Download failed, try again")).toBeTruthy();
    expect(screen.getByText("Update available")).toBeTruthy();
    expect(kept()).toEqual(filesOf("one"));
    await update();
    expect(screen.getByText("Downloaded")).toBeTruthy();
    expect(kept()).toEqual(filesOf("two"));
  },
);

test("the viewer opens the local file, and a search jumps to its page and zoom keeps the place", async () => {
  await download("manual");
  render(<DocumentViewer id="manual" />);
  const pdf = await screen.findByTestId("pdf", {}, { timeout: 60_000 });
  expect(pdf.props).toMatchObject({
    source: { uri: "file:///documents/document-manual.one.pdf" },
    trustAllCerts: false,
  });
  fireEvent(pdf, "loadComplete", 2);
  fireEvent.press(screen.getByLabelText("Search"));
  fireEvent.changeText(screen.getByLabelText("Search this document"), "r102");
  fireEvent.press(screen.getByText("Page 2"));
  expect(mockSetPage).toHaveBeenCalledWith(2);
  expect(screen.getByLabelText("Page number").props.value).toBe("2");
  fireEvent(pdf, "pageChanged", 1);
  fireEvent.press(screen.getByLabelText("Zoom in"));
  expect(screen.getByTestId("pdf").props).toMatchObject({
    page: 1,
    scale: 1.5,
  });
});
