import { expect } from "@playwright/test";
import { setTimeout as pause } from "node:timers/promises";

const patiently = { timeout: 45_000, intervals: [100, 250, 500] };
/** Longer than the app takes two taps on one spot for a double tap. */
const betweenTapsMs = 400;

/** The topmost enabled control whose spoken name matches. It runs in the page. */
function findControl(pattern) {
  const controls =
    "button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]";
  return [...document.querySelectorAll(controls)].findLast(
    (node) =>
      !node.matches(":disabled, [aria-disabled=true], [inert] *") &&
      node.getClientRects().length > 0 &&
      new RegExp(pattern).test(node.ariaLabel ?? node.textContent),
  );
}

/** Scrolls to a control. Gives its centre once it stands still there with nothing over it. */
async function centreOf(control) {
  const centre = () => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return [x + width / 2, y + height / 2];
  };
  control.scrollIntoView({ block: "center" });
  const point = centre();
  await new Promise((resolve) => setTimeout(resolve, 50));
  const still = String(centre()) === String(point);
  return (
    still && control.contains(document.elementFromPoint(...point)) && point
  );
}

function typeInto(field, typed) {
  field.focus();
  field.select();
  return document.execCommand("insertText", false, typed);
}

/** What a user does in the WebKit window. Each step waits for its control, and happens once. */
export function pageOf({ command }) {
  const run = (code) => command("evaluate", `return await ${code}`);
  const evaluate = (work, ...args) =>
    run(`(${work})(...${JSON.stringify(args)})`);
  const text = () =>
    evaluate(() => document.body.innerText.replace(/\s+/g, " "));

  async function withControl(name, work, argument = null) {
    const pattern = typeof name === "string" ? `^${name}$` : name.source;
    const control = `(${findControl})(${JSON.stringify(pattern)})`;
    let result;
    await expect(async () => {
      result = await run(
        `(${work})(${control}, ${JSON.stringify(argument)})`,
      ).catch(() => undefined);
      if (!result) throw new Error(`Can't reach ${name} in: ${await text()}`);
    }).toPass(patiently);
    return result;
  }

  async function tap(name) {
    await pause(betweenTapsMs);
    const point = await withControl(name, centreOf);
    await evaluate(() => {
      window.lifted = new Promise((resolve) =>
        addEventListener("pointerup", () => setTimeout(resolve), {
          capture: true,
          once: true,
        }),
      );
    });
    await command("click", ...point);
    // On a busy computer the page takes the tap late, and the next pause must count from then.
    // A tap that reloads the page ends this wait with an error.
    await evaluate(() => window.lifted).catch(() => undefined);
  }
  return {
    evaluate,
    text,
    tap,
    fill: (name, typed) => withControl(name, typeInto, typed),
    open: (url) => command("load", url),
    shows: (pattern) =>
      expect.poll(() => text().catch(String), patiently).toMatch(pattern),
    eventually: (work) => expect.poll(() => evaluate(work), patiently),
    async chooseFile(name, path) {
      await command("offer", path);
      await tap(name);
    },
  };
}
