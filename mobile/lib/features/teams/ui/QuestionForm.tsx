import { ownQuestionKey } from "@toolbox/rules/pits";
import { pitQuestionSchema } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { CheckRow } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import { usePitQuestions } from "../../../workspace/usePitQuestions";
import { fieldLabels } from "../pitForm";
import {
  hasOptions,
  kindWords,
  questionFormSchema,
  questionKind,
} from "../questionForm";

export function QuestionForm({
  id,
  onSaved,
}: {
  id: string;
  onSaved(): void;
}): ReactNode {
  const draft = useDraft(questionKind, id);
  const { record, seasonId, values } = useDraftState(draft, (state) => state);
  const taken = usePitQuestions(seasonId)
    .filter(({ key }) => key !== ownQuestionKey({ id }))
    .map(({ label }) => label)
    .concat(Object.values(fieldLabels));
  const form = useDraftForm(draft, {
    schema: questionFormSchema(taken),
    labels: { label: "Question", options: "Choices" },
    onSave: (fields) => draft.save(fields).then(onSaved),
  });
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      <ClashNotice name="pit-questions" record={record} />
      <FormField
        control={form.control}
        name="label"
        label="Question"
        placeholder="Willing to play defence"
      />
      <View style={{ gap: space.label }}>
        <Txt kind="label">The answer is</Txt>
        {/* Answers that were given would not fit another kind. */}
        {record ? (
          <Txt>{kindWords[values.kind]}</Txt>
        ) : (
          <RowsCard>
            {pitQuestionSchema.shape.kind.options.map((kind) => (
              <CheckRow
                key={kind}
                role="radio"
                label={kindWords[kind]}
                checked={kind === values.kind}
                onChange={() => draft.edit({ kind })}
              />
            ))}
          </RowsCard>
        )}
      </View>
      {hasOptions(values.kind) && (
        <FormField
          control={form.control}
          name="options"
          label="Choices"
          hint="One a line."
          multiline
        />
      )}
    </Pane>
  );
}
