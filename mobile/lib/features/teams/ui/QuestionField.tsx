import type { PitQuestion } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { CheckRow, Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import { answerText, type Answer } from "../pitForm";

type Props = {
  question: PitQuestion;
  answer: Answer | undefined;
  error?: string;
  onChange(answer: Answer | undefined): void;
};

/** One of the season's pit questions. Tapping the chosen segment again leaves it unanswered. */
export function QuestionField({
  question,
  answer,
  error,
  onChange,
}: Props): ReactNode {
  const { label, kind, options = [] } = question;
  if (kind === "toggle" || kind === "choice") {
    const values: Answer[] = kind === "toggle" ? [true, false] : options;
    return (
      <Segments
        label={label}
        options={values.map((value) => ({ value, label: answerText(value) }))}
        value={answer}
        onChange={(value) => onChange(value === answer ? undefined : value)}
      />
    );
  }
  if (kind === "multi") {
    const held = Array.isArray(answer) ? answer : [];
    return (
      <View role="group" aria-label={label} style={{ gap: space.label }}>
        <Txt kind="label">{label}</Txt>
        {options.map((option) => (
          <CheckRow
            key={option}
            label={option}
            checked={held.includes(option)}
            onChange={(checked) => {
              // An option that the Season record has since dropped stays in the answer.
              const next = [...new Set([...options, ...held])].filter(
                (other) => (other === option ? checked : held.includes(other)),
              );
              onChange(next.length > 0 ? next : undefined);
            }}
          />
        ))}
      </View>
    );
  }
  return (
    <Field
      label={label}
      inputMode={kind === "number" ? "decimal" : "text"}
      value={answerText(answer)}
      error={error}
      onChangeText={(text) => onChange(text || undefined)}
    />
  );
}
