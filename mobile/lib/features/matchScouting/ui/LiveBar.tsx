import { matchLabel } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import { canUndoRun } from "@toolbox/rules/scouting";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import { typedMatch } from "../form";
import type { LiveRun } from "../liveRun";
import { LargeDigits, LiveClock } from "./LiveClock";

type Props = {
  live: LiveRun;
  started: boolean;
  onLeave(): void;
  onClock(): void;
  onStop(): void;
  children?: ReactNode;
};

function UndoButton({ live }: { live: LiveRun }): ReactNode {
  const canUndo = useStore(live.moment, ({ run }) => canUndoRun(run));
  return (
    <IconButton
      icon="undo"
      label="Undo"
      size={32}
      disabled={!canUndo}
      onPress={() => live.step({ type: "undo" })}
    />
  );
}

function TeamBadge({ live }: { live: LiveRun }): ReactNode {
  const form = useDraftState(live.draft, ({ values }) => values);
  const side = form.training ? "Training" : allianceNames[form.alliance];
  return (
    <View
      style={[styles.team, { backgroundColor: colors[form.alliance].deep }]}
    >
      <Txt kind="label" center numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {`${matchLabel(typedMatch(form))} · ${side}`}
      </Txt>
      <LargeDigits>{form.teamNumber.trim()}</LargeDigits>
    </View>
  );
}

export function LiveBar({
  live,
  started,
  onLeave,
  onClock,
  onStop,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {started ? (
        <UndoButton live={live} />
      ) : (
        <IconButton
          icon="arrow_back_ios_new"
          label="Back"
          size={20}
          onPress={onLeave}
        />
      )}
      <TeamBadge live={live} />
      <View style={styles.fill}>{children}</View>
      <Touchable
        aria-label="Correct the clock"
        disabled={!started}
        onPress={onClock}
        style={styles.clock}
      >
        <LiveClock live={live} />
      </Touchable>
      <IconButton
        icon="stop"
        label="End or restart"
        size={32}
        disabled={!started}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    padding: 4,
    backgroundColor: colors.surface.rest,
  },
  fill: { flex: 1 },
  team: { flexShrink: 1, paddingHorizontal: 10, borderRadius: radius.control },
  clock: { width: 94 },
});
