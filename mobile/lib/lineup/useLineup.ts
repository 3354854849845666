import { withMatches } from "@toolbox/rules/lineup";
import type { Competition, LineupMatch } from "@toolbox/rules/records";
import { localStore, useCompetition, useWorkspace } from "../workspace/hooks";

type Lineup = {
  competition?: Competition;
  lineup: LineupMatch[];
  add(matches: LineupMatch[]): Promise<void>;
};

export function useLineup(): Lineup {
  const { engine } = useWorkspace();
  const competition = useCompetition();
  const lineup = competition?.lineup ?? [];
  return {
    competition,
    lineup,
    async add(matches) {
      if (!competition) throw new Error("Choose a competition first.");
      await engine.patch("competitions", competition.id, {
        lineup: withMatches(lineup, matches),
      });
    },
  };
}

type Draft = { pasted: string; teams: string[] };

/** What was typed and not yet saved. It is kept, so leaving the screen loses nothing. */
export function useLineupDraft(): Draft & {
  loaded: boolean;
  keep(change: Partial<Draft>): unknown;
} {
  const useDraft = localStore<Draft>(useWorkspace(), "lineup-draft", {
    pasted: "",
    teams: [],
  });
  return { ...useDraft(), keep: useDraft.keep };
}
