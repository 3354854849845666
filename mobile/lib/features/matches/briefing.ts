import { opposite } from "@toolbox/rules/matches";
import { seedOf } from "@toolbox/rules/playoffs";
import type { BonusChance, Forecast } from "@toolbox/rules/rating";
import { matchLabel, photoIdOf, type Alliance } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import {
  clashingSide,
  ordinal,
  reliabilityText,
  type Summary,
} from "@toolbox/rules/stats";
import type { Figures } from "../figures";
import type { OpenMatch } from "./useMatch";
import { dotted } from "./words";

export type TeamBrief = {
  team: number;
  name: string;
  photoId?: string;
  /** "3rd", once it has a result or a posted place. */
  rank?: string;
  /** Whether its rating rests on any result or entry. */
  known: boolean;
  /** Such as "Auto 12", "Starts left" and "No fouls". */
  habits: string[];
  reliability?: string;
  /** It has stopped, or not come. */
  unreliable: boolean;
  /** Latest first. */
  comments: string[];
};

export type SideBrief = {
  alliance: Alliance;
  heading: string;
  /** Without our own. */
  teams: TeamBrief[];
  /** Empty for our opponents, and in matches that give no bonuses. */
  bonuses: BonusChance[];
};

/** What a drive team needs before a match, for the screen and the printed page alike. */
export type MatchBrief = {
  forecast?: Forecast;
  warnings: string[];
  /** Ours first. */
  sides: SideBrief[];
};

export const noForecast =
  "It needs a result or a scouted match of one of these teams.";
export const nothingKnown = "No result or entry yet";

/** What scouts saw or, failing that, what the results suggest. */
function pointsText(
  seen: Summary | undefined,
  estimate: number | undefined,
): string | undefined {
  if (seen) return String(Math.round(seen.mean));
  return estimate === undefined ? undefined : `about ${Math.round(estimate)}`;
}

function habitsOf(figures: Figures, team: number): string[] {
  const { start, ...seen } = figures.profileOf(team);
  const outlook = figures.isKnown(team) ? figures.outlook : undefined;
  const auto = pointsText(seen.auto, outlook?.auto([team]));
  const fouls = pointsText(seen.fouls, outlook?.fouls([team]));
  return [
    auto && `Auto ${auto}`,
    start && `Starts ${start.side ?? "either side"}`,
    seen.fouls?.most === 0 ? "No fouls" : fouls && `Fouls cost ${fouls}`,
  ].filter((habit) => habit !== undefined);
}

function teamBrief(figures: Figures, team: number): TeamBrief {
  const pit = figures.pitOf(team);
  const { reliability } = figures.profileOf(team);
  const standing = figures.standings.find((row) => row.team === team);
  const isRanked =
    standing?.played || figures.standingsOptions.postedOrder?.includes(team);
  const comments = (figures.playedByTeam.get(team) ?? [])
    .flatMap(({ reports, leftOut }) => [...leftOut, ...reports])
    .filter(
      ({ comments, voided, training }) =>
        comments.trim() && !voided && !training,
    )
    .map((entry) => `${matchLabel(entry)}: ${entry.comments.trim()}`)
    .reverse();
  if (pit?.notes.trim()) comments.push(`Pit: ${pit.notes.trim()}`);
  return {
    team,
    name: figures.nameOf(team),
    photoId: photoIdOf(pit?.photoUrl),
    rank: standing && isRanked ? ordinal(standing.rank) : undefined,
    known: figures.isKnown(team),
    habits: habitsOf(figures, team),
    reliability: reliability && reliabilityText(reliability),
    unreliable: (reliability?.running ?? 1) < 1,
    comments,
  };
}

type Briefed = Pick<OpenMatch, "figures" | "match" | "ours">;

/** Ours first. */
export function sidesOf({
  figures,
  match,
  ours,
}: Briefed): Pick<SideBrief, "alliance" | "heading">[] {
  const first = ours ?? "red";
  return [first, opposite[first]].map((alliance) => {
    const seed = seedOf(
      figures.contents.competition?.alliances ?? [],
      match[alliance],
    );
    return {
      alliance,
      heading: dotted(
        allianceNames[alliance],
        match.level === "playoff" && seed !== undefined && `Alliance ${seed}`,
        ours && (alliance === ours ? "With us" : "Against us"),
      ),
    };
  });
}

export function briefOf(open: Briefed, ourTeam: number): MatchBrief {
  const { figures, match, ours } = open;
  const others = (alliance: Alliance): number[] =>
    match[alliance].filter((team) => team !== ourTeam);
  return {
    forecast: figures.forecastOf(match),
    warnings: (ours ? others(ours) : []).flatMap((partner) => {
      const side = clashingSide(
        figures.profileOf(ourTeam).start,
        figures.profileOf(partner).start,
      );
      return side ? `${partner}’s auto starts ${side}, as ours does.` : [];
    }),
    sides: sidesOf(open).map(({ alliance, heading }) => {
      const hasBonuses =
        match.level === "qualification" && alliance === (ours ?? alliance);
      return {
        alliance,
        heading,
        teams: others(alliance).map((team) => teamBrief(figures, team)),
        bonuses: hasBonuses ? figures.outlook.bonuses(match[alliance]) : [],
      };
    }),
  };
}

/** "Q14 · our match". */
export function briefingTitle({ label, ours }: OpenMatch): string {
  return dotted(label, ours && "our match");
}
