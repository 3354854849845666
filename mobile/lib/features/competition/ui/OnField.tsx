import { labelOf } from "@toolbox/rules/records";
import {
  onFieldEdits,
  venueDay,
  type Timetable,
} from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { serverNow } from "../../../sync/serverNow";
import { useWorkspace } from "../../../workspace/hooks";
import { expectedText } from "../timeWords";

type Props = { timetable: Timetable | undefined; matchId: string | undefined };

/** One tap tells the whole team where the competition has got to. It shows only on the competition's days. */
export function OnFieldButton({ timetable, matchId }: Props): ReactNode {
  const { engine } = useWorkspace();
  const now = useNow(60_000);
  const slot = timetable?.slots.find(({ match }) => match.id === matchId);
  // A recorded match can be on the field only as a replay, which says nothing of the delay.
  if (!timetable || !slot || slot.isRecorded) return null;
  if (!timetable.days.includes(venueDay(now, timetable.competition.timeZone)))
    return null;
  const words = `${labelOf(slot.match)} is on the field`;
  return (
    <Button
      variant="plain"
      icon="flag"
      label={`${words} now`}
      maxFontSizeMultiplier={1.3}
      onPress={async () =>
        showToast(
          words,
          await engine.saveBatch(
            onFieldEdits(timetable, slot, serverNow(engine)),
          ),
        )
      }
    />
  );
}

/** When a match that is still to come should start, if the line-up gives it a time. */
export function ExpectedStart({ timetable, matchId }: Props): ReactNode {
  const now = useNow(60_000);
  const slot = timetable?.slots.find(({ match }) => match.id === matchId);
  if (!slot?.expected || slot.played) return null;
  const timeZone = timetable?.competition.timeZone;
  return (
    <Txt>{`Starts ${expectedText(slot.expected, { ...slot, timeZone }, now)}`}</Txt>
  );
}
