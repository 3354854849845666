import { replayEdits } from "@toolbox/rules/matches";
import { limits } from "@toolbox/rules/records";
import { hasStarted, movedTime } from "@toolbox/rules/scouting";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../../components/Button";
import { Pane } from "../../../components/Pane";
import { hideToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { discardWithUndo } from "../../../editing/discard";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { entryKind, formTitle } from "../form";
import { returnToMatch } from "../liveRun";
import { useEntryForm } from "../useEntryForm";
import { useOtherEntries } from "../useOtherEntries";
import { noteSaving } from "../useScoutingStep";
import { DoubleWarning } from "./DoubleWarning";
import { EntryEditor } from "./EntryEditor";
import { ReplayMark } from "./Marks";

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
  const { user, engine } = useWorkspace();
  const draft = useDraft(entryKind);
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));

  const form = useEntryForm(draft, async (fields) => {
    const { records, clockOffset } = engine.store.getState();
    const entry = {
      ...fields,
      // Starts are compared between phones, so they are kept on the server's clock.
      startedAt: movedTime(fields.startedAt, clockOffset),
      scoutName: user.displayName.slice(0, limits.shortText),
    };
    const createdAt = new Date(Date.now() + clockOffset).toISOString();
    const also =
      draft.read().values.replayed && !entry.training
        ? replayEdits(
            records,
            { ...entry, seasonId: season.id, createdAt },
            "replay",
            Date.parse(createdAt),
          )
        : [];
    const saving = draft.save(entry, { also });
    noteSaving(saving);
    onSaved((await saving).id);
  });
  const { values } = form;
  const mayBeReplay = useOtherEntries(values).some(
    ({ teamNumber, createdAt, noShow }) =>
      teamNumber === parseWholeNumber(values.teamNumber) ||
      (!noShow && createdAt < (values.startedAt ?? "")),
  );
  const replayMark = <ReplayMark form={values} onChange={draft.edit} />;

  return (
    <Pane
      footer={
        <>
          <DoubleWarning form={values} />
          <SaveButton form={form} />
        </>
      }
    >
      <DraftNotice draft={draft} continued={continued} />
      <Txt kind="heading">{formTitle(values)}</Txt>
      {hasStarted(values.run) && (
        <Button
          icon="play_arrow"
          label="Return to the match"
          onPress={() => {
            // An Undo from the review would change what the match has since replaced.
            hideToast();
            returnToMatch(draft, season);
          }}
        />
      )}
      {mayBeReplay && replayMark}
      <EntryEditor
        draft={draft}
        form={form}
        moreMarks={!mayBeReplay && replayMark}
      />
    </Pane>
  );
}
