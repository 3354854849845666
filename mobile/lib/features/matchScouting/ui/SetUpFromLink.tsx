import { hasStarted } from "@toolbox/rules/scouting";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Loading } from "../../../components/Loading";
import { showToast } from "../../../components/Toast";
import { useDraft } from "../../../editing/useDraft";
import { useIsRead } from "../../../workspace/hooks";
import { useMatch } from "../../matches";
import { entryKind, formTitle } from "../form";
import { useCanSetUp, useSetUp } from "../useSetUp";

type Props = {
  matchId: string;
  /** Without one, the scout gets the robot that is suggested. */
  team?: string;
  onDone(): void;
};

function Follow({ matchId, team, onDone }: Props): ReactNode {
  const { draft, startOver } = useSetUp({ inUse: false });
  const open = useMatch(matchId);
  const follow = useEffectEvent(() => {
    const { values } = draft.read();
    if (values.step === "review" || hasStarted(values.run))
      showToast(`Finish ${formTitle(values)} first`);
    else if (open) startOver(open, parseWholeNumber(team ?? ""));
    else showToast("That match isn't on this phone");
    onDone();
  });
  useEffect(() => follow(), [matchId, team]);
  return null;
}

/** Sets up the match that a link names, unless another is under way. */
export function SetUpFromLink(props: Props): ReactNode {
  const isRead = useIsRead(useMatch(props.matchId)?.match.competitionId);
  return useCanSetUp() && isRead ? <Follow {...props} /> : <Loading />;
}

/** Drops a link's set-up that the scout leaves unstarted. Home would offer it in place of their next job. */
export function useLinkDroppedOnLeaving(
  hasLink: boolean,
  screen: { isFocused(): boolean },
): void {
  const draft = useDraft(entryKind);
  const [cameByLink] = useState(hasLink);
  const drop = useEffectEvent(() => {
    // A screen that goes while it is in front was closed with the app, and not left.
    const wasLeft = !screen.isFocused();
    if (cameByLink && wasLeft && draft.read().values.step === "setup")
      draft.discard();
  });
  useEffect(() => () => drop(), []);
}
