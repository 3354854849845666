import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { directives } from "../http/web";
import { PlainError, reasonOf } from "../plainError";

/** Tells the app that it has no server of its own, and this command that it may write over a folder. */
const mark = '<meta name="web-folder" content="yes" />';

/** The server's own policy, except that the user names the server to call. A page can't say who may frame it. */
const policy = Object.entries({
  ...directives,
  connectSrc: [...directives.connectSrc, "https:", "http:"],
})
  .filter(([name]) => name !== "frameAncestors")
  .map(
    ([name, sources]) =>
      `${name.replace(/[A-Z]/g, "-$&").toLowerCase()} ${sources.join(" ")}`,
  )
  .join("; ");

/** "/my-team" for a path or a whole address, with or without its slashes, and "" for the top of a site. */
function basePath(given: string): string {
  const parts = given
    .replace(/^https?:\/\/[^/]+/i, "")
    .split("/")
    .filter(Boolean);
  if (!parts.every((part) => /^[\w~-][\w.~-]*$/.test(part)))
    throw new PlainError(
      `"${given}" is not a path such as /my-team/. Use letters, digits, hyphens and slashes.`,
    );
  return parts.map((part) => `/${part}`).join("");
}

/**
 * The router cuts its base off the front of every address, even of one that leads from screen to
 * screen. So where a screen's address could start with the folder's, the screens go a level down.
 */
function routerBase(base: string, routes: string[]): string {
  const isHidden = (route: string): boolean => {
    const [fixed = "", parameter] = route.split("[");
    return fixed.startsWith(base) || (!!parameter && base.startsWith(fixed));
  };
  return base && routes.some(isHidden) ? `${base}/screens` : base;
}

/** The built app's files, moved from /app to `base`. */
function movedFiles(
  webDir: string,
  base: string,
  routes: string[],
): Map<string, string | Buffer> {
  const screens = routerBase(base, routes);
  const read = (name: string): string | Buffer => {
    const bytes = readFileSync(join(webDir, name));
    if (!/\.(js|html|json)$/.test(name)) return bytes;
    // The router's base is the only address with nothing after it.
    const text = bytes
      .toString()
      .replace(
        /(?<=["'`])\/app([/"'`])/g,
        (_, next) => (next === "/" ? base : screens) + next,
      );
    return name.endsWith(".html")
      ? text.replace(
          "<title>",
          `${mark}<meta http-equiv="content-security-policy" content="${policy}" /><title>`,
        )
      : text;
  };
  const names = readdirSync(webDir, {
    recursive: true,
    encoding: "utf8",
  }).filter(
    (name) => !/\.(gz|br)$/.test(name) && statSync(join(webDir, name)).isFile(),
  );
  return new Map([
    // First, so that a folder that was left half written has the mark.
    ["index.html", read("index.html")],
    // Many hosts answer an unknown path with this page, so a link to a screen works on a first visit.
    ["404.html", read("index.html")],
    // An invitation is often a first visit, on any host.
    ["join/index.html", read("index.html")],
    // Home can be reloaded on any host.
    [join(screens.slice(base.length + 1), "index.html"), read("index.html")],
    // Without it, GitHub Pages leaves out folders whose names begin with an underscore.
    [".nojekyll", ""],
    ...names.map((name) => [name, read(name)] as const),
  ]);
}

/** Writes the web app into `folder`, for a host of plain files to serve at `path`. Other files there are left alone. */
export function writeWebFolder(
  webDir: string,
  folder: string,
  path = "/",
): string {
  const routesFile = join(webDir, "routes.json");
  if (!existsSync(routesFile))
    throw new PlainError(
      `${webDir} holds no built web app. Run npm run build first.`,
    );
  const base = basePath(path);
  const routes = JSON.parse(readFileSync(routesFile, "utf8"));
  const files = movedFiles(webDir, base, routes);

  const page = join(folder, "index.html");
  const ours = existsSync(page) && readFileSync(page, "utf8").includes(mark);
  const taken = [...files.keys()].find(
    (name) => name !== ".nojekyll" && existsSync(join(folder, name)),
  );
  if (taken && !ours)
    throw new PlainError(
      `${folder} already has its own ${taken}. Choose a new folder. Nothing was written.`,
    );

  try {
    // Each release's scripts have new names.
    if (ours) rmSync(join(folder, "_expo"), { recursive: true, force: true });
    for (const [name, content] of files) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), content);
    }
  } catch (error) {
    throw new PlainError(`Can't write to ${folder}: ${reasonOf(error)}`);
  }
  return `Wrote the web app to ${folder}. Have any HTTPS host serve its files at ${base}/.`;
}
