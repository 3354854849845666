import { periodStarts } from "@toolbox/rules/clock";
import {
  eventLabel,
  hasStarted,
  isRunOver,
  runElapsed,
} from "@toolbox/rules/scouting";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Timeline } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import type { LiveRun } from "../liveRun";

/** "Tele-op starts now" is one tap away for this long on each side of the expected start. */
const correctionSeconds = 15;

const words = { maxFontSizeMultiplier: 1.1 };

function Progress({ live: { season, moment } }: { live: LiveRun }): ReactNode {
  const events = useStore(moment, (at) => at.events);
  const last = events.at(-1);
  return (
    <>
      <Timeline season={season} entry={{ events }} height={26} hideAxis />
      <Txt {...words} kind="label" numberOfLines={1}>
        {last
          ? `${eventLabel(season, last)} · ${counted(events.length, "event")}`
          : "Tap what the robot does"}
      </Txt>
    </>
  );
}

/** What has been recorded, or why a tap wasn't, beside what the clock calls for. */
export function LiveStrip({ live }: { live: LiveRun }): ReactNode {
  const { season, moment } = live;
  const writeError = useDraftState(live.draft, (state) => state.writeError);
  const refusal = useStore(moment, (at) => at.refusal);
  const over = useStore(moment, ({ run, now }) => isRunOver(season, run, now));
  const jumped = useStore(moment, ({ run }) => run.jump !== undefined);
  const nearTeleop = useStore(
    moment,
    ({ run, now }) =>
      hasStarted(run) &&
      Math.abs(runElapsed(run, now) - periodStarts(season).teleop) <
        correctionSeconds,
  );
  const warning = writeError
    ? `The app can't store taps. ${writeError}`
    : (refusal ?? (jumped && "Did the phone's clock jump?"));
  return (
    <View style={styles.strip}>
      <View style={styles.fill}>
        {warning ? (
          <Txt
            {...words}
            kind="badge"
            role="alert"
            color={colors.text.error}
            numberOfLines={3}
          >
            {warning}
          </Txt>
        ) : (
          <Progress live={live} />
        )}
      </View>
      {jumped && (
        <Button
          {...words}
          label="Still playing"
          onPress={() => live.step({ type: "stillPlaying" })}
        />
      )}
      {over && (
        <Button {...words} variant="accent" label="Review" onPress={live.end} />
      )}
      {nearTeleop && !over && (
        <Button
          {...words}
          label="Tele-op starts now"
          onPress={() => live.step({ type: "teleopNow" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A fixed height, so that nothing shown here moves the zones.
  strip: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.label,
    paddingHorizontal: 6,
    paddingTop: 4,
    overflow: "hidden",
  },
});
