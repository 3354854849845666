import {
  cursorOf,
  firstFreeMatch,
  pacedTime,
  rowAt,
  startInCell,
} from "@toolbox/rules/lineup";
import { matchNumberSchema } from "@toolbox/rules/records";
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { FlatList } from "react-native";
import { useLargeText } from "../../../components/useLargeText";
import { startText } from "../../matches";
import type { Typing } from "../usePad";
import { keyHeight } from "./PadKey";
import { rowHeightOf, TableRow } from "./TableRow";

/** Blank rows after the last match, so that typing can start further on. */
const blankRows = 200;

/** One level of the line-up, laid out as it is on paper. */
export function LineupTable({ pad, lineup, press }: Typing): ReactNode {
  const stacked = useLargeText();
  const rowHeight = rowHeightOf(stacked);
  const [height, setHeight] = useState(3 * keyHeight);
  const list = useRef<FlatList<number>>(null);
  const { level, matchNumber: newest } = pad.at;
  const cursor = cursorOf(pad);
  const length = Math.min(
    Math.max(firstFreeMatch(lineup, level).matchNumber, newest) + blankRows,
    matchNumberSchema.maxValue ?? Infinity,
  );
  const numbers = useMemo(
    () => Array.from({ length }, (_, index) => index + 1),
    [length],
  );
  // The table follows the new match as that is typed. A correction leaves it where it was scrolled to.
  const offset = Math.max(0, newest * rowHeight + 0.3 * keyHeight - height);
  const typed = pad.teams.join();
  useEffect(
    () => list.current?.scrollToOffset({ offset, animated: false }),
    [offset, typed, level],
  );

  function row(matchNumber: number): ReactElement {
    const at = { level, matchNumber };
    const match = rowAt(pad, lineup, at);
    const here = cursor.at.matchNumber === matchNumber ? cursor : undefined;
    const textOf = (time?: string): string | undefined =>
      startText({ level, number: matchNumber, red: [], blue: [], time });
    const isSaved = match && matchNumber !== newest;
    const listed = isSaved ? startText(match) : textOf(pacedTime(pad, at));
    const start =
      here && !here.station
        ? textOf(startInCell(pad, lineup, here)) || here.typed || undefined
        : listed;
    return (
      <TableRow
        {...at}
        match={match}
        start={start}
        cursor={here}
        stacked={stacked}
        press={press}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      data={numbers}
      keyExtractor={String}
      renderItem={({ item }) => row(item)}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      // A long line-up opens at its end, so the rows at its top would be drawn for nothing.
      initialNumToRender={newest > 10 ? 1 : 10}
      windowSize={3}
    />
  );
}
