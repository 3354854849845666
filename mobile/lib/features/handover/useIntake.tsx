import {
  checkArrival,
  type Arrival,
  type Bundle,
} from "@toolbox/rules/handover";
import type { UpgradeContext } from "@toolbox/rules/upgrade";
import { useCallback, useState, type ReactNode } from "react";
import { useSeasons, useWorkspace } from "../../workspace/hooks";
import { OtherCompetition } from "./ui/OtherCompetition";
import { describeBundle, describeReceived } from "./words";

export type Taken = { what: string; counts: string };

type Intake = {
  /** Stores the hand-over that `open` reads. */
  take(open: (receiver: UpgradeContext) => Bundle): Promise<Taken>;
  /** Draw it: it asks what to do when the sender is at another competition. */
  question: ReactNode;
};

/** The one way in for codes and files. */
export function useIntake(): Intake {
  const { engine, workspace } = useWorkspace();
  const { seasonId, teamNumber } = workspace;
  const seasons = useSeasons();
  const [asking, setAsking] = useState<Arrival["question"]>();

  const take: Intake["take"] = useCallback(
    async (open) => {
      const { competitions } = engine.store.getState().records;
      const opened = open({ seasonId, teamNumber, seasons, competitions });
      const { bundle, question } = checkArrival(competitions, seasonId, opened);
      const counts = describeReceived(await engine.receive(bundle));
      setAsking(question);
      return { what: describeBundle(bundle), counts };
    },
    [engine, seasonId, teamNumber, seasons],
  );
  return {
    take,
    question: asking && (
      <OtherCompetition {...asking} onClose={() => setAsking(undefined)} />
    ),
  };
}
