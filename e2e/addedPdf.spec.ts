import { transformFileSync } from "@babel/core";
import { truncateSync, writeFileSync } from "node:fs";
import { PDFDocument, PDFHexString } from "pdf-lib";
import { expect as promptly, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";

// The first use waits for pdf.js to load.
const expect = promptly.configure({ timeout: 30_000 });

/** Three pages, with a rule in the far corner of the second. */
async function makePdf({ locked = false } = {}) {
  const pdf = await PDFDocument.create();
  for (const text of ["Cover", "G417", "End"])
    pdf.addPage([612, 792]).drawText(text, { x: 520, y: 40, size: 12 });
  const key = PDFHexString.of("ab".repeat(32));
  if (locked)
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({
      Filter: "Standard",
      V: 1,
      R: 2,
      P: -4,
      O: key,
      U: key,
    });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

test("with no connection, a chosen PDF is kept and searched, and zoom keeps the found rule in view", async ({
  captain,
  page,
}, info) => {
  const button = (name) => page.getByRole("button", { name, exact: true });
  async function add(file) {
    const chooser = page.waitForEvent("filechooser");
    await button("Add a PDF").click();
    await (await chooser).setFiles(file);
  }
  const addPdf = (buffer) =>
    add({ name: "Field notes.pdf", mimeType: "application/pdf", buffer });
  await page.setViewportSize(smallPhone);
  await captain.goOffline();
  await captain.open("/documents");

  const pdf = await makePdf();
  for (const [buffer, message] of [
    [pdf.subarray(0, 300), /is damaged/],
    [await makePdf({ locked: true }), /needs a password/],
    [Buffer.alloc(0), /isn’t a PDF/],
  ]) {
    await addPdf(buffer);
    await expect(page.getByRole("alert")).toHaveText(message);
  }
  const huge = info.outputPath("huge.pdf");
  writeFileSync(huge, pdf);
  truncateSync(huge, 50_000_001);
  await add(huge);
  await expect(page.getByRole("alert")).toHaveText(/The most is 50 MB/);

  for (let times = 0; times < 2; times++) {
    await addPdf(pdf);
    await expect(page.getByText("of 3", { exact: true })).toBeVisible();
    await button("Back").click();
  }
  await captain.reload();
  await expect(button(/^Field notes/)).toHaveCount(1);
  await expectUsable(page, "an added PDF");
  await button(/^Field notes/).click();
  await button("Search").click();
  await page.getByLabel("Search this document").fill("g417");
  await button(/^Page 2/).click();
  const rule = page.locator(".textLayer").getByText("G417");
  await expect(rule).toBeInViewport();
  for (const way of ["in", "in", "in", "in", "out"]) {
    await button(`Zoom ${way}`).click();
    await expect(rule).toBeInViewport({ ratio: 0.9 });
  }

  await button("Back").click();
  await button("Remove Field notes").click();
  await button("Remove").click();
  await expect(page.getByText("No documents yet")).toBeVisible();
});

test("the script that a phone gives its WebView reads a PDF's text in a blank page", async ({
  page,
}) => {
  const { ast } = transformFileSync("mobile/lib/device/PdfTextReader.tsx", {
    plugins: ["./mobile/inlineScript.babel.js"],
    parserOpts: { plugins: ["typescript", "jsx"] },
    ast: true,
    code: false,
  });
  const script = ast.program.body
    .flatMap(({ declarations = [] }) => declarations)
    .find(({ id }) => id.name === "pageScript").init.value;
  async function read(file) {
    await page.goto("about:blank");
    return page.evaluate(
      ([script, text]) =>
        new Promise((resolve) => {
          // As in Safari.
          delete ReadableStream.prototype[Symbol.asyncIterator];
          const answer = ({ wants, page, ...outcome }) =>
            wants === undefined
              ? page || resolve(outcome)
              : window.receivePiece(
                  btoa(text.slice(wants, wants + 500)),
                  text.length,
                );
          window.ReactNativeWebView = {
            postMessage: (json) => setTimeout(answer, 0, JSON.parse(json)),
          };
          window.eval(script);
        }),
      [script, file.toString("latin1")],
    );
  }
  expect(await read(await makePdf())).toEqual({
    pages: ["Cover", "G417", "End"],
  });
  expect(await read(await makePdf({ locked: true }))).toEqual({
    failure: "password",
  });
  expect(await read(Buffer.alloc(0))).toEqual({ failure: "damaged" });
});
