import { isStopped, type Recordable } from "@toolbox/rules/scouting";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { touchSize } from "../../../colors";
import type { LiveRun } from "../liveRun";
import { widthOf, zoneLayout } from "../zoneLayout";
import { Zone } from "./Zone";

type Props = { live: LiveRun; landscape: boolean; leftHanded: boolean };

/** How the height that is left over is shared out. */
const growth = { far: 1, near: 10, thumbs: 40 };
const captionHeight = 22;

function StopZone({
  live,
  action,
}: {
  live: LiveRun;
  action: Recordable;
}): ReactNode {
  const { season, moment } = live;
  const stopped = useStore(moment, ({ events }) => isStopped(season, events));
  const resume = season.actions.find(({ role }) => role === "resumed");
  return <Zone live={live} action={(stopped && resume) || action} />;
}

export function Zones({ live, landscape, leftHanded }: Props): ReactNode {
  const { far, near, thumbs } = useMemo(
    () => zoneLayout(live.season, landscape),
    [live.season, landscape],
  );
  const across = leftHanded ? styles.mirrored : styles.across;

  function zone(action: Recordable): ReactNode {
    const Kind = action.role === "stopped" ? StopZone : Zone;
    return (
      <View key={action.key} style={{ flex: widthOf(action) }}>
        <Kind live={live} action={action} />
      </View>
    );
  }
  const rows = (list: Recordable[][], flexGrow: number): ReactNode =>
    list.map((row) => {
      const hasCaption = row.some((one) => one.maxCount > 1 || one.options);
      const flexBasis = touchSize + (hasCaption ? captionHeight : 0);
      return (
        <View
          key={row[0]?.key}
          style={[styles.row, across, { flexGrow, flexBasis }]}
        >
          {row.map(zone)}
        </View>
      );
    });
  const [other, main] = thumbs.map(
    (column) =>
      column.length > 0 && (
        <View
          key={column[0]?.key}
          style={[styles.column, { flex: Math.max(...column.map(widthOf)) }]}
        >
          {column.map(zone)}
        </View>
      ),
  );
  const isNearBetween = landscape && main && near.length > 0;

  return (
    <View style={styles.area}>
      {rows(far, growth.far)}
      {!isNearBetween && rows(near, growth.near)}
      {main && (
        <View style={[styles.thumbs, across]}>
          {other}
          {isNearBetween && (
            <View style={[styles.column, styles.between]}>
              {rows(near, growth.near)}
            </View>
          )}
          {main}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: 4, padding: 6 },
  across: { flexDirection: "row" },
  mirrored: { flexDirection: "row-reverse" },
  row: { flexShrink: 1, gap: 4 },
  column: { gap: 4 },
  thumbs: { flex: growth.thumbs, gap: 10 },
  between: { flex: 2.2 },
});
