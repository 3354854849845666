import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { goBack, Screen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { haptic } from "../../../device/haptics";
import { useHoldScreen } from "../../../device/holdScreen";
import { useStayAwake } from "../../../device/stayAwake";
import { useSeason } from "../../../workspace/hooks";
import type { EntryForm } from "../form";
import { openLiveRun } from "../liveRun";
import { changeDraft, useScoutingStore } from "../store";
import { LiveBar, phaseName } from "./LiveBar";
import { LiveDialogs, type LiveDialog } from "./LiveDialogs";
import { LiveStrip } from "./LiveStrip";
import { Zones } from "./Zones";

export function Live({
  seasonId,
  form,
}: {
  seasonId: string;
  form: EntryForm;
}): ReactNode {
  useStayAwake();
  const season = useSeason(seasonId);
  const store = useScoutingStore();
  const turn = useStore(store, (state) => state.turn);
  const live = useMemo(() => openLiveRun(store, season), [store, season]);
  useEffect(() => live.follow(), [live]);
  const [dialog, setDialog] = useState<LiveDialog>();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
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
    <Screen scroll={false}>
      <LiveBar
        live={live}
        form={form}
        started={started}
        onLeave={() => {
          goBack();
          changeDraft(store, () => ({ step: "setup" }));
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
                onPress={() => changeDraft(store, () => ({ step: "setup" }))}
              />
              <Button
                variant="accent"
                icon="play_arrow"
                label="Start match"
                onPress={() => live.step({ type: "start" })}
              />
            </View>
          </View>
        )}
      </View>
      <LiveDialogs open={dialog} live={live} onOpen={setDialog} />
    </Screen>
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
