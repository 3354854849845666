import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { ListPane, Pane } from "../../../components/Pane";
import { ErrorText } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { ViewingNotice } from "../../competition";
import { MeasurePicker, ScopeSwitch } from "../../teams";
import { usePicks, type Candidate } from "../usePicks";
import { CandidateCard } from "./CandidateCard";
import { Shortlist } from "./Shortlist";

type Props = { onTeam(teamNumber: number): void; onAddTeam(): void };

export function AllianceSelection({ onTeam, onAddTeam }: Props): ReactNode {
  const picks = usePicks();
  const { report, error } = useFailure();
  const [onShortlist, setOnShortlist] = useState(false);

  const card = (team: Candidate, index: number, controls?: ReactNode) => (
    <CandidateCard
      team={team}
      place={index + 1}
      onOpen={() => onTeam(team.teamNumber)}
      onMark={(status) => report(picks.mark(team, status))}
      onStar={() => report(picks.toggleShortlist(team))}
    >
      {controls}
    </CandidateCard>
  );
  const top = (
    <>
      <ViewingNotice />
      <Segments
        label="List"
        hideLabel
        options={[
          { value: false, label: "Ranking" },
          { value: true, label: `Shortlist (${picks.shortlist.length})` },
        ]}
        value={onShortlist}
        onChange={setOnShortlist}
      />
      <ErrorText>{error}</ErrorText>
    </>
  );
  if (onShortlist)
    return (
      <Pane top={top} width="list" scroll={false}>
        <Shortlist
          teams={picks.shortlist}
          card={card}
          onMove={(team, to) => report(picks.move(team, to))}
        />
      </Pane>
    );
  return (
    <ListPane
      top={top}
      list={{
        data: picks.ranked,
        initialNumToRender: 5,
        keyExtractor: ({ teamNumber }) => String(teamNumber),
        renderItem: ({ item, index }) => card(item, index),
        ListHeaderComponent: (
          <>
            <ScopeSwitch />
            {picks.ranked.length > 0 && <MeasurePicker verb="Rank by" />}
          </>
        ),
        ListEmptyComponent: (
          <Empty
            icon="trophy"
            title="No teams to rank yet"
            hint="Alliance selection needs at least one scouted team."
          >
            <Button
              variant="accent"
              icon="add"
              label="Add team"
              onPress={onAddTeam}
            />
          </Empty>
        ),
      }}
    />
  );
}
