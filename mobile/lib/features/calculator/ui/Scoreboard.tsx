import type { Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  isEmptySheet,
  nearestBonus,
  type RankingPoints,
} from "@toolbox/rules/scoring";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";
import { SheetText } from "./SheetText";

const capped = { maxFontSizeMultiplier: 1.2 };

function hintFor(points: RankingPoints | undefined): string | undefined {
  if (!points?.bonuses.length) return undefined;
  const hint = nearestBonus(points)?.text ?? "Every bonus earned";
  // A bonus's number stays on a line with its name.
  return hint.replace(/ (?=\d+$)/, "\u00a0");
}

function Side({
  draft,
  alliance,
}: {
  draft: SheetDraft;
  alliance: Alliance;
}): ReactNode {
  const roomy = !useLargeText();
  return (
    <View style={[styles.side, { backgroundColor: colors[alliance].deep }]}>
      <View style={styles.top}>
        <View>
          <Txt {...capped} kind="label">
            {allianceNames[alliance]}
          </Txt>
          <SheetText
            {...capped}
            kind="badge"
            draft={draft}
            says={({ ranking, columns }) =>
              isEmptySheet(columns)
                ? undefined
                : ranking && `${ranking[alliance].total} RP`
            }
          />
        </View>
        <SheetText
          {...capped}
          kind="count"
          testID={`${alliance}-total`}
          color={colors.text.white}
          style={styles.total}
          draft={draft}
          says={({ score }) => score[alliance].total}
        />
      </View>
      {roomy && (
        <SheetText
          kind="badge"
          style={styles.hint}
          draft={draft}
          says={({ ranking }) => hintFor(ranking?.[alliance])}
        />
      )}
    </View>
  );
}

const Totals = memo(function Totals({
  draft,
  opens,
}: {
  draft: SheetDraft;
  opens: boolean;
}): ReactNode {
  return (
    <>
      <Side draft={draft} alliance="red" />
      <View style={styles.middle}>
        <SheetText
          {...capped}
          kind="badge"
          center
          draft={draft}
          says={({ result }) => result}
        />
        {opens && (
          <Txt {...capped} kind="badge" center color={colors.accent.rest}>
            Details
          </Txt>
        )}
      </View>
      <Side draft={draft} alliance="blue" />
    </>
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
  const spoken = useDraftState(
    draft,
    ({ score, result }) =>
      `Red ${score.red.total}, Blue ${score.blue.total}. ${result}`,
  );
  const board = <Totals draft={draft} opens={onOpen !== undefined} />;
  return onOpen ? (
    <TwoThumbKey
      shades={colors.clear}
      aria-label={`${spoken}. Show the breakdown`}
      aria-live="polite"
      onPress={onOpen}
      style={styles.board}
    >
      {board}
    </TwoThumbKey>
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
