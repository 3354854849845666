import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type DragListProps<Item> = {
  items: Item[];
  /** Unique in the list. It is also spoken. */
  nameOf(item: Item): string;
  /** The row is dragged by `handle`. */
  renderRow(item: Item, index: number, handle: ReactNode): ReactNode;
  onMove(item: Item, to: number): void;
  /** Of the scrolled content. */
  style: StyleProp<ViewStyle>;
};
