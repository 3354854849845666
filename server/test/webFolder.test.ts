import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { writeWebFolder } from "../src/commands/webFolder";

/** A made-up build. The browser tests move the real one. */
function setUp() {
  const top = mkdtempSync(join(tmpdir(), "toolbox-folder-"));
  onTestFinished(() => rmSync(top, { recursive: true }));
  const at = (name) => join(top, name);
  function put(name, text) {
    mkdirSync(dirname(at(name)), { recursive: true });
    writeFileSync(at(name), text);
  }
  put("built/index.html", "<title></title>");
  put("built/routes.json", '["/", "/scout", "/teams/new", "/teams/[number]/"]');
  put("built/_expo/one.js", '"/app" "/app/sw.js" "/apple" `${server}/app/`');
  return {
    at,
    put,
    read: (name) => readFileSync(at(name), "utf8"),
    write: (path?) => writeWebFolder(at("built"), at("site"), path),
  };
}

test.each([
  ["/my-team/", "/my-team"],
  ["my-team", "/my-team"],
  ["https://example.org/~ftc/v2.0/", "/~ftc/v2.0"],
  ["/scouting/", "/scouting"],
  ["/", ""],
  [undefined, ""],
])("the path %s moves the app's own addresses and no others", (path, base) => {
  const { write, read } = setUp();
  expect(write(path)).toContain(`at ${base}/.`);
  expect(read("site/_expo/one.js")).toBe(
    `"${base}" "${base}/sw.js" "/apple" \`\${server}/app/\``,
  );
});

test.each(["/scout", "/team", "/teams", "/teams/4321"])(
  "at %s/, which a screen's address starts with, the files stay and the screens go a level down",
  (base) => {
    const { write, read } = setUp();
    expect(write(base)).toContain(`at ${base}/.`);
    expect(read("site/_expo/one.js")).toContain(
      `"${base}/screens" "${base}/sw.js"`,
    );
    expect(read("site/screens/index.html")).toBe(read("site/index.html"));
  },
);

test.each([
  ["/my team/", "is not a path"],
  ['/"><b>/', "is not a path"],
  ["/../", "is not a path"],
  ["/$&/", "is not a path"],
])("the path %s is refused, and nothing is written", (path, message) => {
  const { write, at } = setUp();
  expect(() => write(path)).toThrow(message);
  expect(existsSync(at("site"))).toBe(false);
});

test("an update replaces the app and keeps the host's own files", () => {
  const { write, put, read, at } = setUp();
  put("site/CNAME", "example.org");
  write();
  rmSync(at("built/_expo/one.js"));
  put("built/_expo/two.js", "");
  write();
  expect(readdirSync(at("site/_expo"))).toEqual(["two.js"]);
  expect(read("site/CNAME")).toBe("example.org");
});

test("someone's own site is not written over", () => {
  const { write, put, read, at } = setUp();
  put("site/index.html", "Our team");
  expect(write).toThrow("already has its own index.html");
  expect(readdirSync(at("site"))).toEqual(["index.html"]);
  expect(read("site/index.html")).toBe("Our team");
});
