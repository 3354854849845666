// Takes the manual's pictures from the demo: npm run pictures
import { chromium } from "@playwright/test";
import { mkdirSync } from "node:fs";
import sharp from "sharp";
import { button } from "./support/scouting";
import { startServer } from "./support/server";
import { launchOptions } from "../scripts/browser.mjs";

const folder = "docs/pictures";
const strips = {
  readme: ["home", "calculator", "live", "briefing"],
  start: ["welcome", "home", "handover"],
  practise: ["run", "progress", "calculator"],
  scout: ["teams", "ready", "live", "entry"],
  prepare: ["matches", "briefing", "plan", "standings"],
  pick: ["team", "pickList", "board", "playoffs"],
};
/** The demo is built around the present, so a fixed one gives the same figures each time. */
const now = Date.parse("2026-11-07T14:00:00Z");
/** Long enough for a screen to slide in and for its projections to finish. */
const settleMs = 1000;

/** Walks through the demo, and returns a screenshot for each name in `strips`. */
async function captureScreens(page, app) {
  const screens = {};
  const open = (path) => page.goto(app + path);
  const atSecond = (second) => page.clock.setFixedTime(now + second * 1000);
  const shown = (locator) => locator.filter({ visible: true }).first();
  async function tap(...names) {
    for (const name of names)
      await shown(
        button(page, name).or(page.getByLabel(name, { exact: true })),
      ).click();
  }
  async function tapAtSeconds(taps) {
    for (const [second, name] of Object.entries(taps)) {
      await atSecond(Number(second));
      await tap(name);
    }
  }
  async function capture(name, text) {
    await shown(page.getByText(text)).waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(settleMs);
    screens[name] = await sharp(await page.screenshot())
      .ensureAlpha()
      .toBuffer();
  }

  await open("/");
  await capture("welcome", "Look around");
  await tap("Look around");
  await capture("home", /% to win/);
  await tap("Hand over");
  await capture("handover", "Backup");
  await tap("Back", "Matches");
  await capture("matches", "Q25");
  await tap(/^Q25/);
  await capture("briefing", "With us");
  await tap("Open plan");
  await capture("plan", "Robots");
  await tap("Back", "Back", "Standings");
  await capture("standings", "Likely finish");

  await open("/teams");
  await capture("teams", "To visit");
  await tap(/^\d+/);
  await capture("team", "Averages");

  await open("/calculator");
  await tap(
    "Red Autonomous Leave, both",
    "Blue Autonomous Leave, robot 1",
    "Red Autonomous Tips: add one",
    "Blue Autonomous Tips: add one",
    "Red Tele-op Tips: 0, enter a number",
    "5",
    "Blue Tele-op Tips: 0, enter a number",
    "4",
    "Red End game Park, both",
  );
  await capture("calculator", "Reset");

  await open("/practice/progress");
  await capture("progress", "Spread");
  await open("/practice");
  await tapAtSeconds({
    0: "Start",
    14: /^Autonomous Tips.*add one/,
    55: /^Tele-op Tips.*add one/,
    78: /^Tele-op Tips.*add one/,
  });
  await capture("run", "Save and go again");

  await open("/");
  await tap(/^Scout Q/);
  await capture("ready", "Start match");
  await tapAtSeconds({
    240: "Start match",
    242: /^Leave/,
    249: /^Made 3/,
    262: /^Tip/,
    290: /^Made 4/,
    303: /^Missed 1/,
    312: /^Made 3/,
    315: /^Tip/,
  });
  await capture("live", "Tele-op");
  await tapAtSeconds({
    338: /^Made 4/,
    361: /^Made 2/,
    366: /^Tip/,
    396: /^Park/,
    401: "Review",
  });
  await tap("Save");
  await capture("entry", "Saved on this phone");

  await open("/alliance");
  await capture("pickList", "Start selection");
  await tap("Start selection");
  for (let alliance = 1; alliance <= 6; alliance++) {
    if (alliance === 2) await capture("board", "Our best free teams");
    await tap(/^Choice 3/, "Accepted");
  }
  await tap("Playoffs");
  await capture("playoffs", "Chance to win the event");
  return screens;
}

async function saveStrips(screens) {
  mkdirSync(folder, { recursive: true });
  for (const [strip, names] of Object.entries(strips)) {
    const file = `${folder}/${strip}.png`;
    const join = { across: names.length, shim: 16, background: "transparent" };
    const { size } = await sharp(
      names.map((name) => screens[name]),
      { join },
    )
      .png({ palette: true, dither: 0 })
      .toFile(file);
    console.log(`${file}: ${Math.round(size / 1000)} kB`);
  }
}

const browser = await chromium.launch(launchOptions);
const server = await startServer();
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
  });
  await page.clock.setFixedTime(now);
  await saveStrips(await captureScreens(page, `${server.url}/app`));
} finally {
  await browser.close();
  await server.stop();
}
