import type { Competition } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useContentsOf } from "../../../workspace/competition";
import { usePad } from "../usePad";
import { LevelChoice } from "./LevelChoice";
import { LineupTable } from "./LineupTable";
import { keyHeight } from "./PadKey";
import { margin, PadKeys } from "./PadKeys";

/** For copying a line-up from paper: its table, a key for each known team, and digits for new ones. */
export function TypeLineup({
  competition,
}: {
  competition: Competition;
}): ReactNode {
  const { loaded, problem, saveError, save, ...typing } = usePad(competition);
  const { teams } = useContentsOf(competition.id);
  const { landscape } = useBreakpoint();
  if (!loaded) return null;
  return (
    <View style={[styles.pane, landscape && styles.sideBySide]}>
      <View style={styles.sheet}>
        <Row>
          <Txt
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {competition.name}
          </Txt>
          <LevelChoice {...typing} />
        </Row>
        <LineupTable {...typing} />
        {saveError && (
          <Row style={styles.failure}>
            <Txt
              role="alert"
              color={colors.text.error}
              maxFontSizeMultiplier={1.15}
              style={styles.name}
            >
              Not saved yet: {saveError}
            </Txt>
            <Button
              label="Save again"
              maxFontSizeMultiplier={1}
              onPress={save}
            />
          </Row>
        )}
      </View>
      <PadKeys {...typing} listed={teams} problem={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    width: "100%",
    maxWidth: widths.form,
    alignSelf: "center",
    paddingHorizontal: margin,
    paddingBottom: margin,
  },
  sideBySide: {
    flexDirection: "row",
    maxWidth: 2 * widths.form,
    gap: 2 * margin,
  },
  sheet: { flex: 1, minHeight: 3.3 * keyHeight },
  name: { flex: 1, paddingLeft: 4 },
  // It lies over the table's top, so that nothing shifts under the typist's fingers.
  failure: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingVertical: 4,
    backgroundColor: colors.page,
  },
});
