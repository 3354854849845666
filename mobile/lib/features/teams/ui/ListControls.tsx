import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Row } from "../../../components/Card";
import { Segments, type Option } from "../../../components/Choices";
import { Picker } from "../../../components/Picker";
import { Txt } from "../../../components/Txt";
import { useListView, type Shown } from "../teamOrder";
import { ScopeSwitch } from "./ScopeSwitch";

type Props = {
  teams: number;
  visited: number;
  filters: Option<Shown>[];
  shown: Shown;
  orders: Option<string>[];
  order: string;
  /** Absent with no competition, when the whole season always counts. */
  wholeSeason: boolean | undefined;
};

/** Over the list: how far the pit visits are, which teams to show, and their order. */
export function ListControls({
  teams,
  visited,
  filters,
  shown,
  orders,
  order,
  wholeSeason,
}: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <View>
        <Row style={styles.line}>
          <Txt kind="control" role="heading">
            {visited} of {teams} visited
          </Txt>
          <Picker
            label="Sort by"
            options={orders}
            value={order}
            suffix={wholeSeason ? ", whole season" : ""}
            onChange={(next) => useListView.setState({ order: next })}
          >
            {wholeSeason !== undefined && (
              <ScopeSwitch
                wholeSeason={wholeSeason}
                onChange={(next) => useListView.setState({ wholeSeason: next })}
              />
            )}
          </Picker>
        </Row>
        <View style={styles.track}>
          <View style={[styles.done, { flex: teams && visited / teams }]} />
        </View>
      </View>
      {filters.length > 1 && (
        <Segments
          label="Teams to show"
          hideLabel
          options={filters}
          value={shown}
          onChange={(next) => useListView.setState({ shown: next })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.groups, marginBottom: space.label },
  line: { flexWrap: "wrap", justifyContent: "space-between", gap: 0 },
  track: {
    flexDirection: "row",
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.rest,
  },
  done: { borderRadius: radius.pill, backgroundColor: colors.good },
});
