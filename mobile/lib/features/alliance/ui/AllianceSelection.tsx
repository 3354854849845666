import { router } from "expo-router";
import { useState, type ComponentType, type ReactNode } from "react";
import { Button, IconButton } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { ListScreen, Screen } from "../../../components/Screen";
import { ErrorText } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { usePicks, type Candidate } from "../usePicks";
import { CandidateCard } from "./CandidateCard";
import type { ShortlistProps } from "./Shortlist";
import { MeasurePicker, ScopeSwitch } from "../../teams";

/** The route hands over the shortlist, which the web build fetches only when it is opened. */
export function AllianceSelection({
  Shortlist,
}: {
  Shortlist: ComponentType<ShortlistProps>;
}): ReactNode {
  const picks = usePicks();
  const { report, error } = useFailure();
  const [onShortlist, setOnShortlist] = useState(false);
  const [clearing, setClearing] = useState(false);

  const card = (team: Candidate, index: number, controls?: ReactNode) => (
    <CandidateCard
      team={team}
      place={index + 1}
      onMark={(status) => report(picks.mark(team, status))}
      onStar={() => report(picks.toggleShortlist(team))}
    >
      {controls}
    </CandidateCard>
  );
  const frame = {
    title: "Alliance selection",
    right: (
      <IconButton
        icon="restart_alt"
        label="Clear picks"
        onPress={() => setClearing(true)}
      />
    ),
    below: (
      <>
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
        {clearing && (
          <Confirm
            title="Clear picks for a new competition?"
            message="Every mark and the shortlist go, for everyone. Scouting data stays."
            action="Clear"
            onConfirm={picks.clear}
            onClose={() => setClearing(false)}
          />
        )}
      </>
    ),
  };
  if (onShortlist)
    return (
      <Screen {...frame} width="list" scroll={false}>
        <Shortlist
          teams={picks.shortlist}
          card={card}
          onMove={(team, to) => report(picks.move(team, to))}
        />
      </Screen>
    );
  return (
    <ListScreen
      {...frame}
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
              onPress={() => router.push("/teams/new")}
            />
          </Empty>
        ),
      }}
    />
  );
}
