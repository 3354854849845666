// The browser's half of lib/device, each module by itself, under the app's own content policy.
import { build } from "esbuild";
import { readFileSync } from "node:fs";
import sharp from "sharp";
import { expect, test as base } from "./support/fixtures";
import { shrunkSize, uprightPhoto } from "./support/photos";

const modules = [
  "files",
  "keyValue",
  "photoStore",
  "print",
  "sharePicture",
  "shrinkPhoto",
];

/** In `page`, the global `device` holds those modules, and the app itself doesn't run. */
const test = base.extend({
  page: async ({ page, server }, provide) => {
    const { outputFiles } = await build({
      stdin: {
        contents: modules.map((name) => `export * from "./${name}";`).join(""),
        resolveDir: "mobile/lib/device",
      },
      resolveExtensions: [".web.ts", ".ts", ".js"],
      globalName: "window.device",
      bundle: true,
      write: false,
    });
    await page.route("**/js/web/*", (route) => route.abort());
    await page.goto(`${server.url}/app/`);
    await page.evaluate(outputFiles[0].text);
    await provide(page);
  },
});

test("storage outlasts a failed write, a closed connection and a silent one, with writes in order", async ({
  page,
}) => {
  await page.clock.install();
  /** The IndexedDB in use misbehaves once, in the first of three quick writes. */
  const writeThrough = (fault) =>
    page.evaluate(async (kind) => {
      const { IDBTransaction } =
        document.querySelector("iframe")?.contentWindow ?? window;
      const { commit } = IDBTransaction.prototype;
      IDBTransaction.prototype.commit = function () {
        IDBTransaction.prototype.commit = commit;
        const stall = () =>
          (this.objectStore("entries").count().onsuccess = stall);
        if (kind === "silent") stall();
        else if (kind === "closed") this.db.close();
        else this.abort();
      };
      window.writes = Promise.all(
        [1, 2, 3].map((taps) =>
          device.keyValue.set([
            [kind, `${taps} taps`],
            [`${kind}/${taps}`, ""],
          ]),
        ),
      );
    }, fault);
  for (const fault of ["failed", "closed", "silent"]) {
    await writeThrough(fault);
    if (fault === "silent") await page.clock.runFor(5100);
    const stored = await page.evaluate(async (kind) => {
      await window.writes;
      return [
        await device.keyValue.get(kind),
        (await device.keyValue.keys(`${kind}/`)).length,
      ];
    }, fault);
    expect(stored, fault).toEqual(["3 taps", 3]);
  }
  await expect(page.locator("iframe")).toHaveCount(1);
});

test("a read is committed at once, so that a page that Safari keeps for Back blocks no other", async ({
  page,
}) => {
  const committed = await page.evaluate(async () => {
    const modes = [];
    IDBTransaction.prototype.commit = function () {
      modes.push(this.mode);
    };
    await Promise.all([device.keyValue.get("key"), device.photoFiles.list()]);
    return modes;
  });
  expect(committed).toEqual(["readonly", "readonly"]);
});

test("only full storage asks for space, and storage that stays away says so until it is back", async ({
  page,
  server,
}) => {
  const store = (bytes) =>
    page.evaluate((size) => {
      const noise = Uint8Array.from(
        { length: size },
        () => Math.random() * 256,
      );
      return device.photoFiles.write("robot", noise.buffer).then(
        () => "stored",
        ({ message }) => message,
      );
    }, bytes);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Storage.overrideQuotaForOrigin", {
    origin: server.url,
    quotaSize: 1e6,
  });
  expect(await store(2e6)).toMatch(/is full. Free some space/);
  expect(await store(1000)).toBe("stored");

  await page.evaluate(() => {
    const fail = () => {
      throw new DOMException(
        "Connection to Indexed Database server lost.",
        "UnknownError",
      );
    };
    IDBDatabase.prototype.transaction = document.head.append = fail;
  });
  expect(await store(1000)).toMatch(/^This phone's storage isn't answering/);
  await page.evaluate(() => delete document.head.append);
  expect(await store(1000)).toBe("stored");
});

test("a photo that release 1 stored opens, and a new one is shrunk upright with no canvas in the page", async ({
  page,
}) => {
  const [old] = Object.values(
    JSON.parse(readFileSync("fixtures/release-1/phone-photos.json", "utf8")),
  );
  const shown = await page.evaluate(
    async (photos) => {
      const [released, taken] = photos.map(
        (base64) => `data:image/jpeg;base64,${base64}`,
      );
      const blob = await (await fetch(released)).blob();
      const request = indexedDB.open("toolbox-photos-v1");
      request.onupgradeneeded = () =>
        request.result.createObjectStore("photos").put(blob, "old");

      HTMLCanvasElement.prototype.getContext = window.OffscreenCanvas =
        undefined;
      await device.keepPhoto("new", await device.shrinkPhoto(taken, 1600));
      const open = async (id) =>
        (await fetch(await device.localPhotoUri(id))).blob();
      const { width, height } = await createImageBitmap(await open("new"));
      return {
        oldBytes: (await open("old")).size,
        newSize: [width, height],
        damaged: await device.shrinkPhoto("data:image/jpeg,nonsense", 1600),
      };
    },
    [old, readFileSync(await uprightPhoto(), "base64")],
  );
  expect(shown).toEqual({
    oldBytes: Buffer.from(old, "base64").length,
    newSize: shrunkSize,
    damaged: undefined,
  });
});

test("a file is saved and read byte for byte, a drawing is saved as a picture, and a page is printed", async ({
  page,
}) => {
  async function saved(work) {
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      page.evaluate(work),
    ]);
    return [download.suggestedFilename(), readFileSync(await download.path())];
  }
  const file = await saved(async () => {
    const picked = {
      uri: "",
      file: new File([Uint8Array.of(0, 255, 13, 10, 200)], ""),
    };
    await device.shareFile(
      "Team 4321.zip",
      "application/zip",
      await device.readPicked(picked),
    );
  });
  expect(file).toEqual(["Team-4321.zip", Buffer.from([0, 255, 13, 10, 200])]);

  const [name, png] = await saved(() => {
    document.body.innerHTML = `<svg aria-label="Sam's plan" viewBox="0 0 2 1" width="100%"><rect width="1" height="1" fill="#ff0000"/><rect x="1" width="1" height="1" fill="#0000ff"/></svg>`;
    const elementRef = { current: document.querySelector("svg") };
    return device.sharePicture(
      "Plan A",
      { elementRef },
      { width: 1200, height: 600 },
    );
  });
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  expect([name, pixels.length / 3]).toEqual(["Plan-A.png", 1200 * 600]);
  expect([...pixels.subarray(0, 3), ...pixels.subarray(-3)]).toEqual([
    255, 0, 0, 0, 0, 255,
  ]);

  const printed = await page.evaluate(async () => {
    const pages = [];
    const watch = ({ target }) =>
      (target.contentWindow.print = () =>
        pages.push(target.contentDocument.body.innerText));
    document.addEventListener("load", watch, { capture: true });
    await device.printPage("<h1>Shortlist</h1>");
    await device.printPage(
      "<h1>Q5</h1><script>document.body.append('ran')</script>",
    );
    return pages;
  });
  expect(printed).toEqual(["Shortlist", "Q5"]);
  await expect(page.locator("iframe")).toHaveCount(1);
});

base(
  "a tap on a reminder brings the open app to the front, or else opens it",
  async ({ captain, page, context, server }) => {
    await captain.cacheApp();
    const [worker] = context.serviceWorkers();
    // Only a real tap lets a worker focus or open a window, so those two calls are recorded.
    const tapReminder = () =>
      worker.evaluate(async () => {
        const done = [];
        WindowClient.prototype.focus = () => done.push("focus");
        self.clients.openWindow = (url) => done.push(url);
        await new Promise((waitUntil) => {
          const notification = { close: () => done.push("close") };
          self.dispatchEvent(
            Object.assign(new Event("notificationclick"), {
              notification,
              waitUntil,
            }),
          );
        });
        return done;
      });
    expect(await tapReminder()).toEqual(["close", "focus"]);
    await page.goto(`${server.url}/health`);
    await expect.poll(tapReminder).toEqual(["close", `${server.url}/app/`]);
  },
);
