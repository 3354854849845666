import { useRef, useState, type Ref } from "react";
import type { FlatList, FlatListProps } from "react-native";
import { useBreakpoint } from "./useBreakpoint";

/** Props for a list of `count` rows, each `step` high, that opens with one of them at its top. */
export function useOpenedAtRow<Item>(
  row: number,
  count: number,
  step: number,
): Partial<FlatListProps<Item>> & { ref: Ref<FlatList<Item>> } {
  const { height } = useBreakpoint();
  const [first] = useState(Math.max(0, Math.min(row, count - 1)));
  // A list draws the rows above its initial one only once it has scrolled, which a short one can't.
  const [isLong] = useState(count * step > height);
  const ref = useRef<FlatList<Item>>(null);
  const placed = useRef(isLong);
  return {
    ref,
    initialScrollIndex: isLong ? first : undefined,
    initialNumToRender: Math.ceil(height / step),
    windowSize: 3,
    getItemLayout: (_, index) => ({
      index,
      length: step,
      offset: index * step,
    }),
    onContentSizeChange() {
      if (!placed.current)
        ref.current?.scrollToOffset({ offset: first * step, animated: false });
      placed.current = true;
    },
  };
}
