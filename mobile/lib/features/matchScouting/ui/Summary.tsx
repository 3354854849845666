import type { MatchScout } from "@toolbox/rules/records";
import { whyLeftOut } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Badge, Card, Empty, ListRow, Row } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Timeline, TimelineKey } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import { ClashNotice } from "../../../editing/ClashNotice";
import { useUnsavedIds } from "../../../editing/useDraft";
import { useCompetitionOf } from "../../../workspace/competition";
import {
  useSeason,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { entryMark } from "../entryLists";
import { EntryCode } from "./EntryCode";
import { EventList } from "./EventList";
import { Figures } from "./Figures";
import { ScoutButton } from "./ScoutButton";
import { StartPosition } from "./StartPosition";

const wrap = { flexWrap: "wrap" } as const;

type Props = {
  entry: MatchScout;
  onEdit(): void;
  onReplay(): void;
  onOpenTeam(): void;
  onHandOver(): void;
  onScout(): void;
};

export function Summary({
  entry,
  onEdit,
  onReplay,
  onOpenTeam,
  onHandOver,
  onScout,
}: Props): ReactNode {
  const { id, teamNumber, alliance } = entry;
  const { engine } = useWorkspace();
  const season = useSeason(entry.seasonId);
  const competition = useCompetitionOf(entry.competitionId);
  const unsent = useSyncState((state) => state.unsent.has(id));
  const unsaved = useUnsavedIds("match-scouts").includes(id) && (
    <ListRow
      title="Continue editing"
      warning="Has unsaved changes"
      onPress={onEdit}
    />
  );
  const mark = entryMark(entry);
  if (entry.deleted)
    return (
      <Pane>
        {unsaved}
        <Empty icon="delete" title="Entry deleted">
          <Button
            variant="accent"
            icon="undo"
            label="Undo"
            onPress={() => engine.restore("match-scouts", id)}
          />
        </Empty>
      </Pane>
    );
  return (
    <Pane footer={<ScoutButton onOpen={onScout} />}>
      {unsaved}
      <ClashNotice name="match-scouts" record={entry} />
      <Row style={wrap}>
        <Badge
          label={alliance === "red" ? "Red" : "Blue"}
          alliance={alliance}
        />
        {mark && (
          <Badge
            label={whyLeftOut(entry) ? `${mark}: left out of averages` : mark}
          />
        )}
        <Txt>
          {[competition?.name, entry.scoutName].filter(Boolean).join(" · ")}
        </Txt>
        <Txt color={unsent ? colors.stale : colors.good}>
          {unsent ? "Saved here, not yet sent" : "Sent"}
        </Txt>
      </Row>
      <Timeline season={season} entry={entry} />
      <TimelineKey season={season} events={entry.events} />
      <Figures season={season} entry={entry} />
      {entry.comments ? (
        <Card heading="Comments">
          <Txt>{entry.comments}</Txt>
        </Card>
      ) : null}
      <ListRow
        title={`Team ${teamNumber}`}
        detail="Averages and every match"
        onPress={onOpenTeam}
      />
      <BelowTheFold>
        <EntryCode entry={entry} onHandOver={onHandOver} />
        <Card heading="Events">
          <EventList season={season} events={entry.events} />
          {entry.events.length > 0 && (
            <Button icon="play_arrow" label="Step through" onPress={onReplay} />
          )}
        </Card>
        {entry.startPosition && (
          <Card heading="Start position">
            <StartPosition season={season} value={entry.startPosition} />
          </Card>
        )}
        <Button
          icon="block"
          label={
            entry.voided ? "Count this entry again" : "Void after a replay"
          }
          onPress={() =>
            engine.patch("match-scouts", id, { voided: !entry.voided })
          }
        />
        <Button
          variant="danger"
          icon="delete"
          label="Delete entry"
          onPress={() => engine.remove("match-scouts", id)}
        />
      </BelowTheFold>
    </Pane>
  );
}
