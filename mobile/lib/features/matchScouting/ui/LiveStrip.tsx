import { periodStarts } from "@toolbox/rules/clock";
import { eventLabel, isRunOver, runElapsed } from "@toolbox/rules/scouting";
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

function Progress({ live: { season, moment } }: { live: LiveRun }): ReactNode {
  const events = useStore(moment, (at) => at.events);
  const cursor = useStore(moment, ({ run, now }) =>
    Math.min(Math.floor(runElapsed(run, now)), periodStarts(season).end),
  );
  const last = events.at(-1);
  return (
    <>
      <Timeline
        season={season}
        entry={{ events, endedAt: cursor }}
        cursor={cursor}
        height={26}
        hideAxis
      />
      <Txt kind="badge" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {last
          ? `${eventLabel(season, last)} at ${last.t.toFixed(1)} s · ${counted(events.length, "event")}`
          : "Tap what the robot does"}
      </Txt>
    </>
  );
}

/** What has been recorded, or why a tap wasn't, beside the one action that the clock calls for. */
export function LiveStrip({ live }: { live: LiveRun }): ReactNode {
  const { season, moment } = live;
  const writeError = useDraftState(live.draft, (state) => state.writeError);
  const refusal = useStore(moment, (at) => at.refusal);
  const over = useStore(moment, ({ run, now }) => isRunOver(season, run, now));
  const nearTeleop = useStore(
    moment,
    ({ run, now }) =>
      run.startedAt !== undefined &&
      Math.abs(runElapsed(run, now) - periodStarts(season).teleop) <
        correctionSeconds,
  );
  const warning = writeError
    ? `The app can't store taps. ${writeError}`
    : refusal;
  return (
    <View style={styles.strip}>
      <View style={styles.fill}>
        {warning ? (
          <Txt
            kind="badge"
            role="alert"
            color={colors.text.error}
            numberOfLines={3}
            maxFontSizeMultiplier={1.1}
          >
            {warning}
          </Txt>
        ) : (
          <Progress live={live} />
        )}
      </View>
      {over ? (
        <Button
          variant="accent"
          label="Review"
          maxFontSizeMultiplier={1.3}
          onPress={live.end}
        />
      ) : (
        nearTeleop && (
          <Button
            label="Tele-op starts now"
            maxFontSizeMultiplier={1.1}
            onPress={() => live.step({ type: "teleopNow" })}
          />
        )
      )}
    </View>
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
});
