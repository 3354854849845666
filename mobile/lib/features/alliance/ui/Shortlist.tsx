import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { space, widths } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { Candidate } from "../usePicks";

type Props = {
  teams: Candidate[];
  card(team: Candidate, index: number, controls: ReactNode): ReactNode;
  onMove(team: Candidate, to: number): void;
};

/** Ordered by dragging, or by arrows, which screen readers and touch browsers need. */
export function Shortlist({ teams, card, onMove }: Props): ReactNode {
  if (teams.length === 0)
    return (
      <Empty
        icon="star"
        title="No shortlist yet"
        hint="Tap a team’s star in the ranking to add it."
      />
    );
  return (
    <DraggableFlatList
      data={teams}
      keyExtractor={({ teamNumber }) => String(teamNumber)}
      onDragEnd={({ data, from, to }) => {
        const team = data[to];
        if (team && from !== to) onMove(team, to);
      }}
      activationDistance={10}
      containerStyle={styles.fill}
      contentContainerStyle={styles.list}
      renderItem={({ item, drag }) => {
        const index = teams.findIndex(
          ({ teamNumber }) => teamNumber === item.teamNumber,
        );
        return (
          <View style={styles.item}>
            {card(
              item,
              index,
              <Row>
                <IconButton
                  icon="arrow_upward"
                  label={`Move ${item.teamNumber} up`}
                  disabled={index === 0}
                  onPress={() => onMove(item, index - 1)}
                />
                <Touchable
                  aria-label={`Drag ${item.teamNumber}`}
                  onPressIn={drag}
                  style={styles.handle}
                >
                  <Icon name="drag_indicator" />
                </Touchable>
                <IconButton
                  icon="arrow_downward"
                  label={`Move ${item.teamNumber} down`}
                  disabled={index === teams.length - 1}
                  onPress={() => onMove(item, index + 1)}
                />
              </Row>,
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    paddingHorizontal: space.pageX,
    paddingVertical: space.pageY,
  },
  item: { paddingBottom: space.label },
  handle: { flex: 1, alignItems: "center" },
});
