import type { Contents } from "@toolbox/rules/competition";
import { reliabilityOf, reliabilityText } from "@toolbox/rules/stats";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { Fold } from "../../../components/Fold";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { ClashNotice } from "../../../editing/ClashNotice";
import { useEarlierContents } from "../../../workspace/competition";
import { useRecords } from "../../../workspace/hooks";
import { useFigures, useFiguresOf } from "../../figures";
import { dotted, type MatchLinks } from "../../matches";
import { lastKnownText, pastResultText } from "../earlier";
import { useListView } from "../teamOrder";
import { useKnownTeams, type KnownTeam } from "../usePits";
import { useScouted } from "../useScouted";
import { Averages } from "./Averages";
import { Headline } from "./Headline";
import { MatchByMatch } from "./MatchByMatch";
import { NextMatch } from "./NextMatch";
import { PitFacts } from "./PitFacts";
import { ScopeSwitch } from "./ScopeSwitch";
import { PitActions, RosterButton } from "./TeamActions";
import { TeamHeading } from "./TeamHeading";
import { Trend } from "./Trend";

function PastResult({
  past,
  known,
}: {
  past: Contents;
  known: KnownTeam;
}): ReactNode {
  const figures = useFiguresOf(past.competitionId);
  return (
    <View>
      <Txt kind="label">{past.competition?.name}</Txt>
      <Txt>{pastResultText(figures, known)}</Txt>
    </View>
  );
}

type Props = {
  team: number;
  /** For a pane with no header of its own to give the number. */
  numbered?: boolean;
  links: Pick<MatchLinks, "match" | "entry">;
  /** Shown under the team's name. */
  remarks: ReactNode;
  onEdit(): void;
  onCompare(): void;
};

/** One team: where it stands and how it is going first, then its averages, and the rest folded away. */
export function TeamPage({
  team,
  numbered,
  links,
  remarks,
  onEdit,
  onCompare,
}: Props): ReactNode {
  const figures = useFigures();
  const { season, contents } = figures;
  const known = useKnownTeams(contents)(team);
  const { pit } = known;
  const earlier = useEarlierContents(contents.competition).filter(({ teams }) =>
    teams.includes(team),
  );
  const entries = useRecords("match-scouts").filter(
    (entry) => entry.teamNumber === team && entry.seasonId === season.id,
  );
  const playedElsewhere =
    contents.competition &&
    entries.length >
      contents.entries.filter(({ teamNumber }) => teamNumber === team).length;
  // It opens as the list is set, and switching it here leaves the list alone.
  const [wholeSeason, setWholeSeason] = useState(
    useListView.getState().wholeSeason,
  );
  const { byTeam } = useScouted(figures, wholeSeason);
  const played = byTeam.get(team) ?? [];
  const reliability = reliabilityOf(season, played);
  return (
    <Pane footer={<PitActions {...{ contents, known, onEdit }} />}>
      <TeamHeading known={known} numbered={numbered} />
      {remarks}
      <ClashNotice name="team-scouts" record={pit} />
      <Headline figures={figures} team={team} links={links} />
      <NextMatch figures={figures} team={team} onOpen={links.match} />
      {playedElsewhere && (
        <ScopeSwitch wholeSeason={wholeSeason} onChange={setWholeSeason} />
      )}
      <Trend figures={figures} team={team} played={played} />
      <BelowTheFold>
        {played.length > 0 && (
          <Averages {...{ season, byTeam, team }} onOpenEntry={links.entry} />
        )}
        {pit && (
          <Fold
            title="From the pits"
            summary={dotted(pit.drivetrain, pit.notes, pit.autoNotes)}
            startsOpen={played.length === 0}
          >
            <PitFacts pit={pit} />
          </Fold>
        )}
        {played.length > 0 && (
          <Fold
            title="Match by match"
            summary={reliability && reliabilityText(reliability)}
          >
            <MatchByMatch matches={played} onOpenEntry={links.entry} />
          </Fold>
        )}
        {earlier.length > 0 && (
          <Fold
            title="Earlier this season"
            summary={lastKnownText(season, earlier, known)}
          >
            {earlier.map((past) => (
              <PastResult key={past.competitionId} past={past} known={known} />
            ))}
          </Fold>
        )}
        {played.length === 0 && (
          <Txt center>
            Scout one of this team’s matches to see its averages here.
          </Txt>
        )}
        {contents.teams.length > 1 && contents.teams.includes(team) && (
          <Button
            icon="balance"
            label="Compare with others"
            onPress={onCompare}
          />
        )}
        <RosterButton contents={contents} known={known} />
      </BelowTheFold>
    </Pane>
  );
}
