import { labelOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Card } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import type { Figures } from "../../figures";
import { ScoutingAs } from "../../profile";
import type { CrewLinks } from "../links";
import { useMismatches } from "../useChecks";
import { Counts } from "./Counts";
import { MismatchCard } from "./MismatchCard";

type Props = { figures: Figures; links: CrewLinks; top?: ReactNode };

/** The entries that don't fit their results, and how each scout's counts compare. */
export function Checks({ figures, links, top }: Props): ReactNode {
  const mismatches = useMismatches(figures);
  const allClear = figures.matches.some(({ result }) => result)
    ? "None. The entries fit the posted results."
    : "None yet. Entries are checked once their match has a result.";
  return (
    <ListPane
      top={top}
      list={{
        data: mismatches,
        initialNumToRender: 3,
        keyExtractor: ({ match, problem }) => labelOf(match) + problem,
        renderItem: ({ item }) => (
          <MismatchCard figures={figures} mismatch={item} links={links} />
        ),
        ListHeaderComponent: (
          <Txt kind="heading" role="heading">
            Matches to check
          </Txt>
        ),
        ListEmptyComponent: (
          <Card>
            <Txt>{mismatches ? allClear : "Checking…"}</Txt>
          </Card>
        ),
        ListFooterComponent: (
          <View style={styles.counts}>
            <Counts figures={figures} />
            <ScoutingAs />
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  counts: { marginTop: space.label, gap: space.label },
});
