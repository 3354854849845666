import {
  closestCenter,
  DndContext,
  PointerSensor,
  useSensor,
  useSensors,
} from "@dnd-kit/core";
import {
  SortableContext,
  useSortable,
  verticalListSortingStrategy,
} from "@dnd-kit/sortable";
import type { CSSProperties, ReactNode } from "react";
import { ScrollView } from "react-native";
import { colors, touchSize } from "../../../colors";
import { Icon } from "../../../components/Icon";
import type { DragListProps } from "./DragList.types";

// In a browser the phones' list follows a mouse, but not a finger.

const handleStyle: CSSProperties = {
  display: "grid",
  placeItems: "center",
  width: touchSize,
  height: touchSize,
  cursor: "grab",
  // A finger on the handle drags the row. Anywhere else it scrolls the list.
  touchAction: "none",
};

type RowProps = { name: string; children(handle: ReactNode): ReactNode };

function SortableRow({ name, children }: RowProps): ReactNode {
  const { setNodeRef, listeners, transform, transition, isDragging } =
    useSortable({ id: name });
  return (
    <div
      ref={setNodeRef}
      style={{
        position: "relative",
        transform: transform ? `translateY(${transform.y}px)` : undefined,
        transition,
        ...(isDragging && { zIndex: 1, filter: "brightness(1.4)" }),
      }}
    >
      {children(
        <div
          role="img"
          aria-label={`Drag ${name}`}
          style={handleStyle}
          {...listeners}
        >
          <Icon name="drag_indicator" color={colors.text.body} />
        </div>,
      )}
    </div>
  );
}

export function DragList<Item>({
  items,
  nameOf,
  renderRow,
  onMove,
  style,
}: DragListProps<Item>): ReactNode {
  const names = items.map(nameOf);
  return (
    <ScrollView contentContainerStyle={style}>
      <DndContext
        sensors={useSensors(useSensor(PointerSensor))}
        collisionDetection={closestCenter}
        onDragEnd={({ active, over }) => {
          const item = items[names.indexOf(String(active.id))];
          if (item && over && over.id !== active.id)
            onMove(item, names.indexOf(String(over.id)));
        }}
      >
        <SortableContext items={names} strategy={verticalListSortingStrategy}>
          {/* Unclipped, a row held past the end would lengthen the list, which would scroll on for ever. */}
          <div style={{ overflow: "hidden" }}>
            {items.map((item, index) => (
              <SortableRow key={nameOf(item)} name={nameOf(item)}>
                {(handle) => renderRow(item, index, handle)}
              </SortableRow>
            ))}
          </div>
        </SortableContext>
      </DndContext>
    </ScrollView>
  );
}
