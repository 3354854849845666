import {
  cursorOf,
  findLineupMatch,
  lineupTeams,
  pressKey,
  rowAt,
  stationLabel,
  teamsAhead,
  withKeysFor,
  type TeamKeys,
} from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { NumberPad } from "../../../components/NumberPad";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useTextScale } from "../../../device/textScale";
import type { Typing } from "../usePad";
import { keyHeight, mostGrowth, PadKey } from "./PadKey";
import { TeamKeyGrid } from "./TeamKeyGrid";
import { TimeKeys } from "./TimeKeys";

export const margin = 8;
const fiveDigitsWidth = 42;
const keyPadding = 11;
const mostColumns = 7;
/** The keys have room for a usual event from the start, so that they don't shift as teams are added. */
const usualTeams = 28;

function promptOf({ pad, lineup }: Typing, canSort: boolean): string {
  const { at, station, typed } = cursorOf(pad);
  const name = matchLabel(at);
  if (!station) return `When does ${name} start? Type 9 or 1045.`;
  if (typed) return "Tap Next after fewer than five digits.";
  if (pad.cell)
    return `Tap the right team for ${name}, ${stationLabel(station)}.`;
  if (findLineupMatch(lineup, at))
    return `${name} is already there. This replaces it.`;
  if (lineup.length === 0) return "Tap * after a team that is a surrogate.";
  return `Tap any cell to correct it.${canSort ? " Sort puts the keys in order." : ""}`;
}

/** A line that says what to do, a key for each known team, and the digits. No key moves until Sort is tapped. */
export function PadKeys({
  listed,
  problem,
  ...typing
}: Typing & { listed: number[]; problem?: string }): ReactNode {
  const { pad, lineup, press } = typing;
  const { width, landscape } = useBreakpoint();
  const room = landscape ? width / 2 : width;
  const keyWidth =
    fiveDigitsWidth * Math.min(Math.max(useTextScale(), 1), mostGrowth) +
    keyPadding;
  const columns = Math.min(
    Math.floor((room - 2 * margin) / keyWidth),
    mostColumns,
  );
  const matches = lineup.concat(rowAt(pad, lineup, pad.at) ?? []);
  const teams = [...new Set([...listed, ...lineupTeams(matches)])].sort(
    (a, b) => a - b,
  );
  const sorted = { keys: teams as TeamKeys, places: teams.length };
  const [layout, setLayout] = useState(sorted);
  const keys = withKeysFor(layout.keys, teams);
  if (keys !== layout.keys) setLayout({ ...layout, keys });
  const rows = Math.ceil(Math.max(layout.places, usualTeams) / columns);
  const canSort =
    teams.length > rows * columns ||
    teams.some((team, place) => team !== keys[place]);
  const cursor = cursorOf(pad);
  const onKey = (key: string): void => press((...now) => pressKey(...now, key));
  return (
    <View style={[styles.shrink, landscape && styles.fill]}>
      <View style={styles.prompt}>
        <Txt
          center
          role={problem ? "alert" : undefined}
          color={problem && colors.text.error}
          maxFontSizeMultiplier={1.15}
          style={styles.promptText}
        >
          {problem ?? promptOf(typing, canSort)}
        </Txt>
      </View>
      <View
        style={
          landscape
            ? styles.fill
            : [styles.shrink, { height: (rows + 0.25) * keyHeight }]
        }
      >
        {cursor.station ? (
          <TeamKeyGrid
            keys={keys}
            columns={columns}
            typed={cursor.typed}
            faded={teamsAhead(
              teams,
              matches.filter(({ level }) => level === pad.at.level),
            )}
            press={press}
          />
        ) : (
          <TimeKeys {...typing} cell={cursor} />
        )}
      </View>
      <View style={styles.digits}>
        <NumberPad
          onKey={onKey}
          extraKeys={[
            <PadKey
              key="mark"
              label="*"
              spoken="Surrogate"
              onPress={() => onKey("Surrogate")}
            />,
            <PadKey
              key="sort"
              label="Sort"
              spoken="Sort the teams’ keys"
              disabled={!canSort}
              onPress={() => setLayout(sorted)}
            />,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  prompt: { height: 38, justifyContent: "center" },
  promptText: { lineHeight: 16 },
  digits: {
    paddingTop: space.label,
    borderTopWidth: 2,
    borderTopColor: colors.neutral.rest,
  },
});
