import { matchEdit, matchRemovals } from "@toolbox/rules/competition";
import type { Competition } from "@toolbox/rules/records";
import {
  fromVenueClock,
  onVenueClock,
  startChange,
  timesFormSchema,
  type Slot,
  type TimesForm,
} from "@toolbox/rules/schedule";
import { useMemo, useState, type ReactNode } from "react";
import { IconButton } from "../../../components/Button";
import { ListRow } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraftForm } from "../../../editing/useDraftForm";
import { usePartDraft } from "../../../editing/usePartDraft";
import { useRecord, useWorkspace } from "../../../workspace/hooks";
import { MatchCard, type OpenMatch } from "../../matches";
import { suggestedStart } from "../useMatchForm";
import { TimeFields, timeLabels } from "./TimeFields";

export const timesDraftId = (matchId: string): string => `${matchId}-times`;

function timesOf(
  { timeZone }: Competition,
  { printed, match: { queueTime } }: Slot,
  suggested: number,
): TimesForm {
  return {
    startTime: onVenueClock(printed ?? suggested, timeZone),
    queueTime: queueTime
      ? onVenueClock(Date.parse(queueTime), timeZone)
      : undefined,
  };
}

type Props = {
  open: OpenMatch;
  onBriefing(): void;
  onTeams(): void;
  onSaved(): void;
};

/** The start and queue time of one of our matches in the line-up. */
export function ListedMatchEditor({
  open,
  onBriefing,
  onTeams,
  onSaved,
}: Props): ReactNode {
  const { stored, label, slot } = open;
  const { competition } = open.timetable;
  const [suggested] = useState(() => suggestedStart(Date.now()));
  const saved = useMemo(
    () => ({
      ...timesOf(competition, slot, suggested),
      competitionId: competition.id,
    }),
    [competition, slot, suggested],
  );
  const { draft, finish } = usePartDraft(
    "matches",
    timesDraftId(stored.id),
    saved,
  );
  const form = useDraftForm(draft, {
    schema: timesFormSchema,
    labels: timeLabels,
    async onSave({ startTime, queueTime }) {
      const atVenue = (time: string): number =>
        fromVenueClock(Date.parse(time), competition.timeZone);
      await finish(
        matchEdit(stored, {
          ...startChange(competition, slot, atVenue(startTime)),
          queueTime: queueTime
            ? new Date(atVenue(queueTime)).toISOString()
            : null,
        }),
        `${label}’s times saved`,
      );
      onSaved();
    },
  });
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} recordDeleted={stored.deleted} />
      <ClashNotice name="matches" record={useRecord("matches", stored.id)} />
      <MatchCard match={stored} />
      <Txt>{`From the line-up of ${competition.name}. Times are on the venue’s clock.`}</Txt>
      <TimeFields
        form={form}
        lateMinutes={slot.lateMinutes}
        onChange={draft.edit}
      />
      {!stored.deleted && (
        <RowsCard>
          <ListRow title="Briefing" onPress={onBriefing} />
          <ListRow title="Correct its teams" onPress={onTeams} />
        </RowsCard>
      )}
    </Pane>
  );
}

/** For a header. It asks first, since the match is more than a row of our schedule. */
export function DeleteListedMatch({
  open: { stored, label },
  onDeleted,
}: {
  open: OpenMatch;
  onDeleted(): void;
}): ReactNode {
  const { engine } = useWorkspace();
  const [asking, setAsking] = useState(false);
  async function remove(): Promise<void> {
    const edits = matchRemovals(engine.store.getState().records, [stored]);
    showToast(`${label} deleted`, await engine.saveBatch(edits));
    onDeleted();
  }
  return (
    <>
      <IconButton
        icon="delete"
        label="Delete match"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`Delete ${label} from the line-up?`}
          message="It leaves Matches and the standings too, for the whole team. Its entries stay."
          action="Delete"
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
