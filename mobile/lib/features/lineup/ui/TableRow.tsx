import {
  pressCell,
  stationLabel,
  teamAt,
  type PadCell,
  type Station,
} from "@toolbox/rules/lineup";
import { sameValue } from "@toolbox/rules/merge";
import {
  alliances,
  matchLabel,
  type Level,
  type Match,
} from "@toolbox/rules/records";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import type { Typing } from "../usePad";
import { keyHeight } from "./PadKey";

/** How far text can grow before a match's name and two teams no longer fit across a small phone. */
const mostGrowth = 1.75;
type Props = Pick<Typing, "press"> & {
  level: Level;
  matchNumber: number;
  /** Absent in a blank row. */
  match: Match | undefined;
  start: string | undefined;
  /** The cell that keys go to, if it is in this row. */
  cursor: PadCell | undefined;
  /** Red above blue, which leaves room for large text. */
  stacked: boolean;
};

const nameWidth = 64;

export function rowHeightOf(stacked: boolean): number {
  return stacked ? 2 * keyHeight : keyHeight;
}

/** One match as it is on paper: its name and start, then its teams. Each is a cell to tap. */
export const TableRow = memo(function TableRow({
  level,
  matchNumber,
  match,
  start,
  cursor,
  stacked,
  press,
}: Props): ReactNode {
  const at = { level, matchNumber };
  const name = matchLabel(at);
  const fitted = {
    maxFontSizeMultiplier: stacked ? mostGrowth : 1.1,
    numberOfLines: 1,
  };

  function cell(station: Station): ReactNode {
    const { deep } = colors[station.alliance];
    const team = match && teamAt(match, station);
    const isCurrent = sameValue(cursor?.station, station);
    const shown = (isCurrent && cursor?.typed) || team;
    const marked = team !== undefined && match?.surrogates?.includes(team);
    const place = stationLabel(station);
    const isCrowded = (match?.[station.alliance].length ?? 0) > 2;
    return (
      <Touchable
        key={place}
        aria-label={`${name} ${place}: ${shown ?? "empty"}${marked ? ", surrogate" : ""}`}
        shades={{ ...colors.surface, ...(match && { rest: deep }) }}
        onPress={() => press((...now) => pressCell(...now, at, station))}
        style={[styles.cell, styles.team, isCurrent && styles.current]}
      >
        {match && (
          <Txt
            {...fitted}
            kind={shown && !isCrowded ? "control" : "badge"}
            color={shown ? colors.text.white : colors.text.strong}
          >
            {`${shown ?? place}${marked ? "*" : ""}`}
          </Txt>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, { height: rowHeightOf(stacked) }]}>
      <Touchable
        aria-label={`${name} start: ${start ?? "add time"}`}
        shades={colors.surface}
        onPress={() => press((...now) => pressCell(...now, at))}
        style={[
          styles.cell,
          { width: stacked ? nameWidth * mostGrowth : nameWidth },
          cursor && !cursor.station && styles.current,
        ]}
      >
        <Txt {...fitted} kind={match ? "label" : "body"} style={styles.line}>
          {name}
        </Txt>
        {(start ?? match) && (
          <Txt
            {...fitted}
            kind="badge"
            color={start ? colors.text.body : colors.accent.rest}
            style={styles.line}
          >
            {start ?? "Add time"}
          </Txt>
        )}
      </Touchable>
      <View style={[styles.group, stacked && styles.stacked]}>
        {alliances.map((alliance) => (
          <View key={alliance} style={styles.group}>
            {Array.from(
              { length: Math.max(2, match?.[alliance].length ?? 0) },
              (_, index) => cell({ alliance, position: index + 1 }),
            )}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", padding: 1, gap: 2 },
  cell: { alignItems: "center", borderWidth: 2, borderColor: "transparent" },
  group: { flex: 1, flexDirection: "row", gap: 2 },
  stacked: { flexDirection: "column" },
  line: { lineHeight: 17 },
  team: { flex: 1 },
  current: { borderColor: colors.text.white },
});
