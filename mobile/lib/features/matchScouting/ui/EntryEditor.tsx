import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { Timeline } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import { useRecords } from "../../../workspace/hooks";
import { readForm, type FormProps } from "../form";
import { EventDialog } from "./EventDialog";
import { EventList } from "./EventList";
import { Marks } from "./Marks";
import { MatchFields } from "./MatchFields";
import { StartPosition } from "./StartPosition";

const ratings = [
  { value: undefined, label: "None" },
  ...[1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) })),
];

/** Everything about an entry that can be changed, for the review and for later edits. */
export function EntryEditor({
  season,
  form,
  onChange,
}: FormProps & { season: Season }): ReactNode {
  const [picked, setPicked] = useState<number>();
  const { errors } = readForm(form);
  const competitions = useRecords("competitions").filter(
    ({ seasonId }) => seasonId === season.id,
  );
  return (
    <>
      <Timeline season={season} entry={form} />
      <Segments
        label="Driver rating (5 is best)"
        options={ratings}
        value={form.driverRating}
        onChange={(driverRating) => onChange({ driverRating })}
      />
      <Segments
        label="Defence rating (5 is best)"
        options={ratings}
        value={form.defenseRating}
        onChange={(defenseRating) => onChange({ defenseRating })}
      />
      <Field
        label="Comments"
        multiline
        value={form.comments}
        error={errors.comments}
        onChangeText={(comments) => onChange({ comments })}
      />
      <BelowTheFold>
        <Card heading="Events">
          <EventList season={season} events={form.events} onPick={setPicked} />
          <Button
            icon="add"
            label="Add an event"
            onPress={() => setPicked(-1)}
          />
        </Card>
        <Txt kind="heading" role="heading">
          Match and team
        </Txt>
        <MatchFields form={form} onChange={onChange} errors={errors} />
        {competitions.length > 0 && (
          <Segments
            label="Competition"
            value={form.competitionId}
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
        <Marks form={form} onChange={onChange} />
        <CheckRow
          label="Unfinished"
          detail="I missed part of the match. It is left out of averages."
          checked={form.unfinished}
          onChange={(unfinished) => onChange({ unfinished })}
        />
        <Txt kind="label">Start position, seen from the audience</Txt>
        <StartPosition
          season={season}
          value={form.startPosition}
          onChange={(startPosition) => onChange({ startPosition })}
        />
      </BelowTheFold>
      {picked !== undefined && (
        <EventDialog
          season={season}
          events={form.events}
          index={picked}
          onChange={(events) => onChange({ events })}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
