import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Pane } from "../../../components/Pane";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import { ScoutButton } from "../../matchScouting";
import type { Opening } from "../tools";
import { useToday } from "../useToday";
import { Title, TopBar } from "./HomeHeader";
import { Notices, OnTheField } from "./laterParts";
import { NextMatch } from "./NextMatch";
import { ToolGrid } from "./ToolGrid";

const between = (least: number, value: number, most: number): number =>
  Math.round(Math.max(least, Math.min(value, most)));

/** The heights of the card and a tile. They are least on the smallest phone, and share what a taller screen adds. */
function useHeights(): { card: number; tile: number } {
  const { wide, landscape, height } = useBreakpoint();
  const { top, bottom } = useSafeAreaInsets();
  const leastCard = useLargeText() ? 104 : 84;
  const spare = height - top - bottom - (landscape && !wide ? 336 : 610);
  if (wide)
    return {
      card: 128,
      tile: between(120, 110 + spare / 3, landscape ? 176 : 140),
    };
  if (landscape) return { card: 104, tile: between(64, 64 + spare / 2, 124) };
  return {
    card: between(leastCard, 84 + spare / 5, 132),
    tile: between(64, 64 + spare / 3, 136),
  };
}

/** What arrives after the first drawing has its room kept, so nothing moves under a finger. */
export function Home({ onOpen }: Opening): ReactNode {
  const { wide, landscape } = useBreakpoint();
  const heights = useHeights();
  const { atCompetition, isPracticeDay } = useToday();

  const now = (
    <View style={styles.now}>
      <Title atCompetition={atCompetition} onOpen={onOpen} />
      <View style={[styles.card, { minHeight: heights.card }]}>
        <NextMatch tall={heights.card > 110} onOpen={onOpen} />
      </View>
    </View>
  );
  const grid = (
    <ToolGrid
      tileHeight={heights.tile}
      without={isPracticeDay ? "practice" : undefined}
      onOpen={onOpen}
    />
  );
  const notice = <Notices onOpen={onOpen} />;
  const mainAction = (
    <>
      <ScoutButton secondary={isPracticeDay} onOpen={() => onOpen("scout")} />
      {isPracticeDay && (
        <Button
          variant="accent"
          icon="exercise"
          label="Practice"
          onPress={() => onOpen("practice")}
        />
      )}
    </>
  );

  if (!wide && !landscape)
    return (
      <Pane width="main" footer={mainAction}>
        <TopBar onOpen={onOpen} />
        {now}
        {grid}
        <View style={styles.foot}>{notice}</View>
      </Pane>
    );
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { maxWidth: landscape ? 1060 : 680 },
      ]}
    >
      <TopBar onOpen={onOpen} />
      <View
        style={[
          styles.halves,
          landscape && styles.sideBySide,
          wide ? styles.centred : styles.filling,
        ]}
      >
        <View style={[styles.left, landscape && { flex: 4 }]}>
          {now}
          {wide && atCompetition && (
            <View style={styles.field}>
              <OnTheField onOpen={onOpen} />
            </View>
          )}
          <View style={styles.now}>{mainAction}</View>
        </View>
        <View style={[styles.right, landscape && { flex: 5 }]}>
          {grid}
          {!wide && notice}
        </View>
      </View>
      {wide && <View style={styles.wideFoot}>{notice}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  now: { gap: space.buttons },
  card: {
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: colors.surface.rest,
    overflow: "hidden",
  },
  foot: { flexGrow: 1, justifyContent: "flex-end", marginVertical: -10 },
  page: {
    flexGrow: 1,
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: space.pageX,
    paddingVertical: space.pageY,
    gap: space.groups,
  },
  halves: { gap: space.pageX },
  sideBySide: { flexDirection: "row" },
  field: { minHeight: 220 },
  centred: { marginVertical: "auto" },
  filling: { flexGrow: 1 },
  left: { justifyContent: "space-between", gap: space.buttons },
  right: { justifyContent: "space-between", gap: 4 },
  wideFoot: {
    minHeight: 90,
    width: 450,
    alignSelf: "center",
    justifyContent: "flex-end",
  },
});
