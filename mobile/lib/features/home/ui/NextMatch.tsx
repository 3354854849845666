import { nextMatch } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { useNow } from "../../../components/useNow";
import { useIsRead } from "../../../workspace/hooks";
import { NextMatchCard, useSchedule } from "../../schedule";
import type { Opening } from "../tools";
import { NextStep } from "./NextStep";
import { OurChance } from "./OurFigures";

/** Our next match or, without one, the next step. */
export function NextMatch({
  tall,
  onOpen,
}: Opening & { tall: boolean }): ReactNode {
  const now = useNow(5000);
  const match = nextMatch(useSchedule(), now);
  if (!useIsRead(match?.listed?.competitionId)) return null;
  if (!match) return <NextStep onOpen={onOpen} />;
  const { listed, alliance } = match;
  return (
    <NextMatchCard
      match={match}
      now={now}
      tall={tall}
      aside={
        listed && (
          <OurChance
            key={listed.competitionId}
            match={listed}
            alliance={alliance}
          />
        )
      }
      onOpen={() => onOpen(listed ? `matches/${listed.id}` : "schedule")}
    />
  );
}
