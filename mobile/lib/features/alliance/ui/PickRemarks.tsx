import { inShortlistOrder } from "@toolbox/rules/playoffs";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useFigures } from "../../figures";
import { dotted } from "../../matches";
import { candidatesOf, remarksOn } from "../candidates";

/** What the pick list and the board say of a team, for its own page. */
export function PickRemarks({ team }: { team: number }): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const candidates = candidatesOf(useFigures(), teamNumber);
  const candidate = candidates.get(team);
  if (!candidate) return null;
  const place =
    inShortlistOrder(candidates.values())
      .filter(({ isOurs }) => !isOurs)
      .indexOf(candidate) + 1;
  const text = dotted(
    place > 0 && `No. ${place} on our shortlist`,
    remarksOn(candidate),
  );
  if (!text) return null;
  return (
    <Txt
      kind="label"
      color={
        candidate.doNotPick === undefined ? colors.stale : colors.text.error
      }
    >
      {text}
    </Txt>
  );
}
