import { memo, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { colors, space, touchSize, widths } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useTextScale } from "../../../device/textScale";
import type { Candidate } from "../candidates";
import { columnKeys, widthOf } from "../columns";
import { shownColumns, type PickListState } from "../usePickList";
import { cellsOf, mostGrowth, PickRow, rowCard } from "./PickRow";

type Props = {
  list: PickListState;
  teams: Candidate[];
  onOpen(team: number): void;
  onStar(team: number, listed: boolean): void;
  onAdjust(): void;
};

const Star = memo(function Star({
  team,
  listed,
  onStar,
}: { team: number; listed: boolean } & Pick<Props, "onStar">): ReactNode {
  return (
    <IconButton
      icon={listed ? "star-fill" : "star"}
      size={22}
      label={
        listed
          ? `Remove ${team} from the shortlist`
          : `Add ${team} to the shortlist`
      }
      color={listed ? colors.stale : colors.text.placeholder}
      onPress={() => onStar(team, !listed)}
    />
  );
});

const leastTeamWidth = 76;

/** The teams under headings that sort them. It scrolls sideways when the chosen columns don't fit. */
export const PickTable = memo(function PickTable({
  list,
  teams,
  onOpen,
  onStar,
  onAdjust,
}: Props): ReactNode {
  const { view, order, ratings, partners } = list;
  const scale = Math.min(useTextScale(), mostGrowth);
  const withUs = view.tab === "withUs";
  const columns = withUs && order ? [order] : shownColumns(list);
  const headings = [
    { key: columnKeys.team, label: "Team", heading: "Team", width: undefined },
    ...columns.map((column) => ({ ...column, width: widthOf(column) * scale })),
  ];
  const width = headings.reduce(
    (sum, heading) => sum + (heading.width ?? leastTeamWidth * scale),
    touchSize + 2 * space.label,
  );
  const sort = order?.key ?? columnKeys.team;
  return (
    <ScrollView horizontal bounces={false} contentContainerStyle={styles.frame}>
      <View
        style={[
          styles.table,
          { width, maxWidth: Math.max(width, widths.list) },
        ]}
      >
        <View style={styles.headings}>
          <IconButton
            icon="tune"
            size={22}
            label="Filters and columns"
            onPress={onAdjust}
          />
          {headings.map(({ key, label, heading = label, width }) => (
            <Touchable
              key={key}
              aria-label={`${key === sort ? "Sorted" : "Sort"} by ${label}`}
              onPress={() =>
                key !== sort && list.changeView({ tab: "ranking", sort: key })
              }
              style={width ? { width } : styles.team}
            >
              <Txt
                kind="badge"
                center={Boolean(width)}
                numberOfLines={3}
                maxFontSizeMultiplier={mostGrowth}
                color={key === sort ? colors.accent.rest : colors.text.body}
                style={key === sort && styles.sorted}
              >
                {heading}
              </Txt>
            </Touchable>
          ))}
        </View>
        <FlatList
          // A new order starts from the top.
          key={sort}
          data={teams}
          initialNumToRender={12}
          windowSize={5}
          keyExtractor={({ team }) => String(team)}
          style={styles.rows}
          renderItem={({ item: candidate }) => {
            const { team, isOurs, shortlistRank } = candidate;
            return (
              <View style={[rowCard, styles.row, isOurs && styles.starless]}>
                {!isOurs && (
                  <Star
                    team={team}
                    listed={shortlistRank !== undefined}
                    onStar={onStar}
                  />
                )}
                <PickRow
                  shown={{
                    candidate,
                    cells: cellsOf(columns, team, scale),
                    reason: withUs ? partners?.get(team)?.reason : undefined,
                  }}
                  ratings={ratings}
                  onOpen={onOpen}
                />
              </View>
            );
          }}
        />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center" },
  table: { flexGrow: 1 },
  headings: {
    flexDirection: "row",
    paddingHorizontal: space.label,
  },
  team: { flex: 1 },
  sorted: { textDecorationLine: "underline" },
  rows: { flex: 1 },
  row: { marginHorizontal: space.label },
  starless: { paddingLeft: touchSize },
});
