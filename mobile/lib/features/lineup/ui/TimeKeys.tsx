import {
  findLineupMatch,
  pressMinutes,
  startInCell,
  type PadCell,
} from "@toolbox/rules/lineup";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { noteScreenChange } from "../../../components/secondTap";
import { Txt } from "../../../components/Txt";
import type { Tap, Typing } from "../usePad";
import { PadKey } from "./PadKey";

const usualMinutes = [4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 9, 10, 12];

/** What takes the place of the teams' keys while a start time is typed. */
export function TimeKeys({
  pad,
  lineup,
  press,
  cell,
}: Typing & { cell: PadCell }): ReactNode {
  const start = startInCell(pad, lineup, cell);
  const isAfternoon = start ? start >= "12:00" : cell.afternoon;
  function end(tap: Tap): void {
    press(tap);
    // A team's key now lies under the finger, and must not take the second half of a double tap.
    noteScreenChange();
  }
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      <Txt kind="label" maxFontSizeMultiplier={1.2} style={styles.heading}>
        Minutes per match
      </Txt>
      {[false, true].map((afternoon) => (
        <PadKey
          key={String(afternoon)}
          width="16.65%"
          label={afternoon ? "PM" : "AM"}
          chosen={isAfternoon === afternoon}
          onPress={() =>
            press((now) => ({
              pad: { ...now, cell: { ...(now.cell ?? cell), afternoon } },
            }))
          }
        />
      ))}
      {usualMinutes.map((minutes) => (
        <PadKey
          key={minutes}
          width="16.65%"
          label={String(minutes).replace(".5", "½")}
          spoken={`${minutes} minutes per match`}
          tone={start ? "neutral" : "surface"}
          onPress={() => end((...now) => pressMinutes(...now, minutes))}
        />
      ))}
      <PadKey
        width="49.95%"
        label="Cancel"
        tone="surface"
        onPress={() => end((now) => ({ pad: { ...now, cell: undefined } }))}
      />
      {findLineupMatch(lineup, cell.at) && (
        <PadKey
          width="49.95%"
          label="Only this match"
          onPress={() => end(pressMinutes)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  heading: { width: "66.6%", alignSelf: "flex-end", padding: 4 },
});
