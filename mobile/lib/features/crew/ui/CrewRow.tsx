import { stationLabel } from "@toolbox/rules/lineup";
import { labelOf } from "@toolbox/rules/records";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { colors, radius, touchSize, type Shades } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import type { Cell, GridRow } from "../grid";

const [cellHeight, gap] = [50, 4];
export const rowStep = cellHeight + gap;
/** Four numbers share a phone's width, so they can't grow much. */
const MOST_GROWTH = 1.15;

function paintOf({ look, station }: Cell): {
  shades: Shades;
  number: string;
  text: string;
} {
  const { light, deep } = colors[station.alliance];
  const { strong, placeholder } = colors.text;
  if (look === "mine")
    return { shades: colors.accent, number: colors.page, text: colors.page };
  if (look === "empty")
    return { shades: colors.surface, number: light, text: placeholder };
  if (look === "wrong")
    return { shades: colors.surface, number: light, text: colors.stale };
  return {
    shades: { ...colors.neutral, rest: deep },
    number: strong,
    text: strong,
  };
}

type CellProps = { label: string; cell: Cell; onPress(): void };

function RobotCell({ label, cell, onPress }: CellProps): ReactNode {
  const { station, team, look, text, spoken = text } = cell;
  if (!team) return <View style={styles.cell} />;
  const paint = paintOf(cell);
  return (
    <Touchable
      aria-label={`${label} ${stationLabel(station)}, ${team}: ${spoken}`}
      shades={paint.shades}
      onPress={onPress}
      style={[styles.cell, look === "wrong" && styles.wrong]}
    >
      <Txt
        kind="label"
        color={paint.number}
        maxFontSizeMultiplier={MOST_GROWTH}
      >
        {team}
      </Txt>
      {text !== "" && (
        <View style={styles.status}>
          {look === "scouted" && <Icon name="check" size={12} />}
          <Txt
            kind="badge"
            color={paint.text}
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_GROWTH}
            style={styles.words}
          >
            {text}
          </Txt>
        </View>
      )}
    </Touchable>
  );
}

type Props = {
  row: GridRow;
  isNow: boolean;
  isOurs: boolean;
  onCell(row: GridRow, cell: Cell): void;
  /** Given when the match's entries don't add up. */
  onCheck?(row: GridRow): void;
};

function sameCell(
  { entries, ...cell }: Cell,
  other: Cell | undefined,
): boolean {
  return (
    shallow(entries, other?.entries) &&
    shallow<object | undefined>({ ...cell, entries: other?.entries }, other)
  );
}

/** A new rota comes back from the server match by match, and each must not redraw every row. */
function sameRow(
  { row, ...props }: Props,
  { row: next, ...nextProps }: Props,
): boolean {
  return (
    shallow(props, nextProps) &&
    row.played === next.played &&
    row.cells.every((cell, at) => sameCell(cell, next.cells[at]))
  );
}

export const CrewRow = memo(function CrewRow({
  row,
  isNow,
  isOurs,
  onCell,
  onCheck,
}: Props): ReactNode {
  const label = labelOf(row.match);
  const [note] = [
    onCheck && { text: "Check", color: colors.stale },
    isNow && { text: "Now", color: colors.good },
    isOurs && { text: "Ours", color: colors.text.body },
  ].flatMap((one) => one || []);
  const name = (
    <>
      <Txt kind="label" maxFontSizeMultiplier={MOST_GROWTH}>
        {label}
      </Txt>
      {note && (
        <Txt
          kind="badge"
          color={note.color}
          maxFontSizeMultiplier={MOST_GROWTH}
        >
          {note.text}
        </Txt>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onCheck ? (
        <Touchable
          aria-label={`Check ${label}`}
          onPress={() => onCheck(row)}
          style={[styles.name, styles.wrong]}
        >
          {name}
        </Touchable>
      ) : (
        <View style={styles.name}>{name}</View>
      )}
      {row.cells.map((cell) => (
        <RobotCell
          key={stationLabel(cell.station)}
          label={label}
          cell={cell}
          onPress={() => onCell(row, cell)}
        />
      ))}
    </View>
  );
}, sameRow);

const box = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radius.badge,
  borderWidth: 1,
  borderColor: "transparent",
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: "row", height: cellHeight, marginTop: gap, gap },
  name: { ...box, width: touchSize + 2 },
  cell: { ...box, flex: 1 },
  wrong: { borderColor: colors.stale },
  status: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "96%",
    gap: 1,
  },
  words: { flexShrink: 1 },
});
