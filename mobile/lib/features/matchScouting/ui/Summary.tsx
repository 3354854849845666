import type { MatchScout } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import { leftOutSentences } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { View } from "react-native";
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
import { dotted, ResultOffer } from "../../matches";
import { leftOutReason } from "../entryLists";
import { EntryActions } from "./EntryActions";
import { EntryCode } from "./EntryCode";
import { EventList } from "./EventList";
import { Figures } from "./Figures";
import { ScoutButton } from "./ScoutButton";
import { StartPosition } from "./StartPosition";

const wrap = { flexWrap: "wrap", justifyContent: "center", rowGap: 0 } as const;

type Props = {
  entry: MatchScout;
  onEdit(): void;
  onReplay(): void;
  onOpenTeam(): void;
  onHandOver(): void;
  onScout(): void;
  onEnterResult(matchId: string): void;
};

/** Whether the entry still needs its code to reach the team. */
function Delivery({ id }: { id: string }): ReactNode {
  const { linked } = useWorkspace();
  const unsent = useSyncState((state) => state.unsent.has(id));
  const sending = unsent ? "Saved here, not yet sent" : "Sent";
  return (
    <View>
      <Txt center color={unsent ? colors.stale : colors.good}>
        {linked ? sending : "Saved on this phone"}
      </Txt>
      <Txt center>A teammate can scan this in Hand over.</Txt>
    </View>
  );
}

export function Summary({
  entry,
  onEdit,
  onReplay,
  onOpenTeam,
  onHandOver,
  onScout,
  onEnterResult,
}: Props): ReactNode {
  const { id, teamNumber, alliance } = entry;
  const events = entry.noShow ? [] : entry.events;
  const { engine } = useWorkspace();
  const season = useSeason(entry.seasonId);
  const competition = useCompetitionOf(entry.competitionId);
  const leftOut = useSyncState(({ records }) => leftOutReason(records, entry));
  const unsaved = useUnsavedIds("match-scouts").includes(id) && (
    <ListRow
      title="Continue editing"
      warning="Has unsaved changes"
      onPress={onEdit}
    />
  );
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
      <EntryCode entry={entry} onHandOver={onHandOver} />
      <Delivery id={id} />
      <Row style={wrap}>
        <Badge label={allianceNames[alliance]} alliance={alliance} />
        <Txt kind="heading">
          {entry.noShow ? "No-show" : counted(entry.estimatedScore, "point")}
        </Txt>
        <Txt>{dotted(competition?.name, entry.scoutName)}</Txt>
      </Row>
      {leftOut && (
        <Txt center color={colors.stale}>
          {`Left out of averages. ${leftOutSentences[leftOut]}`}
        </Txt>
      )}
      {unsaved}
      <ClashNotice name="match-scouts" record={entry} />
      {!entry.training && leftOut !== "Replayed" && (
        <ResultOffer played={entry} onOpen={onEnterResult} />
      )}
      <Timeline season={season} entry={entry} />
      <TimelineKey season={season} events={events} />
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
        <Card heading="Events">
          <EventList season={season} events={events} />
          {events.length > 0 && (
            <Button icon="play_arrow" label="Step through" onPress={onReplay} />
          )}
        </Card>
        {entry.startPosition && (
          <Card heading="Start position">
            <StartPosition season={season} value={entry.startPosition} />
          </Card>
        )}
        <EntryActions entry={entry} />
      </BelowTheFold>
    </Pane>
  );
}
