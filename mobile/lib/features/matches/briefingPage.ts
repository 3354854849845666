import { resultText } from "@toolbox/rules/matches";
import {
  markup,
  printedPage,
  printedTable,
  shortened,
  type Markup,
} from "@toolbox/rules/print";
import {
  chanceText,
  forecastText,
  ratingOf,
  type Ratings,
} from "@toolbox/rules/rating";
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
const commentRoom = 8;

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

function bonusTable({ forecast, sides }: MatchBrief): Markup | undefined {
  const earning = sides.filter(({ bonuses }) => bonuses.length > 0);
  const rows = earning[0]?.bonuses.map(({ label, needs }, index) => [
    label,
    needs ?? "Not announced",
    dotted(
      ...earning.map(({ alliance, bonuses }) => {
        const chance = forecast && bonuses[index]?.chance;
        return chance !== undefined && `${chanceText(chance)} for ${alliance}`;
      }),
    ),
  ]);
  return rows && printedTable(["Bonus", "Needs", "Chance"], rows);
}

function sidePart(
  { heading, teams }: SideBrief,
  ratings: Ratings,
  commentsEach: number,
): Markup {
  const rows = teams.map(
    ({ team, name, rank, known, habits, reliability = "", comments }) => [
      [
        markup`<p><b>${team}</b> ${shortened(name, 30)}</p>`,
        lines([
          known
            ? `Rating ${ratingText(ratingOf(ratings, team))}`
            : nothingKnown,
          rank && `Ranked ${rank}`,
        ]),
      ],
      lines([dotted(...habits), shortened(reliability, 44)]),
      lines(comments.slice(0, commentsEach).map((text) => shortened(text, 90))),
    ],
  );
  return markup`<h2>${heading}</h2>${printedTable(["Team", "In a usual match", "Latest comments"], rows)}`;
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
      markup`<style>table { table-layout: fixed } th:last-child { width: 46% }</style><h2>${headline(open, brief)}</h2>`,
      brief.warnings.map(
        (warning) => markup`<p><b>Watch out:</b> ${warning}</p>`,
      ),
      bonusTable(brief),
      brief.sides.map((side) => sidePart(side, figures.ratings, commentsEach)),
    ],
  });
}
