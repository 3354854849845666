import { ratingOf } from "@toolbox/rules/rating";
import { recordText } from "@toolbox/rules/standings";
import { ordinal, placeAmong, placeText } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { ratingText, type Figures } from "../../figures";
import { MatchesBehind, type MatchLinks } from "../../matches";

type TileProps = {
  label: string;
  figure: string;
  note: string;
  onPress(): void;
};

function Tile({ label, figure, note, onPress }: TileProps): ReactNode {
  const [main, range] = figure.split(" ");
  return (
    <Touchable
      aria-label={`${label} ${figure}, ${note}`}
      shades={colors.surface}
      onPress={onPress}
      style={styles.tile}
    >
      <Txt>{label}</Txt>
      <Txt kind="title" color={colors.accent.rest}>
        {main}
        {range ? <Txt kind="control"> {range}</Txt> : null}
      </Txt>
      <Txt kind="badge" color={colors.text.body}>
        {note}
      </Txt>
    </Touchable>
  );
}

function ratingOfTeam(
  figures: Figures,
  team: number,
): Pick<TileProps, "figure" | "note"> {
  const rated = ratingOf(figures.ratings, team);
  const others = [...new Set([team, ...figures.contents.teams])]
    .filter(figures.isKnown)
    .map((other) => ratingOf(figures.ratings, other).rating);
  const place = placeAmong(rated.rating, others);
  return {
    figure: ratingText(rated),
    note: place && place.of > 1 ? placeText(place) : "points a match",
  };
}

type Props = {
  figures: Figures;
  team: number;
  links: Pick<MatchLinks, "match" | "entry">;
};

/** The team's rating, rank and record at this competition, as far as they are known. */
export function Headline({ figures, team, links }: Props): ReactNode {
  const [behind, setBehind] = useState<"rating" | "rank">();
  const { standings, standingsOptions } = figures;
  const standing = standings.find(
    (row) =>
      row.team === team &&
      (row.rankingPoints !== undefined ||
        standingsOptions.postedOrder?.includes(team)),
  );
  const isRated = figures.isKnown(team) && figures.ratings.hasData;
  if (!isRated && !standing) return null;
  return (
    <View style={styles.tiles}>
      {isRated && (
        <Tile
          label="Rating"
          {...ratingOfTeam(figures, team)}
          onPress={() => setBehind("rating")}
        />
      )}
      {standing && (
        <Tile
          label="Rank"
          figure={ordinal(standing.rank)}
          note={`of ${standings.length}`}
          onPress={() => setBehind("rank")}
        />
      )}
      {standing && standing.played > 0 && (
        <Tile
          label="Record"
          figure={recordText(standing)}
          note={`${counted(standing.wins, "win")} in ${standing.played}`}
          onPress={() => setBehind("rank")}
        />
      )}
      {behind && (
        <MatchesBehind
          figures={figures}
          teams={[team]}
          links={{ match: links.match, entry: links.entry }}
          onClose={() => setBehind(undefined)}
        >
          {behind === "rank" ? (
            <Txt>
              The record is wins, losses and ties in qualification matches. The
              rank follows{" "}
              {standingsOptions.postedOrder?.includes(team)
                ? "the posted order."
                : "the results that were entered."}
            </Txt>
          ) : undefined}
        </MatchesBehind>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 2,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  tile: { flexGrow: 1, alignItems: "center", borderRadius: 0, padding: 8 },
});
