import { hasStarted } from "@toolbox/rules/scouting";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { haptic } from "../../../device/haptics";
import { useHoldScreen } from "../../../device/holdScreen";
import { useStayAwake } from "../../../device/stayAwake";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { entryKind, type EntryDraft } from "../form";
import { openLiveRun } from "../liveRun";
import { useScoutSettings } from "../scoutSettings";
import { tapLogOf, type TapLog } from "../tapLog";
import { LiveBar } from "./LiveBar";
import { phaseName } from "./LiveClock";
import { LiveDialogs, type LiveDialog } from "./LiveDialogs";
import { LiveStrip } from "./LiveStrip";
import { Ready } from "./Ready";
import { Zones } from "./Zones";

type Props = { onLeave(): void };

function LiveMatch({
  draft,
  log,
  onLeave,
}: Props & { draft: EntryDraft; log: TapLog }): ReactNode {
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  const leftHanded = useStore(
    useScoutSettings(),
    (state) => !!state.leftHanded,
  );
  const live = useMemo(
    () => openLiveRun(draft, log, season),
    [draft, log, season],
  );
  useEffect(() => live.follow(), [live]);
  const [dialog, setDialog] = useState<LiveDialog>();
  const { landscape } = useBreakpoint();
  const started = useStore(live.moment, ({ run }) => hasStarted(run));
  useHoldScreen(started, () => setDialog("stop"));
  useEffect(
    () =>
      live.moment.subscribe((now, before) => {
        if (phaseName(season, now) !== phaseName(season, before))
          haptic("heavy");
      }),
    [live, season],
  );

  const strip = <LiveStrip live={live} />;
  return (
    <View style={styles.fill}>
      <LiveBar
        live={live}
        started={started}
        onLeave={() => {
          onLeave();
          draft.edit({ step: "setup" });
        }}
        onClock={() => setDialog("clock")}
        onStop={() => setDialog("stop")}
      >
        {landscape && strip}
      </LiveBar>
      {!landscape && strip}
      <View style={styles.fill}>
        <Zones live={live} landscape={landscape} leftHanded={leftHanded} />
        {!started && <Ready live={live} />}
      </View>
      <LiveDialogs
        open={dialog}
        live={live}
        onOpen={setDialog}
        onLeave={onLeave}
      />
    </View>
  );
}

export function Live({ onLeave }: Props): ReactNode {
  useStayAwake();
  const draft = useDraft(entryKind);
  const session = useWorkspace();
  const [log] = useState(() => tapLogOf(session));
  // Only a match that is under way has taps to read back.
  const [isResumed] = useState(() => hasStarted(draft.read().values.run));
  const isWaiting = useStore(log, ({ loaded }) => isResumed && !loaded);
  const failure = useStore(log, (state) => state.failure);
  if (isWaiting && failure) throw failure;
  return !isWaiting && <LiveMatch draft={draft} log={log} onLeave={onLeave} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
