import type { ReactNode } from "react";
import { later } from "../../../components/later";
import {
  useCompetition,
  useViewedCompetition,
} from "../../../workspace/competition";
import { useSeasons, useSyncState } from "../../../workspace/hooks";

const KeptBracket = later(
  async () => (await import("./KeptBracket")).KeptBracket,
);

/** Draws nothing. From the root layout it makes the next playoff matches, whichever screen is open. */
export function BracketKeeper(): ReactNode {
  const seasons = useSeasons();
  // Halfway through a long sync, a match can be here before the result that leads to it.
  const isWhole = useSyncState(
    ({ loaded, receiving, ended }) => loaded && !receiving?.done && !ended,
  );
  return [...new Set([useCompetition(), useViewedCompetition()])].map(
    (competition) =>
      isWhole &&
      competition &&
      (competition.alliances ?? competition.selectionSteps) &&
      seasons.some(({ id }) => id === competition.seasonId) && (
        <KeptBracket key={competition.id} competitionId={competition.id} />
      ),
  );
}
