import { ratingOf, type Ratings } from "@toolbox/rules/rating";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { ratingText } from "../ratingText";

type Props = {
  ratings: Ratings;
  team: number;
  /** Puts the bar under the number, for a narrow column. */
  stacked?: boolean;
  /** Says "Rating" too, where no heading does. */
  named?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A team's rating, and its range on a scale that all the teams share. Nothing without data. */
export function RatingBar({
  ratings,
  team,
  stacked,
  named,
  style,
}: Props): ReactNode {
  if (!ratings.hasData) return null;
  const rated = ratingOf(ratings, team);
  const { rating, spread } = rated;
  const top = Math.max(
    1,
    ...[rated, ...ratings.teams].map((one) => one.rating + one.spread),
  );
  const along = (points: number): `${number}%` =>
    `${(100 * Math.max(0, points)) / top}%`;
  return (
    <View style={[stacked ? styles.stacked : styles.beside, style]}>
      <Txt kind="label" center maxFontSizeMultiplier={1.3}>
        {named && (
          <Txt
            kind="badge"
            color={colors.text.body}
            maxFontSizeMultiplier={1.3}
          >
            {"Rating "}
          </Txt>
        )}
        {ratingText(rated)}
      </Txt>
      <View style={[styles.track, !stacked && styles.fill]}>
        <View
          style={[
            styles.range,
            {
              left: along(rating - spread),
              right: along(top - rating - spread),
            },
          ]}
        />
        <View style={[styles.mark, { left: along(rating) }]} />
      </View>
    </View>
  );
}

const line = { height: 6, borderRadius: radius.pill };

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center", gap: space.label },
  stacked: { gap: 3 },
  fill: { flex: 1 },
  track: { ...line, minWidth: 44, backgroundColor: colors.neutral.pressed },
  range: { ...line, position: "absolute", backgroundColor: colors.accent.rest },
  mark: {
    position: "absolute",
    top: -2,
    width: 2,
    height: 10,
    marginLeft: -1,
    borderRadius: radius.pill,
    backgroundColor: colors.text.white,
  },
});
