import { resultText } from "@toolbox/rules/matches";
import {
  markup,
  printedPage,
  printedTable,
  shortened,
  type Markup,
} from "@toolbox/rules/print";
import { forecastText, ratingOf, type Ratings } from "@toolbox/rules/rating";
import { ratingText } from "../figures";
import {
  briefingTitle,
  briefOf,
  noForecast,
  nothingKnown,
  type MatchBrief,
  type SideBrief,
} from "./briefing";
import type { OpenMatch } from "./useMatch";
import { dotted, startText } from "./words";

/** The comments that fit on the sheet, shared between its teams. */
const commentRoom = 12;

const lines = (texts: (string | undefined)[]): Markup[] =>
  texts.filter(Boolean).map((text) => markup`<p>${text}</p>`);

function headline(
  { match, ours }: OpenMatch,
  { forecast, sides }: MatchBrief,
): string {
  if (match.result)
    return dotted(
      resultText(match, match.result, ours),
      match.standIn && "from a calculator sheet",
    );
  if (!forecast) return `No forecast yet. ${noForecast}`;
  const scores = sides.map(
    ({ alliance }) => `${alliance} ${Math.round(forecast[alliance])}`,
  );
  return dotted(forecastText(forecast, ours), `about ${scores.join(", ")}`);
}

function sidePart(
  { heading, teams, bonuses }: SideBrief,
  ratings: Ratings,
  commentsEach: number,
): Markup {
  const rows = teams.map(
    ({ team, name, rank, known, habits, reliability = "", comments }) => [
      markup`<div style="width: 9em"><p><b>${team}</b></p>${lines([shortened(name, 40), rank && `Ranked ${rank}`])}</div>`,
      markup`<p style="white-space: nowrap">${known && ratingText(ratingOf(ratings, team))}</p>`,
      markup`<div style="width: 13em">${lines([known ? "" : nothingKnown, habits, shortened(reliability, 60)])}</div>`,
      lines(
        comments.slice(0, commentsEach).map((text) => shortened(text, 110)),
      ),
    ],
  );
  return markup`<h2>${heading}</h2>${lines(bonuses.map(({ text }) => text))}
${rows.length > 0 && printedTable(["Team", "Rating", "In a usual match", "Latest comments"], rows)}`;
}

/** The briefing as one printed page. */
export function briefingPage(open: OpenMatch, ourTeam: number): string {
  const { figures, match } = open;
  const brief = briefOf(open, ourTeam);
  const commentsEach = Math.floor(
    commentRoom / Math.max(4, match.red.length + match.blue.length),
  );
  return printedPage({
    title: briefingTitle(open),
    subtitle: dotted(
      shortened(figures.contents.competition?.name ?? "", 60),
      startText(match),
    ),
    body: [
      markup`<style>td:last-child { width: 100% }</style><h2>${headline(open, brief)}</h2>`,
      brief.warnings.map(
        (warning) => markup`<p><b>Watch out:</b> ${warning}</p>`,
      ),
      brief.sides.map((side) => sidePart(side, figures.ratings, commentsEach)),
    ],
  });
}
