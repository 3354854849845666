import { fieldClockAt, formatClock } from "@toolbox/rules/clock";
import type { Season } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { CheckRow } from "../../../components/Choices";
import { Txt } from "../../../components/Txt";
import type { FormProps } from "../form";

const answers = [
  {
    value: true,
    label: "The robot did nothing more",
    detail: "It counts as a whole match.",
  },
  {
    value: false,
    label: "I stopped watching",
    detail: "It counts until the team has a whole entry.",
  },
];

/** Asks why a match was ended before the buzzer, if it was. */
export function EndedEarly({
  season,
  form,
  onChange,
}: FormProps & { season: Season }): ReactNode {
  if (form.endedAt === undefined || form.noShow) return null;
  const left = formatClock(fieldClockAt(season, form.endedAt));
  const question = `You ended with ${left} to go. Why?`;
  return (
    <View role="radiogroup" aria-label={question} style={styles.box}>
      <Txt kind="control">{question}</Txt>
      {answers.map(({ value, label, detail }) => (
        <CheckRow
          key={label}
          role="radio"
          label={label}
          detail={detail}
          checked={form.didNothingMore === value}
          onChange={() => onChange({ didNothingMore: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.label } });
