import { periodStarts } from "@toolbox/rules/clock";
import {
  eventLabel,
  isRunOver,
  runElapsed,
  runEvents,
  tapRefusal,
} from "@toolbox/rules/scouting";
import { useHoldScreen } from "../../device/holdScreen";
import { useStayAwake } from "../../device/stayAwake";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space, widths } from "../../colors";
import { Button } from "../../components/Button";
import { goBack, Screen } from "../../components/Screen";
import { Txt } from "../../components/Txt";
import { haptic } from "../../device/haptics";
import { useSeason } from "../../workspace/hooks";
import { changeDraft, useScoutingStore, type Draft } from "../store";
import { useLiveRun } from "../useLiveRun";
import { useMoment } from "../useMoment";
import { LiveBar, LiveTimeline, phaseName } from "./LiveBar";
import { LiveDialogs, type LiveDialog } from "./LiveDialogs";
import { Zones } from "./Zones";

/** "Tele-op starts now" is one tap away for this long on each side of the expected start. */
const correctionSeconds = 15;

export function Live({ draft }: { draft: Draft }): ReactNode {
  useStayAwake();
  const { run } = draft;
  const season = useSeason(draft.seasonId);
  const store = useScoutingStore();
  const { turn, writeFailed } = useStore(store);
  const { refusal, step, tap, end } = useLiveRun(season);
  const [dialog, setDialog] = useState<LiveDialog>();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const started = run.startedAt !== undefined;
  useHoldScreen(started, () => setDialog("stop"));
  const observed = useMemo(
    () => ({ events: runEvents(season, run) }),
    [season, run],
  );
  const { events } = observed;
  const phase = useMoment((now) => phaseName(season, run, now));
  const over = useMoment((now) => isRunOver(season, run, now));
  const nearTeleop = useMoment(
    (now) =>
      started &&
      Math.abs(runElapsed(run, now) - periodStarts(season).teleop) <
        correctionSeconds,
  );
  useEffect(() => {
    if (started) haptic("heavy");
  }, [phase, started]);

  const last = events.at(-1);
  const warning = writeFailed
    ? "This phone can't store taps. Free some space, and keep the app open."
    : refusal;
  const strip = (
    <View style={styles.strip}>
      <View style={styles.fill}>
        {!warning && (
          <LiveTimeline season={season} run={run} observed={observed} />
        )}
        <Txt
          role={warning ? "alert" : undefined}
          color={warning && colors.text.error}
          numberOfLines={warning ? 3 : 1}
          maxFontSizeMultiplier={1.1}
          kind="badge"
        >
          {warning ??
            (last
              ? `${eventLabel(season, last)} at ${last.t.toFixed(1)} s · ${events.length} in all`
              : "Tap what the robot does")}
        </Txt>
      </View>
      {over ? (
        <Button variant="accent" label="Review" onPress={end} />
      ) : (
        nearTeleop && (
          <Button
            label="Tele-op starts now"
            onPress={() => step({ type: "teleopNow" })}
          />
        )
      )}
    </View>
  );

  return (
    <Screen scroll={false}>
      <LiveBar
        season={season}
        draft={draft}
        onLeave={() => {
          goBack();
          changeDraft(store, () => ({ step: "setup" }));
        }}
        onUndo={() => step({ type: "undo" })}
        onClock={() => setDialog("clock")}
        onStop={() => setDialog("stop")}
      >
        {landscape && strip}
      </LiveBar>
      {!landscape && strip}
      <View style={styles.fill}>
        <Zones
          season={season}
          events={events}
          landscape={landscape}
          turn={turn}
          onTap={tap}
          isClosed={(key) =>
            started &&
            tapRefusal(season, run, { key, count: 1 }, Date.now(), events) !==
              undefined
          }
        />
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
                onPress={() => step({ type: "start" })}
              />
            </View>
          </View>
        )}
      </View>
      <LiveDialogs
        open={dialog}
        season={season}
        run={run}
        onOpen={setDialog}
        onStep={step}
        onEnd={end}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A fixed height, so that nothing shown here moves the zones.
  strip: {
    height: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: space.buttons,
    paddingHorizontal: 8,
    overflow: "hidden",
  },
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
