import type { Ratings } from "@toolbox/rules/rating";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { RatingBar } from "../../figures";
import { dotted } from "../../matches";
import { isFree, remarksOn, titleOf, type Candidate } from "../candidates";
import { columnKeys, widthOf, type Column } from "../columns";

/** How far the table's text grows with the phone's. Its columns grow as much, and it scrolls sideways. */
export const mostGrowth = 1.5;

type Cell = {
  key: string;
  label: string;
  text: string;
  isKnown: boolean;
  width: number;
};

export function cellsOf(
  columns: Column[],
  team: number,
  scale: number,
): Cell[] {
  return columns.map((column) => ({
    key: column.key,
    label: column.label,
    text: column.text(team),
    isKnown: column.read(team) !== undefined,
    width: widthOf(column) * scale,
  }));
}

type Props = {
  /** Plain data, so that a row is drawn again only when what it shows has changed. */
  shown: { candidate: Candidate; cells: Cell[]; reason?: string };
  ratings: Ratings | undefined;
  onOpen(team: number): void;
};

function Figure({
  cell: { key, text, isKnown, width },
  team,
  ratings,
}: { cell: Cell; team: number } & Pick<Props, "ratings">): ReactNode {
  const isRating = key === columnKeys.rating;
  if (isRating && isKnown && ratings?.hasData)
    return (
      <RatingBar
        ratings={ratings}
        team={team}
        stacked
        style={[styles.rating, { width }]}
      />
    );
  return (
    <Txt
      kind="label"
      center
      numberOfLines={2}
      maxFontSizeMultiplier={mostGrowth}
      color={isKnown ? undefined : colors.text.placeholder}
      style={{ width }}
    >
      {isRating && !ratings ? "" : text}
    </Txt>
  );
}

/** A team and its figures, which opens the team when tapped. */
export const PickRow = memo(
  function PickRow({ shown, ratings, onOpen }: Props): ReactNode {
    const { candidate, cells, reason } = shown;
    const { team, name, isOurs, mark, doNotPick } = candidate;
    const remarks = isOurs ? "Our team" : remarksOn(candidate);
    const figures = cells.flatMap(({ label, text, isKnown }) =>
      isKnown ? `${label} ${text}` : [],
    );
    const faint = isFree(candidate) ? undefined : colors.text.placeholder;
    return (
      <Touchable
        aria-label={[titleOf(candidate), ...figures, remarks, reason]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(team)}
        style={styles.row}
      >
        <View style={styles.team}>
          <Txt numberOfLines={1} maxFontSizeMultiplier={mostGrowth}>
            <Txt
              kind="control"
              color={isOurs ? colors.accent.rest : faint}
              maxFontSizeMultiplier={mostGrowth}
              style={!isOurs && mark !== "none" && styles.taken}
            >
              {team}
            </Txt>
            {remarks || reason ? `  ${name}` : null}
          </Txt>
          {remarks || reason || name ? (
            <Txt
              numberOfLines={reason ? 3 : 1}
              maxFontSizeMultiplier={mostGrowth}
              color={
                doNotPick !== undefined
                  ? colors.text.error
                  : candidate.note && !faint && !reason
                    ? colors.stale
                    : undefined
              }
              style={styles.small}
            >
              {dotted(remarks, reason) || name}
            </Txt>
          ) : null}
        </View>
        {cells.map((cell) => (
          <Figure key={cell.key} cell={cell} team={team} ratings={ratings} />
        ))}
      </Touchable>
    );
  },
  (a, b) =>
    a.ratings === b.ratings &&
    a.onOpen === b.onOpen &&
    JSON.stringify(a.shown) === JSON.stringify(b.shown),
);

/** The card around a row and the controls at its ends. */
export const rowCard = {
  flexDirection: "row",
  alignItems: "center",
  minHeight: 47,
  marginBottom: 3,
  borderRadius: radius.control,
  backgroundColor: colors.surface.rest,
} as const;

const styles = StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
  },
  team: { flex: 1, paddingVertical: 2 },
  small: { fontSize: 12 },
  taken: { textDecorationLine: "line-through" },
  rating: { paddingHorizontal: 6 },
});
