import { MINUTE, type TimesForm } from "@toolbox/rules/schedule";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { CheckRow } from "../../../components/Choices";
import { ErrorText, Txt } from "../../../components/Txt";
import { DateTimeInput } from "../../../device/dateTime";
import type { DateTimeProps } from "../../../device/dateTimeTypes";
import { delayText } from "../../competition";

export const timeLabels = { startTime: "Start time", queueTime: "Queue time" };

function TimeField({
  error,
  ...input
}: DateTimeProps & { error?: string }): ReactNode {
  return (
    <View style={{ gap: space.label }}>
      <Txt kind="label">{`${input.label} time`}</Txt>
      <DateTimeInput {...input} />
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

type Props = {
  form: { values: TimesForm; errorOf(path: string): string | undefined };
  lateMinutes: number;
  onChange(times: Partial<TimesForm>): void;
};

/** A match's start and queue time. Moving the start moves the queue time with it. */
export function TimeFields({ form, lateMinutes, onChange }: Props): ReactNode {
  const { startTime, queueTime } = form.values;
  // A browser's box has no value while it is half typed.
  const [lastStart, setLastStart] = useState(startTime);
  if (Number.isFinite(startTime) && startTime !== lastStart)
    setLastStart(startTime);
  return (
    <>
      <TimeField
        label="Start"
        value={startTime}
        error={form.errorOf("startTime")}
        onChange={(moved) =>
          onChange({
            startTime: moved,
            queueTime: queueTime && queueTime + (moved - lastStart || 0),
          })
        }
      />
      {lateMinutes !== 0 && (
        <Txt>{`Enter times as printed. The day runs ${delayText(lateMinutes)}, which is applied to them.`}</Txt>
      )}
      <CheckRow
        label="Set a time to queue"
        checked={queueTime !== undefined}
        onChange={(on) =>
          onChange({ queueTime: on ? lastStart - 10 * MINUTE : undefined })
        }
      />
      {queueTime !== undefined && (
        <TimeField
          label="Queue"
          value={queueTime}
          error={form.errorOf("queueTime")}
          onChange={(moved) => onChange({ queueTime: moved })}
        />
      )}
    </>
  );
}
