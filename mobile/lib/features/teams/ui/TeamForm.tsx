import { teamScoutId, type TeamScout } from "@toolbox/rules/records";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { colors } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Confirm } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import {
  NEW,
  useDraft,
  useOpened,
  useUnsaved,
} from "../../../workspace/editing";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import {
  addTyped,
  draftOf,
  readDraft,
  readTeamNumber,
  textFields,
  type Answer,
  type PitDraft,
} from "../pitDraft";
import { usePitRecords } from "../useTeams";
import { PhotoField } from "./PhotoField";
import { QuestionField } from "./QuestionField";

/** `found` is the record that the typed number turned out to have, now merged into `draft`. */
type Typed = { number: string; draft: PitDraft; found?: TeamScout };
type Props = { teamNumber?: number };

/** A team's pit record. Without `teamNumber` it adds a team. */
export function TeamForm({ teamNumber }: Props): ReactNode {
  const { workspace } = useWorkspace();
  const id = teamNumber ? teamScoutId(workspace.id, teamNumber) : NEW;
  const loaded = useStore(useDraft("team-scouts", id), (state) => state.loaded);
  return loaded && <OpenForm teamNumber={teamNumber} draftKey={id} />;
}

function OpenForm({
  teamNumber,
  draftKey,
}: Props & { draftKey: string }): ReactNode {
  const { engine, workspace } = useWorkspace();
  const season = useSeason();
  const pits = usePitRecords();
  const pit = teamNumber ? pits.get(teamNumber) : undefined;
  const record = pit?.deleted ? undefined : pit;
  const opened = useOpened(
    "team-scouts",
    record,
    (): Typed => ({ number: String(teamNumber ?? ""), draft: draftOf(record) }),
    draftKey,
  );
  const [typed, setTyped] = useState(opened.value);
  const { number, draft, found } = typed;
  const seen = found ?? opened.seen ?? undefined;
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  // A team number alone is not worth a question on leaving.
  const dirty = JSON.stringify(draft) !== JSON.stringify(draftOf(seen));
  const { question, leave, problem } = useUnsaved(
    opened,
    dirty || opened.restored ? typed : opened.value,
  );

  const adding = !teamNumber && !seen;
  const team = readTeamNumber(number);
  const { fields, errors } = readDraft(draft, season.pitQuestions);
  const toFix = [
    !team.success && "Team number",
    ...textFields.map(({ name, label }) => errors[name] && label),
    ...season.pitQuestions.map(
      ({ key, label }) => errors[`gameData.${key}`] && label,
    ),
  ]
    .filter(Boolean)
    .join(", ");
  const change = (part: Partial<PitDraft>): void =>
    setTyped((held) => ({ ...held, draft: { ...held.draft, ...part } }));
  function answer(key: string, value: Answer | undefined): void {
    const gameData = { ...draft.gameData };
    if (value === undefined) delete gameData[key];
    else gameData[key] = value;
    change({ gameData });
  }

  async function save(): Promise<void> {
    setTried(true);
    if (!team.success) return;
    const stored = pits.get(team.data);
    if (!seen && stored && !stored.deleted) {
      if (!dirty)
        return teamNumber ? leave() : router.replace(`/teams/${team.data}`);
      return setTyped({
        number,
        draft: addTyped(stored, draft),
        found: stored,
      });
    }
    if (toFix) return;
    const id = teamScoutId(workspace.id, team.data);
    await engine.save(
      "team-scouts",
      id,
      { teamNumber: team.data, ...fields },
      seen ?? stored ?? null,
    );
    if (draft.photo?.picked) await engine.addPhoto(draft.photo.id, id);
    leave();
  }

  const texts = textFields.map(({ name, label, long }) => (
    <Field
      key={name}
      label={label}
      multiline={long}
      value={draft[name]}
      error={errors[name]}
      onChangeText={(text) => change({ [name]: text })}
    />
  ));
  return (
    <Screen
      title={adding ? "Add team" : `Team ${team.data}`}
      right={
        seen && (
          <IconButton
            icon="delete"
            label="Delete pit record"
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        <>
          <ErrorText>{problem}</ErrorText>
          {found && (
            <Txt role="alert" color={colors.stale}>
              This team already has a record. Here it is, with what you typed
              added. Check it, then save.
            </Txt>
          )}
          {tried && <ErrorText>{toFix && `To fix: ${toFix}`}</ErrorText>}
          <Button variant="accent" label="Save" onPress={save} />
        </>
      }
    >
      {opened.restored && <Txt>Your unsaved changes were kept.</Txt>}
      {adding && (
        <Field
          label="Team number"
          inputMode="numeric"
          value={number}
          error={tried ? team.error?.issues[0]?.message : undefined}
          onChangeText={(text) => setTyped({ ...typed, number: text })}
        />
      )}
      {texts.slice(0, -1)}
      {season.pitQuestions.map((asked) => (
        <QuestionField
          key={asked.key}
          question={asked}
          answer={draft.gameData[asked.key]}
          error={tried ? errors[`gameData.${asked.key}`] : undefined}
          onChange={(value) => answer(asked.key, value)}
        />
      ))}
      {texts.at(-1)}
      <PhotoField photo={draft.photo} onChange={(photo) => change({ photo })} />
      {seen && deleting && (
        <Confirm
          title={`Delete team ${seen.teamNumber}’s pit record?`}
          message="It goes for everyone in the workspace. The team’s match entries stay."
          action="Delete"
          onConfirm={() => engine.remove("team-scouts", seen.id).then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
      {question}
    </Screen>
  );
}
