import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** The scripts that a page in `folder` loads. */
export function scriptsOf(folder, page) {
  const html = readFileSync(join(folder, page), "utf8");
  return [...html.matchAll(/<script src="(\/app(.+?))" defer><\/script>/g)].map(
    ([tag, url, path]) => ({
      tag,
      url,
      file: join(folder, path),
      bytes: statSync(join(folder, path)).size,
    }),
  );
}

/**
 * Makes two pages of the one that Expo wrote. The network serves index.html, which shows how the
 * download is going. The service worker serves cached.html, which starts the app at once.
 */
export function writePages(folder) {
  const scripts = scriptsOf(folder, "index.html");
  // Only on-demand scripts use it, so the app loads it: see sharedScript.web.ts.
  const shared = scripts.find(({ url }) => url.includes("/__common-"));
  const atStart = scripts.filter((script) => script !== shared);
  if (atStart.length === 0) throw new Error("Expo's page names no script.");

  const bare = scripts.reduce(
    (html, { tag }) => html.replace(tag, ""),
    readFileSync(join(folder, "index.html"), "utf8"),
  );
  const sharedTag = shared
    ? `<meta name="shared-script" content="${shared.url}" data-bytes="${shared.bytes}" />`
    : "";
  const pageWith = (tags) =>
    bare.replace("</head>", `${sharedTag}${tags}</head>`);

  writeFileSync(
    join(folder, "cached.html"),
    pageWith(atStart.map(({ tag }) => tag).join("")).replace(
      /<main id="first-visit">.*<\/main>/s,
      "",
    ),
  );
  const list = JSON.stringify(atStart, ["url", "bytes"]);
  writeFileSync(
    join(folder, "index.html"),
    pageWith(
      `<script src="/app/first-visit.js" data-scripts='${list}' defer></script>`,
    ),
  );
}
