import { freshRun } from "@toolbox/rules/timer";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraftState } from "../../../editing/useDraft";
import { TimerFace, useTimer } from "../../timer";
import { useRunDraft, useSetUpStore, type RunDraft } from "../runDraft";
import { NextRun } from "./NextRun";
import { RunFooter } from "./RunFooter";
import { RunKeys } from "./RunKeys";

function UndoButton({ draft }: { draft: RunDraft }): ReactNode {
  const canUndo = useDraftState(draft, (run) => run.canUndo);
  return (
    <IconButton
      icon="undo"
      label="Undo"
      disabled={!canUndo}
      onPress={draft.undo}
    />
  );
}

/** The match clock over one alliance's counters. */
export function Practice({
  onOpenRun,
}: {
  onOpenRun(id: string): void;
}): ReactNode {
  const draft = useRunDraft();
  const { mode, loaded } = useStore(useSetUpStore());
  const started = useDraftState(draft, ({ values }) => values.timer);
  const unstarted = useMemo(() => freshRun(mode), [mode]);
  const timer = useTimer(draft.season, started ?? unstarted, (run) =>
    draft.edit({
      timer: run,
      startedAt: draft.read().values.startedAt ?? new Date().toISOString(),
    }),
  );
  if (!loaded) return null;

  const { status, period } = timer;
  const paused = status === "paused";
  return (
    <Pane
      width="list"
      scroll={false}
      // Undo and Pause are at the top, where a thumb that taps without looking won't find them.
      top={
        <Row style={styles.clockBar}>
          <UndoButton draft={draft} />
          <View style={styles.clock}>
            <TimerFace timer={timer} />
          </View>
          <IconButton
            icon={paused ? "play_arrow" : "pause"}
            label={paused ? "Resume" : "Pause"}
            disabled={!paused && status !== "running"}
            onPress={paused ? timer.start : timer.pause}
          />
        </Row>
      }
      footer={<RunFooter draft={draft} status={status} onStart={timer.start} />}
    >
      <DraftNotice draft={draft} continued style={styles.notice} />
      <RunKeys draft={draft} period={period}>
        {status === "ready" && <NextRun onOpenRun={onOpenRun} />}
      </RunKeys>
    </Pane>
  );
}

const styles = StyleSheet.create({
  clockBar: { marginHorizontal: -10, marginTop: -6, gap: 4 },
  clock: { flex: 1 },
  notice: { margin: 6 },
});
