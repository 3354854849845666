import { startTransition, useOptimistic, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space, widths } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import type { Candidate } from "../candidates";
import { columnKeys } from "../columns";
import { showFailure } from "../showFailure";
import type { PickListState } from "../usePickList";
import { DragList } from "./DragList";
import { cellsOf, PickRow, rowCard } from "./PickRow";

type Props = {
  list: PickListState;
  onOpen(team: number): void;
  onMove(team: number, to: number): Promise<unknown>;
};

/** Ordered by dragging, or by arrows, which screen readers and keyboards need. */
export function Shortlist({ list, onOpen, onMove }: Props): ReactNode {
  // A dropped row stays where it is while the move is stored.
  const [teams, showTeams] = useOptimistic(list.shortlist);
  const large = useLargeText();
  const columns = list.columns.filter(
    ({ key }) => !large && key === columnKeys.rating,
  );
  if (teams.length === 0)
    return (
      <Pane>
        <Empty
          icon="star"
          title="No shortlist yet"
          hint="Tap a team’s star in the ranking, or fill it from that order."
        />
      </Pane>
    );

  function move(moved: Candidate, to: number): void {
    const others = teams.filter(({ team }) => team !== moved.team);
    startTransition(async () => {
      showTeams([...others.slice(0, to), moved, ...others.slice(to)]);
      await onMove(moved.team, to).catch(showFailure);
    });
  }

  return (
    <DragList
      items={teams}
      nameOf={({ team }) => String(team)}
      onMove={move}
      style={styles.list}
      renderRow={(candidate, index, handle) => (
        <View style={rowCard}>
          {handle}
          <Txt
            kind="label"
            color={colors.text.body}
            maxFontSizeMultiplier={1.2}
            style={styles.place}
          >
            {index + 1}
          </Txt>
          <PickRow
            shown={{ candidate, cells: cellsOf(columns, candidate.team, 1) }}
            ratings={list.ratings}
            onOpen={onOpen}
          />
          <IconButton
            icon="keyboard_arrow_up"
            label={`Move ${candidate.team} up`}
            disabled={index === 0}
            onPress={() => move(candidate, index - 1)}
          />
          <IconButton
            icon="keyboard_arrow_down"
            label={`Move ${candidate.team} down`}
            disabled={index === teams.length - 1}
            onPress={() => move(candidate, index + 1)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    padding: space.label,
  },
  place: { width: 24 },
});
