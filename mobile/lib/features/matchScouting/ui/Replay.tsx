import type { MatchScout } from "@toolbox/rules/records";
import {
  fieldClockAt,
  formatClock,
  periodAt,
  periodNames,
  periodStarts,
} from "@toolbox/rules/clock";
import { estimatedScore, eventLabel } from "@toolbox/rules/scouting";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { Button, IconButton } from "../../../components/Button";
import { Card, Empty, Row } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Timeline } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import { useSeason } from "../../../workspace/hooks";
import { useMoment } from "../useMoment";
import { EventList } from "./EventList";

/** The match time and how many events have passed. While playing, `since` is when they were so. */
type Place = { t: number; passed: number; since?: number };

const fill = { flex: 1 };

export function Replay({ entry }: { entry: MatchScout }): ReactNode {
  const season = useSeason(entry.seasonId);
  const events = useMemo(
    () => [...entry.events].sort((a, b) => a.t - b.t),
    [entry.events],
  );
  const { end } = periodStarts(season);
  const [place, setPlace] = useState<Place>({ t: 0, passed: 0 });
  const { since } = place;
  const t = useMoment((now) =>
    since === undefined
      ? place.t
      : Math.min(end, place.t + Math.floor((now - since) / 100) / 10),
  );
  const playing = since !== undefined && t < end;
  const passed =
    since === undefined
      ? place.passed
      : events.filter((event) => event.t <= t).length;
  const { latestFirst, points } = useMemo(() => {
    const soFar = events.slice(0, passed);
    return {
      points: estimatedScore(season, { events: soFar }),
      latestFirst: [...soFar].reverse(),
    };
  }, [season, events, passed]);
  const [last] = latestFirst;
  const stepTo = (count: number): void =>
    setPlace({ t: events[count - 1]?.t ?? 0, passed: count });
  const toggle = (): void =>
    setPlace(
      playing
        ? { t, passed }
        : { t: t < end ? t : 0, passed, since: Date.now() },
    );
  if (entry.noShow)
    return (
      <Pane>
        <Empty
          icon="block"
          title="No-show"
          hint="The robot wasn't on the field, so it scored nothing."
        />
      </Pane>
    );
  return (
    <Pane
      footer={
        <Row>
          <IconButton
            icon="arrow_back_ios_new"
            label="Previous event"
            size={18}
            disabled={passed === 0}
            onPress={() => stepTo(passed - 1)}
          />
          <Button
            variant="accent"
            icon={playing ? "pause" : "play_arrow"}
            label={playing ? "Pause" : "Play"}
            onPress={toggle}
            style={fill}
          />
          <IconButton
            icon="chevron_right"
            label="Next event"
            size={30}
            disabled={passed >= events.length}
            onPress={() => stepTo(passed + 1)}
          />
        </Row>
      }
    >
      <Txt kind="count" center>
        {formatClock(fieldClockAt(season, t))}
      </Txt>
      <Txt center>
        {periodNames[periodAt(season, t)]} · {t.toFixed(1)} s from the start
      </Txt>
      <Timeline season={season} entry={entry} cursor={t} height={72} />
      <Card>
        <Txt kind="title" center aria-live="polite">
          {last ? eventLabel(season, last) : "Nothing yet"}
        </Txt>
        <Txt center>
          Event {passed} of {events.length} · {counted(points, "point")} so far
        </Txt>
      </Card>
      {passed > 0 && (
        <Card heading="So far, latest first">
          <EventList season={season} events={latestFirst} />
        </Card>
      )}
    </Pane>
  );
}
