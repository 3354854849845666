import { matchLabel } from "@toolbox/rules/records";
import { whyLeftOut } from "@toolbox/rules/stats";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button, IconButton } from "../../../components/Button";
import { Badge, Card, Empty, ListRow, Row } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { Timeline, TimelineKey } from "../../../components/Timeline";
import { Txt } from "../../../components/Txt";
import {
  useRecord,
  useSeason,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { entryMark } from "../entryLists";
import { EventList } from "./EventList";
import { Figures } from "./Figures";
import { ScoutButton } from "./ScoutButton";
import { StartPosition } from "./StartPosition";
import type { EntryProps } from "./WithEntry";

const wrap = { flexWrap: "wrap" } as const;

export function Summary({
  entry,
  code,
}: EntryProps & { code: ReactNode }): ReactNode {
  const { id, teamNumber, alliance } = entry;
  const { engine } = useWorkspace();
  const season = useSeason(entry.seasonId);
  const competition = useRecord("competitions", entry.competitionId);
  const unsent = useSyncState((state) => state.unsent.has(id));
  const title = `${matchLabel(entry)} · Team ${teamNumber}`;
  const mark = entryMark(entry);
  if (entry.deleted)
    return (
      <Screen title={title}>
        <Empty icon="delete" title="Entry deleted">
          <Button
            variant="accent"
            icon="undo"
            label="Undo"
            onPress={() => engine.restore("match-scouts", id)}
          />
        </Empty>
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={<ScoutButton replace />}
      right={
        <IconButton
          icon="edit"
          label="Edit entry"
          onPress={() => router.push(`/entries/${id}/edit`)}
        />
      }
    >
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
        onPress={() => router.push(`/teams/${teamNumber}`)}
      />
      <BelowTheFold>
        {code}
        <Card heading="Events">
          <EventList season={season} events={entry.events} />
          {entry.events.length > 0 && (
            <Button
              icon="play_arrow"
              label="Step through"
              onPress={() => router.push(`/entries/${id}/replay`)}
            />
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
    </Screen>
  );
}
