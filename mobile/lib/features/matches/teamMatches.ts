import { findLineupMatch, matchRefOf, stationOf } from "@toolbox/rules/lineup";
import { resultText, resultDetails } from "@toolbox/rules/matches";
import {
  compareMatches,
  labelOf,
  matchLabel,
  type Alliance,
  type Match,
  type MatchScout,
} from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { qualifications } from "@toolbox/rules/standings";
import { entryStats, type PlayedMatch } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import type { Figures } from "../figures";
import { dotted } from "./words";

type Report = { entry: MatchScout; text: string };

function reportsIn(
  season: Season,
  { reports, leftOut, reasons }: PlayedMatch,
): Report[] {
  return [...reports, ...leftOut]
    .filter(({ training }) => !training)
    .map((entry) => {
      const { contribution, contributionIn, pointsGivenAway, secondsStopped } =
        entryStats(season, entry);
      const reason = reasons.get(entry);
      const seen = dotted(
        `Contribution ${Math.round(contribution)}`,
        `auto ${Math.round(contributionIn.auto)}`,
        pointsGivenAway > 0 && counted(pointsGivenAway, "foul point"),
        secondsStopped > 0 && `stopped ${Math.ceil(secondsStopped)} s`,
      );
      return {
        entry,
        text: reason
          ? `${reason}, not counted`
          : entry.noShow
            ? "No-show"
            : seen,
      };
    });
}

/** What each scout saw one robot do in one match. */
export function reportsOf(
  figures: Figures,
  team: number,
  match: Match,
): Report[] {
  const played = figures.playedByTeam
    .get(team)
    ?.find((one) => compareMatches(one, matchRefOf(match)) === 0);
  return played ? reportsIn(figures.season, played) : [];
}

type TeamMatch = {
  /** The match or, where the line-up has no place for an entry, that entry. */
  opens: "match" | "entry";
  id: string;
  label: string;
  alliance: Alliance;
  title: string;
  details: string[];
};

const reportLines = (reports: Report[]): string[] =>
  reports.flatMap(({ entry, text }) => [
    `Scouted: ${text}`,
    ...(entry.comments ? [`“${entry.comments}”`] : []),
  ]);

/** The matches that a team's figures come from: each one here with a result or an entry. */
export function teamMatches(figures: Figures, team: number): TeamMatch[] {
  const unranked = qualifications(figures.matches).filter(({ surrogates }) =>
    surrogates.includes(team),
  );
  const listed = figures.matches.flatMap((match): TeamMatch | [] => {
    const alliance = stationOf(match, team)?.alliance;
    if (!alliance) return [];
    const { id, result } = match;
    const reports = reportsOf(figures, team, match);
    if (!result && reports.length === 0) return [];
    const partners = match[alliance]
      .filter((other) => other !== team)
      .join(" and ");
    const facts = dotted(
      result?.disqualified?.includes(team) && "Disqualified",
      unranked.some((one) => one.id === id) && "Surrogate, not ranked",
      match.standIn && "From a calculator sheet",
    );
    const together = result
      ? dotted(...resultDetails(figures.season, result[alliance]))
      : "";
    return {
      opens: "match",
      id,
      label: labelOf(match),
      alliance,
      title: `${result ? resultText(match, result, alliance) : "No result"}${partners && `, with ${partners}`}`,
      details: [
        facts,
        together && `Alliance: ${together}`,
        ...reportLines(reports),
      ].filter(Boolean),
    };
  });
  const strays = (figures.playedByTeam.get(team) ?? []).flatMap((played) => {
    const match = findLineupMatch(figures.matches, played);
    return match && stationOf(match, team)
      ? []
      : reportsIn(figures.season, played);
  });
  return listed.concat(
    strays.map((report) => ({
      opens: "entry",
      id: report.entry.id,
      label: matchLabel(report.entry),
      alliance: report.entry.alliance,
      title: "Not in the line-up",
      details: reportLines([report]),
    })),
  );
}
