import { isStopped, type Recordable } from "@toolbox/rules/scouting";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { FieldDrawing } from "../../../components/FieldDrawing";
import type { LiveRun } from "../liveRun";
import { zoneLayout } from "../zoneLayout";
import { Zone } from "./Zone";

type Props = { live: LiveRun; landscape: boolean; turn: number };

export function Zones({ live, landscape, turn }: Props): ReactNode {
  const { season, moment } = live;
  const { thumb, rows } = useMemo(
    () => zoneLayout(season, landscape),
    [season, landscape],
  );
  const stopped = useStore(moment, ({ events }) => isStopped(season, events));
  const resume = stopped
    ? season.actions.find(({ role }) => role === "resumed")
    : undefined;
  function zone(slot: Recordable): ReactNode {
    const action = (slot.role === "stopped" && resume) || slot;
    return (
      <Zone
        key={slot.key}
        action={action}
        live={live}
        square={landscape && slot.zone === "thumb"}
      />
    );
  }
  const side = (actions: Recordable[]): ReactNode =>
    actions.length > 0 && (
      <View
        style={[styles.column, !landscape && { flex: actions.length * 1.7 }]}
      >
        {actions.map(zone)}
      </View>
    );
  return (
    <View style={[styles.area, landscape && styles.across]}>
      <View style={styles.field}>
        <FieldDrawing field={season.fieldImage} turn={turn} />
      </View>
      {landscape && side(thumb.filter((_, index) => index % 2 === 1))}
      <View style={[styles.column, { flex: landscape ? 1.6 : rows.length }]}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(zone)}
          </View>
        ))}
      </View>
      {side(
        landscape
          ? thumb.filter((_, index) => index % 2 === 0)
          : [...thumb].reverse(),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: 8, padding: 6 },
  across: { flexDirection: "row" },
  field: {
    ...StyleSheet.absoluteFill,
    margin: 6,
    opacity: 0.25,
    pointerEvents: "none",
  },
  column: { flex: 1, gap: 4 },
  row: { flex: 1, flexDirection: "row", gap: 4 },
});
