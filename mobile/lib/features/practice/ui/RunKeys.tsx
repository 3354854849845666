import { halfOf, type Period } from "@toolbox/rules/clock";
import { practiceKeys } from "@toolbox/rules/practice";
import { sectionNames } from "@toolbox/rules/scoring";
import type { ScoringElement } from "@toolbox/rules/season";
import { Fragment, memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import { colors, widths } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useDraftState } from "../../../editing/useDraft";
import { useSetUpStore, type RunDraft } from "../runDraft";
import { RunKey, type KeyLook } from "./RunKey";
import { TagsButton } from "./Tags";

type Props = {
  draft: RunDraft;
  period: Period;
  /** Before Start, this stands in for all but the main keys. */
  children: ReactNode;
};

/** The counters of the half that is on. The main ones are pinned under the thumb, and the rest can scroll. */
export const RunKeys = memo(function RunKeys({
  draft,
  period,
  children,
}: Props): ReactNode {
  const { landscape, wide } = useBreakpoint();
  const nextMode = useStore(useSetUpStore(), (setUp) => setUp.mode);
  const mode = useDraftState(draft, ({ values }) => values.timer?.mode);
  const half = halfOf(period);
  const { main, fouls, others, earlier } = practiceKeys(
    draft.season,
    mode ?? nextMode,
    half,
  );
  const sideways = landscape && !wide;
  const waiting = Boolean(children);

  // Keys are told apart by their places, so a touch that spans the change of half still counts.
  const rowsOf = (
    rows: ScoringElement[][],
    look: KeyLook,
    style?: ViewStyle,
  ): ReactNode =>
    rows.map((row, at) => (
      <View key={at} style={[styles.row, style]}>
        {row.map((element, place) => (
          <RunKey key={place} draft={draft} element={element} {...look} />
        ))}
      </View>
    ));

  return (
    <View style={[styles.body, sideways && styles.sideways]}>
      <ScrollView
        key={`${half} ${waiting}`}
        testID="run-keys"
        style={styles.fill}
        contentContainerStyle={styles.list}
      >
        {children || (
          <>
            {rowsOf(fouls, {})}
            {others.map(({ section, rows }) => (
              <Fragment key={section}>
                {rowsOf(
                  rows,
                  { lit: section === half || section === period },
                  styles.growing,
                )}
              </Fragment>
            ))}
            {earlier.length > 0 && (
              <Txt kind="badge" role="heading" center color={colors.zone.green}>
                {sectionNames.auto}
              </Txt>
            )}
            {rowsOf(earlier, {})}
            <TagsButton draft={draft} />
          </>
        )}
      </ScrollView>
      {main.length > 0 && (
        <View style={[styles.main, sideways ? styles.fill : styles.underThumb]}>
          {rowsOf(
            main,
            { main: true, lit: !waiting, disabled: waiting },
            styles.mainRow,
          )}
        </View>
      )}
    </View>
  );
});

const gap = 6;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    paddingHorizontal: gap,
    paddingTop: gap,
    gap,
  },
  sideways: { flexDirection: "row" },
  fill: { flex: 1 },
  list: { flexGrow: 1, gap },
  row: { flexDirection: "row", gap },
  growing: { flexGrow: 1, minHeight: 56 },
  // A browser would take a thumb that slides for a scroll, and drop its tap.
  main: { gap, touchAction: "none" } as ViewStyle,
  mainRow: { flexGrow: 1, minHeight: 72 },
  // The margin catches a tap that lands a little high.
  underThumb: { minHeight: "28%", marginTop: 10 },
});
