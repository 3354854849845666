import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { hideToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { haptic } from "../../../device/haptics";
import { useHoldScreen } from "../../../device/holdScreen";
import { useStayAwake } from "../../../device/stayAwake";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useSeason } from "../../../workspace/hooks";
import { entryKind } from "../form";
import { openLiveRun } from "../liveRun";
import { useScoutSettings } from "../scoutSettings";
import { LiveBar, phaseName } from "./LiveBar";
import { LiveDialogs, type LiveDialog } from "./LiveDialogs";
import { LiveStrip } from "./LiveStrip";
import { Zones } from "./Zones";

export function Live({ onLeave }: { onLeave(): void }): ReactNode {
  useStayAwake();
  const draft = useDraft(entryKind);
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  const turn = useStore(useScoutSettings(), (state) => state.turn);
  const live = useMemo(() => openLiveRun(draft, season), [draft, season]);
  useEffect(() => live.follow(), [live]);
  const [dialog, setDialog] = useState<LiveDialog>();
  const { landscape } = useBreakpoint();
  const started = useStore(
    live.moment,
    ({ run }) => run.startedAt !== undefined,
  );
  useHoldScreen(started, () => setDialog("stop"));
  const phase = useStore(live.moment, (at) => phaseName(season, at));
  useEffect(() => {
    if (started) haptic("heavy");
  }, [phase, started]);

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
        <Zones live={live} landscape={landscape} turn={turn} />
        {!started && (
          <View style={styles.cover}>
            <View style={styles.start}>
              <Txt center>
                Start when the field clock does. One tap on a number records a
                whole volley.
              </Txt>
              <Button
                variant="plain"
                label="Change match or team"
                onPress={() => draft.edit({ step: "setup" })}
              />
              <Button
                variant="accent"
                icon="play_arrow"
                label="Start match"
                onPress={() => {
                  // A toast would hide the clock.
                  hideToast();
                  live.step({ type: "start" });
                }}
              />
            </View>
          </View>
        )}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "flex-end",
    padding: space.pageY,
    backgroundColor: "#00000060",
  },
  start: {
    width: "100%",
    maxWidth: widths.main,
    gap: space.label,
    padding: space.groups,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});
