import { limits } from "@toolbox/rules/records";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useRecords, useSeason, useWorkspace } from "../../../workspace/hooks";
import { sameRobotReports } from "../entryLists";
import { changeOf, readForm } from "../form";
import { changeDraft, formTitle, useScoutingStore, type Draft } from "../store";
import { EntryEditor } from "./EntryEditor";

export function Review({
  draft: { id, seasonId, form },
}: {
  draft: Pick<Draft, "id" | "seasonId" | "form">;
}): ReactNode {
  const { engine, user } = useWorkspace();
  const season = useSeason(seasonId);
  const store = useScoutingStore();
  const { writeFailed, previous, draft } = useStore(store);
  const [discarding, setDiscarding] = useState(false);
  const replayed = draft?.replayed ?? false;
  const entries = useRecords("match-scouts");
  const { fields } = readForm(form);
  const earlier =
    fields && !fields.training
      ? sameRobotReports(entries, fields).filter(
          (entry) => entry.id !== id && entry.seasonId === seasonId,
        )
      : [];

  async function save(): Promise<void> {
    await engine.save("match-scouts", id, {
      ...changeOf(season, form),
      seasonId,
      scoutName: user.displayName.slice(0, limits.shortText),
    });
    if (replayed)
      for (const entry of earlier)
        await engine.patch("match-scouts", entry.id, { voided: true });
    const { level, competitionId } = form;
    void store.keep({
      draft: undefined,
      previous: form.training
        ? previous
        : { level, competitionId, matchNumber: Number(form.matchNumber) },
    });
    router.replace(`/entries/${id}`);
  }

  return (
    <Screen
      title="Review"
      right={
        <IconButton
          icon="delete"
          label="Discard this match"
          onPress={() => setDiscarding(true)}
        />
      }
      footer={<Button variant="accent" label="Save" onPress={save} />}
    >
      {fields && <Txt kind="heading">{formTitle(form)}</Txt>}
      {writeFailed && (
        <ErrorText>
          {
            "This phone can't store the match. Free some space, and keep the app open."
          }
        </ErrorText>
      )}
      {earlier.length > 0 && (
        <CheckRow
          label="This match was replayed"
          checked={replayed}
          onChange={(ticked) =>
            changeDraft(store, () => ({ replayed: ticked }))
          }
          detail="This robot was already scouted in this match. Tick to void the earlier reports; otherwise they are averaged with yours."
        />
      )}
      <EntryEditor
        season={season}
        form={form}
        onChange={(change) =>
          changeDraft(store, (draft) => ({
            form: { ...draft.form, ...change },
          }))
        }
      />
      {discarding && (
        <Confirm
          title="Discard this match?"
          message="Its events and comments will be lost."
          action="Discard"
          onConfirm={() => store.keep({ draft: undefined })}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
