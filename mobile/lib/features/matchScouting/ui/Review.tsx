import { limits, type MatchScout } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { IconButton } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { discardWithUndo } from "../../../editing/discard";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useContentsOf } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { sameRobotReports } from "../entryLists";
import { entryKind, formTitle } from "../form";
import { formSchema, type EntryFields } from "../formSchema";
import { useScoutSettings } from "../scoutSettings";
import { useEntryForm } from "../useEntryForm";
import { EntryEditor } from "./EntryEditor";

export function DiscardMatchButton(): ReactNode {
  const draft = useDraft(entryKind);
  return (
    <IconButton
      icon="delete"
      label="Discard this match"
      onPress={() => discardWithUndo(draft, "Match discarded")}
    />
  );
}

type Props = {
  /** The review follows straight on from its match, so it is no draft that came back. */
  continued: boolean;
  onSaved(id: string): void;
};

export function Review({ continued, onSaved }: Props): ReactNode {
  const { user } = useWorkspace();
  const draft = useDraft(entryKind);
  const settings = useScoutSettings();
  const { entries } = useContentsOf(
    useDraftState(draft, ({ values }) => values.competitionId),
  );
  const earlierThan = (fields: EntryFields | undefined): MatchScout[] =>
    fields && !fields.training
      ? sameRobotReports(entries, fields).filter(
          ({ seasonId }) => seasonId === draft.read().seasonId,
        )
      : [];

  const form = useEntryForm(draft, async (fields) => {
    const voided = draft.read().values.replayed ? earlierThan(fields) : [];
    const saved = await draft.save(
      { ...fields, scoutName: user.displayName.slice(0, limits.shortText) },
      {
        also: voided.map(({ id }) => ({
          name: "match-scouts",
          id,
          change: { voided: true },
        })),
      },
    );
    const { level, competitionId, matchNumber, play, training } = fields;
    if (!training)
      void settings.update({
        previous: { level, competitionId, matchNumber, play },
      });
    onSaved(saved.id);
  });
  const { values } = form;

  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} continued={continued} />
      <Txt kind="heading">{formTitle(values)}</Txt>
      {earlierThan(formSchema.safeParse(values).data).length > 0 && (
        <CheckRow
          label="This match was replayed"
          checked={values.replayed ?? false}
          onChange={(replayed) => draft.edit({ replayed })}
          detail="This robot was already scouted in this match. Tick to void the earlier reports; otherwise they are averaged with yours."
        />
      )}
      <EntryEditor draft={draft} form={form} />
    </Pane>
  );
}
