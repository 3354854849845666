import { scoresOf } from "@toolbox/rules/practice";
import {
  markup,
  printedPage,
  printedTable,
  shortened,
} from "@toolbox/rules/print";
import { timerModeNames } from "@toolbox/rules/timer";
import { dateAndYear, weekdayAndDate } from "./dates";
import { poster, type Heading } from "./drawing/poster";
import { paperInks, pictureMarkup } from "./drawing/shapes";
import { halvesOf, headlineOf, type Report } from "./report";

/** `team` is blank while the team has given no number. */
export function headingOf(
  { mode, nights }: Report,
  team: string,
  seasonName: string,
): Heading {
  const ends = [...nights.slice(0, 1), ...nights.slice(1).slice(-1)];
  return {
    title: "Practice progress",
    subtitle: [
      shortened(team, 32),
      seasonName,
      timerModeNames[mode],
      ends.map(({ date }) => dateAndYear(date)).join(" to "),
    ]
      .filter(Boolean)
      .join(" · "),
  };
}

const likeThePoster = markup`<style>
body { font-family: ${paperInks.font} }
th, td { border-color: ${paperInks.rule} }
svg { max-height: 235mm }
section { break-inside: avoid }</style>`;

/** The poster, which always fits the first sheet, and then each night with all of its scores. */
export function reportPage(report: Report, heading: Heading): string {
  const nights = report.nights.map(({ date, runs }) => {
    const figures = report.figuresOf(runs);
    return [
      { label: "Night", text: weekdayAndDate(date).replaceAll(" ", "\u00a0") },
      ...headlineOf(figures),
      ...halvesOf(figures, report.mode),
      { label: "Scores", text: scoresOf(runs).join(", ") },
    ];
  });
  const table = printedTable(
    nights[0]?.map(({ label }) => label) ?? [],
    nights.map((cells) => cells.map(({ text }) => text)),
  );
  return printedPage({
    ...heading,
    points: 9,
    body: markup`${likeThePoster}${pictureMarkup(poster(report))}<section><h2>Every night</h2>${table}</section>`,
  });
}
