import { pressTeam, type TeamKeys } from "@toolbox/rules/lineup";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Txt } from "../../../components/Txt";
import type { Typing } from "../usePad";
import { keyHeight, mostGrowth, PadKey } from "./PadKey";

type KeyProps = Pick<Typing, "press"> & {
  team: number;
  width: `${number}%`;
  tone: "surface" | "neutral" | "accent";
};

const TeamKey = memo(function TeamKey({ team, press, ...look }: KeyProps) {
  return (
    <PadKey
      {...look}
      label={String(team)}
      growth={mostGrowth}
      spoken={`Team ${team}`}
      onPress={() => press((pad, lineup) => pressTeam(pad, lineup, team))}
    />
  );
});

type Props = Pick<Typing, "press"> & {
  keys: TeamKeys;
  columns: number;
  /** Digits light up the teams that start with them, and bring the first into view. */
  typed: string;
  /** Teams that are unlikely to come next. */
  faded: Set<number>;
};

export function TeamKeyGrid({
  keys,
  columns,
  typed,
  faded,
  press,
}: Props): ReactNode {
  const grid = useRef<ScrollView>(null);
  const view = useRef({ top: 0, height: 0 });
  const fits = (team?: number): boolean =>
    typed !== "" && String(team).startsWith(typed);
  const first = keys.findIndex(fits);
  useEffect(() => {
    const y = Math.floor(first / columns) * keyHeight;
    const { top, height } = view.current;
    if (first >= 0 && (y < top || y + keyHeight > top + height))
      grid.current?.scrollTo({ y, animated: false });
  }, [first, columns]);

  if (!keys.some(Boolean))
    return (
      <View style={styles.empty}>
        <Txt center maxFontSizeMultiplier={1.5}>
          Type each team once, and it gets a key here.
        </Txt>
      </View>
    );
  // A hair under an even share, so that rounding never wraps a row early.
  const width = `${99.9 / columns}%` as const;
  return (
    <ScrollView
      ref={grid}
      persistentScrollbar
      scrollEventThrottle={50}
      contentContainerStyle={styles.grid}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y;
      }}
    >
      {keys.map((team, place) =>
        team ? (
          <TeamKey
            key={place}
            team={team}
            width={width}
            tone={
              fits(team) ? "accent" : faded.has(team) ? "surface" : "neutral"
            }
            press={press}
          />
        ) : (
          <View key={place} style={{ width, height: keyHeight }} />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  empty: { flex: 1, justifyContent: "center", padding: 14 },
});
