import type { MatchEvent } from "@toolbox/rules/records";
import {
  findRecordable,
  parseSeconds,
  placeEvent,
  recordables,
  removeEvent,
} from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { showToast } from "../../../components/Toast";

type Props = {
  season: Season;
  events: MatchEvent[];
  /** The event to change, or -1 to add one. */
  index: number;
  onChange(events: MatchEvent[]): void;
  onClose(): void;
};

export function EventDialog({
  season,
  events,
  index,
  onChange,
  onClose,
}: Props): ReactNode {
  const event = events[index];
  const [key, setKey] = useState(event?.key);
  const [chosenCount, setCount] = useState(event?.count ?? 1);
  const [time, setTime] = useState(String(event?.t ?? ""));
  const action = findRecordable(season, key ?? "");
  const most = action?.maxCount ?? 1;
  const count = Math.min(chosenCount, most);
  function finish(next: MatchEvent[]): void {
    onChange(next);
    onClose();
  }
  function apply(): void {
    if (!key) throw new Error("Choose an action.");
    const result = placeEvent(
      season,
      events,
      { key, count, t: parseSeconds(time) },
      index,
    );
    if ("problem" in result) throw new Error(result.problem);
    finish(result.events);
  }
  return (
    <Dialog
      title={event ? "Change event" : "Add an event"}
      onClose={onClose}
      dismiss="Cancel"
      actions={
        <>
          <Button variant="accent" label="Done" onPress={apply} />
          {event && (
            <Button
              variant="danger"
              label="Delete event"
              onPress={() => {
                finish(removeEvent(events, index));
                showToast("Event deleted", () => onChange(events));
              }}
            />
          )}
        </>
      }
    >
      <Field
        label="Seconds from the start"
        inputMode="decimal"
        value={time}
        onChangeText={setTime}
      />
      <Segments
        label="Action"
        options={recordables(season).map(({ key: value, label }) => ({
          value,
          label,
        }))}
        value={key}
        onChange={setKey}
      />
      {most > 1 && (
        <Segments
          label={action?.options ? "Which" : "How many"}
          value={count}
          onChange={setCount}
          options={Array.from({ length: most }, (_, place) => ({
            value: place + 1,
            label: action?.options?.[place] ?? String(place + 1),
          }))}
        />
      )}
    </Dialog>
  );
}
