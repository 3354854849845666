import {
  looseWork,
  takeInEdits,
  type LooseWork,
} from "@toolbox/rules/competition";
import { useMemo, useState, type ReactNode } from "react";
import { Confirm } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { useContentsOf } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { workText } from "../words";

/** What was scouted with no competition chosen, if anything was. */
export function useLooseWork(): LooseWork | undefined {
  const outside = useContentsOf(undefined);
  return useMemo(() => {
    const loose = looseWork(outside);
    return workText(loose) ? loose : undefined;
  }, [outside]);
}

type Props = { competitionId: string; onClose(): void };

export function TakeInQuestion({ competitionId, onClose }: Props): ReactNode {
  const { engine } = useWorkspace();
  const into = useContentsOf(competitionId);
  // What the question names is what moves, whatever arrives meanwhile.
  const [loose] = useState(useLooseWork());
  const name = into.competition?.name;
  if (!loose || !name) return null;
  return (
    <Confirm
      title={`Count earlier work in ${name}?`}
      message={`In no competition yet: ${workText(loose)}.`}
      action="Take it in"
      cancel="Leave it out"
      variant="accent"
      onConfirm={async () =>
        showToast(
          `Moved into ${name}`,
          await engine.saveBatch(
            takeInEdits(engine.store.getState().records, loose, into),
          ),
        )
      }
      onClose={onClose}
    />
  );
}
