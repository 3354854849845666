import type { Ratings } from "@toolbox/rules/rating";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { RobotPhoto } from "../../../workspace/RobotPhoto";
import { RatingBar } from "../../figures";
import { nothingKnown, type TeamBrief } from "../briefing";
import { dotted } from "../words";

type Props = {
  brief: TeamBrief;
  ratings: Ratings;
  /** There is room for a second line of its latest comment. */
  roomy: boolean;
  onPress(): void;
};

export function TeamCard({ brief, ratings, roomy, onPress }: Props): ReactNode {
  const { team, name, photoId, rank, known, habits, reliability, comments } =
    brief;
  const large = useLargeText();
  return (
    <Touchable shades={colors.surface} onPress={onPress} style={styles.card}>
      <View style={large ? styles.stack : styles.row}>
        {photoId && <RobotPhoto key={photoId} id={photoId} thumbnail />}
        <View style={!large && styles.fill}>
          <View style={!large && styles.row}>
            <Txt numberOfLines={large ? 2 : 1} style={!large && styles.fill}>
              <Txt kind="control">{team}</Txt> {rank && `(${rank}) `}
              {name}
            </Txt>
            {known && (
              <RatingBar
                ratings={ratings}
                team={team}
                named
                stacked={!large}
                style={!large && styles.rating}
              />
            )}
          </View>
          {habits.length > 0 && (
            <Txt color={colors.text.strong}>{dotted(...habits)}</Txt>
          )}
          <Txt color={brief.unreliable ? colors.stale : undefined}>
            {reliability ?? (known ? "Not scouted here" : nothingKnown)}
          </Txt>
        </View>
      </View>
      {comments.slice(0, 2).map((comment, index) => (
        <Txt
          key={index}
          numberOfLines={large || (roomy && index === 0) ? 2 : 1}
        >
          {comment}
        </Txt>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: space.buttons },
  stack: { gap: space.label },
  fill: { flex: 1 },
  rating: { minWidth: 84, marginBottom: 3 },
});
