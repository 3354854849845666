import {
  fieldClockAt,
  formatClock,
  periodAt,
  periodNames,
} from "@toolbox/rules/clock";
import { hasStarted, isRunOver, runElapsed } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { colors } from "../../../colors";
import { Txt } from "../../../components/Txt";
import type { LiveRun, Moment } from "../liveRun";

type Props = { live: LiveRun };

export function phaseName(season: Season, { run, now }: Moment): string {
  if (!hasStarted(run)) return "Ready";
  return isRunOver(season, run, now)
    ? "Match over"
    : periodNames[periodAt(season, runElapsed(run, now))];
}

/** Digits that can be read at arm's length. */
export function LargeDigits({ children }: { children: string }): ReactNode {
  return (
    <Txt
      kind="count"
      center
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={styles.digits}
    >
      {children}
    </Txt>
  );
}

function Time({ live: { season, moment } }: Props): ReactNode {
  const time = useStore(moment, ({ run, now }) =>
    formatClock(fieldClockAt(season, runElapsed(run, now))),
  );
  return <LargeDigits>{time}</LargeDigits>;
}

/** The period, over the time that the field's display shows. */
export function LiveClock({ live }: Props): ReactNode {
  const phase = useStore(live.moment, (at) => phaseName(live.season, at));
  return (
    <>
      <Txt kind="label" center maxFontSizeMultiplier={1.1}>
        {phase}
      </Txt>
      <Time live={live} />
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 42, lineHeight: 50, color: colors.text.white },
});
