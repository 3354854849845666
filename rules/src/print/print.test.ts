import { expect, test } from "vitest";
import { markup, printedPage, printedTable, shortened } from ".";

test("users' text adds no tag or attribute anywhere on a page", () => {
  const pageWith = (text) =>
    printedPage({
      title: text,
      subtitle: text,
      body: [
        text,
        markup`<p title="${text}">${[text]}</p>`,
        printedTable([text], [[text]]),
      ],
    });
  const signs = (page) => page.replace(/[^<>"']/g, "");
  expect(signs(pageWith(`</title><b class="x">Tom's`))).toBe(
    signs(pageWith("Tom")),
  );
  expect(markup`${"R&amp;D"}`.source).toBe("R&#38;amp;D");
});

test("0 is printed, and a missing part is not", () => {
  expect(markup`${0}${false}${undefined}`.source).toBe("0");
});

test("a long text is cut between characters", () => {
  expect([shortened(" a\n b ", 3), shortened("🤖🤖🤖🤖", 3)]).toEqual([
    "a b",
    "🤖🤖…",
  ]);
});
