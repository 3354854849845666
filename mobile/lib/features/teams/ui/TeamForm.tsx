import { autoAbilitiesOf, noAuto } from "@toolbox/rules/pits";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { useLargeText } from "../../../components/useLargeText";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { OldBesideNew } from "../../../editing/OldBesideNew";
import { useDraftState } from "../../../editing/useDraft";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { isCaptain } from "../../../workspace/identity";
import { drivetrains, fieldLabels, sizes, type Answer } from "../pitForm";
import { usePitForm, type PitFormProps } from "../usePitForm";
import { PhotoField } from "./PhotoField";
import { QuestionField } from "./QuestionField";
import { TextChoices } from "./TextChoices";

export function TeamForm({
  onAddQuestion,
  ...props
}: PitFormProps & { onAddQuestion(): void }): ReactNode {
  const { draft, formKey, form, questions, twice, saveUnder, backToForm } =
    usePitForm(props);
  const { record, seasonId, values } = useDraftState(draft, (state) => state);
  const season = useSeason(seasonId);
  const session = useWorkspace();
  const large = useLargeText();

  function answer(
    key: string,
    change: (answer: Answer | undefined) => Answer | undefined,
  ): void {
    const { answers } = draft.read().values;
    const { [key]: before, ...given } = answers[seasonId] ?? {};
    const after = change(before);
    if (after !== undefined) given[key] = after;
    draft.edit({ answers: { ...answers, [seasonId]: given } });
  }

  const text = (name: keyof typeof fieldLabels) => ({
    control: form.control,
    name,
    label: fieldLabels[name],
  });
  const editing = { draft, form };
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      <ClashNotice name="team-scouts" record={record} />
      <PhotoField
        formKey={formKey}
        photoUrl={values.photoUrl}
        onChange={(photoUrl) => draft.edit({ photoUrl })}
        onWork={form.waitFor}
      />
      <Row style={large ? styles.stacked : styles.sideBySide}>
        <FormField
          {...text("teamNumber")}
          inputMode="numeric"
          style={!large && styles.number}
        />
        <FormField {...text("teamName")} style={!large && styles.fill} />
      </Row>
      <FormField {...text("location")} />
      <TextChoices {...editing} name="drivetrain" choices={drivetrains} />
      <TextChoices {...editing} name="sizeInches" choices={sizes} />
      <TextChoices
        {...editing}
        name="autoNotes"
        choices={autoAbilitiesOf(season)}
        none={noAuto}
      />
      <BelowTheFold>
        {questions.map((question) => (
          <QuestionField
            key={question.key}
            season={season}
            question={question}
            answer={values.answers[seasonId]?.[question.key]}
            error={form.errorOf(`answers.${seasonId}.${question.key}`)}
            onChange={(change) => answer(question.key, change)}
          />
        ))}
        <FormField {...text("notes")} multiline />
        {isCaptain(session) && (
          <Button
            variant="plain"
            icon="add"
            label="Add a question of our own"
            onPress={onAddQuestion}
          />
        )}
      </BelowTheFold>
      {twice && (
        <OldBesideNew
          name="team-scouts"
          {...twice}
          cancel="Change the number"
          onSave={(fields) => saveUnder(twice.added.teamNumber, fields)}
          onClose={backToForm}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  sideBySide: { alignItems: "flex-start" },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  number: { width: 108 },
  fill: { flex: 1 },
});
