import { periodNames } from "@toolbox/rules/clock";
import type { MatchEvent } from "@toolbox/rules/records";
import { eventLabel, findRecordable } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";

type Props = {
  season: Season;
  events: readonly MatchEvent[];
  onPick?(index: number): void;
};

/** Each event with its time and period. With `onPick`, each is a button. */
export const EventList = memo(function EventList({
  season,
  events,
  onPick,
}: Props): ReactNode {
  if (events.length === 0) return <Txt>No events were recorded.</Txt>;
  return (
    <View role="list" aria-label="Events">
      {events.map((event, index) => {
        const [label, time] = [
          eventLabel(season, event),
          `${event.t.toFixed(1)} s`,
        ];
        const color =
          colors.zone[findRecordable(season, event.key)?.color ?? "grey"];
        const line = (
          <View style={styles.line}>
            <Txt style={styles.time}>{time}</Txt>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <View style={styles.words}>
              <Txt kind="label" style={styles.fill}>
                {label}
              </Txt>
              <Txt style={styles.shrink}>{periodNames[event.period]}</Txt>
            </View>
            {onPick && <Icon name="edit" size={18} />}
          </View>
        );
        return (
          <View key={index} role="listitem">
            {onPick ? (
              <Touchable
                aria-label={`Change ${label} at ${time}`}
                onPress={() => onPick(index)}
              >
                {line}
              </Touchable>
            ) : (
              line
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.label,
    paddingVertical: 5,
  },
  time: { minWidth: 50, textAlign: "right" },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  // With large text the period goes under the name.
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.label,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
