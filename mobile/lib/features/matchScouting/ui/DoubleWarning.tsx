import { matchLabel } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Txt } from "../../../components/Txt";
import type { EntryValues } from "../form";
import { useOtherEntries } from "../useOtherEntries";

/** Says so when the form's robot already has an entry in this match, other than the one with the id `own`. */
export function DoubleWarning({
  form,
  own,
}: {
  form: EntryValues;
  own?: string;
}): ReactNode {
  const team = parseWholeNumber(form.teamNumber);
  const other = useOtherEntries(form, own).find(
    (one) => one.teamNumber === team,
  );
  if (!other || form.replayed) return null;
  return (
    <Txt role="status" color={colors.stale} maxFontSizeMultiplier={1.4}>
      {`${other.scoutName || "Someone"} has already scouted ${team} in ${matchLabel(other)}. Two entries are averaged.`}
    </Txt>
  );
}
