import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Empty } from "../components/Card";
import { Loading } from "../components/Loading";
import { Screen } from "../components/Screen";
import { messageOf } from "../components/useAction";
import { useViewedCompetition } from "./competition";
import { EndedNotice } from "./EndedNotice";
import { useIsRead, useSyncState, useWorkspace } from "./hooks";
import { SessionContext, useSession } from "./sessionStore";

type Props = { route: string; children: ReactNode };

/**
 * These need no stored entry or sheet to begin, so a match resumes as fast whatever the phone holds.
 * A briefing waits by itself, for the competition of its match.
 */
const shownAtOnce = ["calculator", "scout", "timer", "matches/[id]/index"];
/** These list one competition's figures, and hold no form that a record still unread could contradict. */
const aboutOneCompetition = [
  "matches/index",
  "standings/index",
  "teams/index",
  "alliance/index",
  "crew/index",
  "playoffs",
];

/** Holds its children back until one competition's records have been read or, with none, every record. */
export function AfterReading({
  competitionId,
  children,
}: {
  competitionId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const { engine } = useWorkspace();
  const isRead = useIsRead(competitionId);
  const failure = useSyncState((state) => state.readFailure);
  useEffect(() => {
    // A failure shows as `readFailure`.
    if (!isRead) engine.load().catch(() => undefined);
  }, [engine, isRead]);
  if (isRead) return children;
  if (!failure) return <Loading />;
  return (
    <Screen title="Not read">
      <Empty
        icon="error"
        title="The records on this phone can't be read"
        hint={`What you saved is still there. ${messageOf(failure)}`}
      >
        <Button variant="accent" label="Try again" onPress={engine.load} />
      </Empty>
    </Screen>
  );
}

function AfterLoading({ route, children }: Props): ReactNode {
  const viewedId = useViewedCompetition()?.id;
  return (
    <AfterReading
      competitionId={aboutOneCompetition.includes(route) ? viewedId : undefined}
    >
      {children}
    </AfterReading>
  );
}

/** Hands a route its workspace, and holds most routes back until every record has been read. */
export function RouteGate({ route, children }: Props): ReactNode {
  const open = useSession((state) => state.open);
  const [engine] = useState(open?.engine);
  // A route that is on its way out must not carry its state into another workspace.
  if (!open || engine !== open.engine) return null;
  return (
    <SessionContext value={open}>
      <EndedNotice>
        {shownAtOnce.includes(route) ? (
          children
        ) : (
          <AfterLoading route={route}>{children}</AfterLoading>
        )}
      </EndedNotice>
    </SessionContext>
  );
}
