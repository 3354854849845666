import type { ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { useTimetable } from "../../competition";
import { useFiguresOf } from "../../figures";
import { usePracticeSummary } from "../../practice";
import { AskForTeam } from "../../profile";
import type { Opening, Place } from "../tools";
import { useToday } from "../useToday";
import { winnersText } from "../winnersText";

type Step = [icon: IconName, place: Place, title: string, detail?: string];

const noMatches = "No matches coming up";

/** None while the team's number is what is missing. */
function useStep(): Step | undefined {
  const { atCompetition } = useToday();
  const practice = usePracticeSummary();
  const { competition, slots = [] } = useTimetable() ?? {};
  const figures = useFiguresOf(atCompetition ? competition?.id : undefined);
  const { teamNumber } = useWorkspace().workspace;
  const lastQualification = slots
    .filter(
      ({ match }) => match.level === "qualification" && match.red.length > 0,
    )
    .at(-1);
  if (practice && !atCompetition)
    return ["leaderboard", "practice/progress", "Our progress", practice];
  if (!teamNumber) return undefined;
  if (!atCompetition)
    return ["flag", "schedule", noMatches, "Add yours to get a countdown."];
  if (competition?.alliances?.length) {
    const winners = winnersText(figures);
    return winners
      ? ["trophy", "playoffs", winners, "See the bracket."]
      : ["flag", "playoffs", noMatches, "Follow the playoffs."];
  }
  if (!lastQualification)
    return ["flag", "matches", noMatches, "Add the line-up to see ours."];
  return lastQualification.played
    ? [
        "trophy",
        "alliance/board",
        "Qualifications are over",
        "Open alliance selection.",
      ]
    : ["trophy", "alliance", noMatches, "Get the pick list ready."];
}

function StepRow({ onOpen }: Opening): ReactNode {
  const step = useStep();
  if (!step) return <AskForTeam why="to see your own matches" />;
  const [icon, place, title, detail] = step;
  return (
    <ListRow
      left={<Icon name={icon} />}
      title={title}
      detail={detail}
      onPress={() => onOpen(place)}
    />
  );
}

/** With no match to come: the last practice night, or what the competition needs next. */
export function NextStep(props: Opening): ReactNode {
  return useSyncState(({ loaded }) => loaded) && <StepRow {...props} />;
}
