import { teamScoutId } from "@toolbox/rules/records";
import { sameValue } from "@toolbox/rules/merge";
import { useMemo, useState, type ReactNode } from "react";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { OldBesideNew } from "../../../editing/OldBesideNew";
import { NEW } from "../../../editing/types";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import type { Change } from "../../../sync/types";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import {
  pitFormSchema,
  pitKind,
  textFields,
  type Answer,
  type PitFields,
} from "../pitForm";
import { usePitRecords } from "../useTeams";
import { PhotoField } from "./PhotoField";
import { QuestionField } from "./QuestionField";

type Props = {
  /** Without one it adds a team. */
  teamNumber?: number;
  /** The number may have been corrected. */
  onSaved(teamNumber: number): void;
  /** Nothing was typed but the number of a team that has a record. */
  onFound(teamNumber: number): void;
};

export function TeamForm({ teamNumber, onSaved, onFound }: Props): ReactNode {
  const { workspace } = useWorkspace();
  const id = teamNumber ? teamScoutId(workspace.id, teamNumber) : NEW;
  const draft = useDraft(pitKind, id, () => ({
    teamNumber: String(teamNumber ?? ""),
  }));
  const { record, seasonId, values } = useDraftState(draft, (state) => state);
  const season = useSeason(seasonId);
  const pits = usePitRecords();
  /** Set while what was typed is shown beside the record that its number already has. */
  const [added, setAdded] = useState<PitFields>();
  const existing = added && pits.get(added.teamNumber);

  /** A record's id comes from its number, so correcting the number moves the record. */
  async function saveUnder(
    number: number,
    fields: Change<"team-scouts">,
  ): Promise<void> {
    const as = teamScoutId(workspace.id, number);
    const moves = record !== undefined && as !== id;
    const { undo } = await draft.save(fields, {
      as,
      also: moves
        ? [{ name: "team-scouts", id, change: { deleted: true } }]
        : [],
    });
    if (moves || existing) showToast(`Saved as team ${number}`, undo);
    setAdded(undefined);
    onSaved(number);
  }

  const form = useDraftForm(draft, {
    schema: useMemo(() => pitFormSchema(season), [season]),
    labels: Object.fromEntries([
      ["teamNumber", "Team number"],
      ...textFields.map(({ name, label }) => [name, label]),
      ...season.pitQuestions.map(({ key, label }) => [
        `answers.${seasonId}.${key}`,
        label,
      ]),
    ]),
    onSave(fields) {
      const other =
        fields.teamNumber !== teamNumber && pits.get(fields.teamNumber);
      if (!other) return saveUnder(fields.teamNumber, fields);
      const onlyNumber =
        !record && sameValue({ ...fields, teamNumber: "" }, pitKind.blank);
      if (!onlyNumber || other.deleted) return setAdded(fields);
      draft.discard();
      onFound(fields.teamNumber);
    },
  });

  function answer(key: string, value: Answer | undefined): void {
    const { answers } = draft.read().values;
    const given = { ...answers[seasonId] };
    if (value === undefined) delete given[key];
    else given[key] = value;
    draft.edit({ answers: { ...answers, [seasonId]: given } });
  }

  const texts = textFields.map(({ name, label, long }) => (
    <FormField
      key={name}
      control={form.control}
      name={name}
      label={label}
      multiline={long}
    />
  ));
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      <ClashNotice name="team-scouts" record={record} />
      <FormField
        control={form.control}
        name="teamNumber"
        label="Team number"
        inputMode="numeric"
      />
      {texts.slice(0, -1)}
      {season.pitQuestions.map((question) => (
        <QuestionField
          key={question.key}
          question={question}
          answer={values.answers[seasonId]?.[question.key]}
          error={form.errorOf(`answers.${seasonId}.${question.key}`)}
          onChange={(value) => answer(question.key, value)}
        />
      ))}
      {texts.at(-1)}
      <PhotoField
        formKey={`${workspace.id}/${id}`}
        photoUrl={values.photoUrl}
        onChange={(photoUrl) => draft.edit({ photoUrl })}
        onWork={form.waitFor}
      />
      {existing && (
        <OldBesideNew
          name="team-scouts"
          existing={existing}
          added={added}
          cancel="Change the number"
          onSave={(fields) => saveUnder(added.teamNumber, fields)}
          onClose={() => setAdded(undefined)}
        />
      )}
    </Pane>
  );
}
