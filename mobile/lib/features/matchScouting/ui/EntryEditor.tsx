import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { RowsCard } from "../../../components/RowsCard";
import { Timeline, TimelineKey } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import type { DraftForm } from "../../../editing/useDraftForm";
import { useRecords, useSeason } from "../../../workspace/hooks";
import type { EntryDraft, EntryValues } from "../form";
import { ClockCorrection } from "./ClockCorrection";
import { EndedEarly } from "./EndedEarly";
import { EventDialog } from "./EventDialog";
import { EventList } from "./EventList";
import { Marks } from "./Marks";
import { LevelFields, MatchFields, RobotChoice } from "./MatchFields";
import { StartPosition } from "./StartPosition";

const ratings = [
  { value: undefined, label: "None" },
  ...[1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) })),
];

/** Everything about an entry that can be changed, for the review and for later edits. */
export function EntryEditor({
  draft,
  form: { control, values, errorOf },
  moreMarks,
}: {
  draft: EntryDraft;
  form: DraftForm<EntryValues>;
  moreMarks?: ReactNode;
}): ReactNode {
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  const onChange = draft.edit;
  const [picked, setPicked] = useState<number>();
  const [correcting, setCorrecting] = useState(false);
  const competitions = useRecords("competitions").filter(
    ({ seasonId }) => seasonId === season.id,
  );
  return (
    <>
      <EndedEarly season={season} form={values} onChange={onChange} />
      {!values.noShow && (
        <View>
          <Timeline season={season} entry={values} />
          <TimelineKey season={season} events={values.events} />
          <Button
            variant="plain"
            icon="timer"
            label="Correct the clock"
            onPress={() => setCorrecting(true)}
          />
        </View>
      )}
      <Segments
        label="Driver rating (5 is best)"
        options={ratings}
        value={values.driverRating}
        onChange={(driverRating) => onChange({ driverRating })}
      />
      <Segments
        label="Defence rating (5 is best)"
        options={ratings}
        value={values.defenseRating}
        onChange={(defenseRating) => onChange({ defenseRating })}
      />
      <FormField control={control} name="comments" label="Comments" multiline />
      <BelowTheFold>
        <Txt kind="label">Where it started, seen from the audience</Txt>
        <StartPosition
          season={season}
          value={values.startPosition}
          onChange={(startPosition) => onChange({ startPosition })}
        />
        <Card heading="Events">
          <EventList
            season={season}
            events={values.events}
            onPick={setPicked}
          />
          <Button
            icon="add"
            label="Add an event"
            onPress={() => setPicked(-1)}
          />
        </Card>
        <Txt kind="heading" role="heading">
          Match and team
        </Txt>
        <MatchFields form={values} onChange={onChange} errorOf={errorOf} />
        <RobotChoice form={values} onChange={onChange} />
        <LevelFields form={values} onChange={onChange} />
        {competitions.length > 0 && (
          <Segments
            label="Competition"
            value={values.competitionId}
            onChange={(competitionId) => onChange({ competitionId })}
            options={[
              { value: undefined, label: "No competition" },
              ...competitions.map(({ id, name }) => ({
                value: id,
                label: name,
              })),
            ]}
          />
        )}
        <RowsCard>
          <Marks form={values} onChange={onChange} />
          {moreMarks}
          <CheckRow
            label="Unfinished"
            detail="I missed part of the match. It is left out of averages."
            checked={values.unfinished}
            onChange={(unfinished) => onChange({ unfinished })}
          />
        </RowsCard>
      </BelowTheFold>
      {correcting && (
        <ClockCorrection
          season={season}
          entry={values}
          onChange={onChange}
          onClose={() => setCorrecting(false)}
        />
      )}
      {picked !== undefined && (
        <EventDialog
          season={season}
          events={values.events}
          index={picked}
          onChange={(events) => onChange({ events })}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
