import type { PitQuestion, Season } from "@toolbox/rules/season";
import { answerText } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { Chips } from "../../../components/Chips";
import { Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import { choiceLabel, stepped, type Answer } from "../pitForm";
import { Stepper } from "./Stepper";

type Props = {
  season: Season;
  question: PitQuestion;
  answer: Answer | undefined;
  error?: string;
  /** `change` gets the latest answer, so that quick taps all count. */
  onChange(change: (answer: Answer | undefined) => Answer | undefined): void;
};

const listOf = (answer: Answer | undefined): string[] =>
  typeof answer === "string" ? [answer] : Array.isArray(answer) ? answer : [];

/** One pit question. Tapping the chosen segment again leaves it unanswered. */
export function QuestionField({
  season,
  question,
  answer,
  error,
  onChange,
}: Props): ReactNode {
  const { key, label, kind } = question;
  // An option that the question has since dropped stays in the answer.
  const options = [
    ...new Set([...(question.options ?? []), ...listOf(answer)]),
  ];
  const text = answerText(answer);
  const onType = (typed: string): void => onChange(() => typed || undefined);
  if (kind === "toggle" || kind === "choice") {
    const values: Answer[] = kind === "toggle" ? [true, false] : options;
    return (
      <Segments
        label={label}
        options={values.map((value) => ({
          value,
          label: choiceLabel(season, key, answerText(value)),
        }))}
        value={answer}
        onChange={(value) =>
          onChange((now) => (value === now ? undefined : value))
        }
      />
    );
  }
  if (kind === "multi")
    return (
      <View style={{ gap: space.label }}>
        <Txt kind="label">{label}</Txt>
        <Chips
          label={label}
          options={options}
          chosen={listOf(answer)}
          onChange={(option, on) =>
            onChange((now) => {
              const next = options.filter((other) =>
                other === option ? on : listOf(now).includes(other),
              );
              return next.length > 0 ? next : undefined;
            })
          }
        />
      </View>
    );
  return kind === "number" ? (
    <Stepper
      {...{ label, text, error, onType }}
      onStep={(by) => onChange((now) => stepped(now, by))}
    />
  ) : (
    <Field label={label} value={text} error={error} onChangeText={onType} />
  );
}
