import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { haptic } from "../../../device/haptics";
import type { DragListProps } from "./DragList.types";

export function DragList<Item>({
  items,
  nameOf,
  renderRow,
  onMove,
  style,
}: DragListProps<Item>): ReactNode {
  return (
    <DraggableFlatList
      data={items}
      keyExtractor={nameOf}
      onDragBegin={() => haptic()}
      onDragEnd={({ data, from, to }) => {
        const item = data[to];
        if (item && from !== to) onMove(item, to);
      }}
      activationDistance={10}
      initialNumToRender={14}
      containerStyle={styles.fill}
      contentContainerStyle={style}
      renderItem={({ item, drag }) =>
        renderRow(
          item,
          items.findIndex((other) => nameOf(other) === nameOf(item)),
          <Touchable
            aria-label={`Drag ${nameOf(item)}`}
            onPressIn={drag}
            style={styles.handle}
          >
            <Icon name="drag_indicator" />
          </Touchable>,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { alignItems: "center" },
});
