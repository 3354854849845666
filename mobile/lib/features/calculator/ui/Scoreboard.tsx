import type { Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  isEmptySheet,
  nearestBonus,
} from "@toolbox/rules/scoring";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";

const capped = { maxFontSizeMultiplier: 1.2 };

const Side = memo(function Side({
  draft,
  alliance,
}: {
  draft: SheetDraft;
  alliance: Alliance;
}): ReactNode {
  const roomy = !useLargeText();
  const total = useDraftState(draft, ({ score }) => score[alliance].total);
  const points = useDraftState(draft, ({ ranking, columns }) =>
    isEmptySheet(columns) ? undefined : ranking?.[alliance].total,
  );
  const hint = useDraftState(draft, ({ ranking }) =>
    ranking?.[alliance].bonuses.length
      ? (nearestBonus(ranking[alliance])?.text ?? "Every bonus earned")
      : undefined,
  );
  return (
    <View style={[styles.side, { backgroundColor: colors[alliance].deep }]}>
      <View style={styles.top}>
        <View>
          <Txt {...capped} kind="label">
            {allianceNames[alliance]}
          </Txt>
          {points !== undefined && (
            <Txt {...capped} kind="badge">{`${points} RP`}</Txt>
          )}
        </View>
        <Txt
          {...capped}
          kind="count"
          testID={`${alliance}-total`}
          color={colors.text.white}
          style={styles.total}
        >
          {total}
        </Txt>
      </View>
      {roomy && hint !== undefined && (
        <Txt kind="badge" style={styles.hint}>
          {/* A bonus's number stays on a line with its name. */}
          {hint.replace(/ (?=\d+$)/, "\u00a0")}
        </Txt>
      )}
    </View>
  );
});

/** Both totals, pinned. It grows little with large text, which the breakdown shows in full. */
export function Scoreboard({
  draft,
  onOpen,
}: {
  draft: SheetDraft;
  /** Absent while the breakdown stands beside it. */
  onOpen?(): void;
}): ReactNode {
  const score = useDraftState(draft, (sheet) => sheet.score);
  const result = useDraftState(draft, (sheet) => sheet.result);
  const spoken = `Red ${score.red.total}, Blue ${score.blue.total}. ${result}`;
  const board = (
    <>
      <Side draft={draft} alliance="red" />
      <View style={styles.middle}>
        <Txt {...capped} kind="badge" center>
          {result}
        </Txt>
        {onOpen && (
          <Txt {...capped} kind="badge" center color={colors.accent.rest}>
            Details
          </Txt>
        )}
      </View>
      <Side draft={draft} alliance="blue" />
    </>
  );
  return onOpen ? (
    <Touchable
      aria-label={`${spoken}. Show the breakdown`}
      aria-live="polite"
      onPress={onOpen}
      style={styles.board}
    >
      {board}
    </Touchable>
  ) : (
    <View accessible role="status" aria-label={spoken} style={styles.board}>
      {board}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: "row", marginHorizontal: -8, marginBottom: -6 },
  side: {
    flex: 1,
    borderRadius: radius.control,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  total: { lineHeight: 44 },
  hint: { lineHeight: 14, minHeight: 28 },
  middle: { width: 68, justifyContent: "center", gap: 2 },
});
