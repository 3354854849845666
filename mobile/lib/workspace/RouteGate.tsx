import { use, useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Empty } from "../components/Card";
import { later } from "../components/later";
import { Loading } from "../components/Loading";
import { Screen } from "../components/Screen";
import { InFront } from "../components/screenContext";
import { messageOf } from "../components/useAction";
import { EndedNotice } from "./EndedNotice";
import { SessionContext, useSyncState, useWorkspace } from "./hooks";
import { useSession } from "./session";

function AfterLoading({ children }: { children: ReactNode }): ReactNode {
  const { engine } = useWorkspace();
  const loaded = useSyncState((state) => state.loaded);
  const failure = useSyncState((state) => state.readFailure);
  if (loaded) return children;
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

const AfterAccessEnded = later(
  async () => (await import("./AfterAccessEnded")).AfterAccessEnded,
);

function ClearUpIfEnded(): ReactNode {
  const { linked } = useWorkspace();
  const ended = useSyncState((state) => state.ended);
  return use(InFront) && linked && ended && <AfterAccessEnded ended={ended} />;
}

/** These need no stored entry or sheet to begin, so a match resumes as fast whatever the phone holds. */
const shownAtOnce = ["index", "calculator", "scout", "timer"];

/** Hands a route its workspace, and holds most routes back until every record has been read. */
export function RouteGate({
  route,
  children,
}: {
  route: string;
  children: ReactNode;
}): ReactNode {
  const open = useSession((state) => state.open);
  const [engine] = useState(open?.engine);
  // A route that is on its way out must not carry its state into another workspace.
  if (!open || (engine && engine !== open.engine && route !== "index"))
    return null;
  return (
    <SessionContext key={open.owner} value={open}>
      {route === "index" && <ClearUpIfEnded />}
      <EndedNotice>
        {shownAtOnce.includes(route) ? (
          children
        ) : (
          <AfterLoading>{children}</AfterLoading>
        )}
      </EndedNotice>
    </SessionContext>
  );
}
