import { useState, type ReactNode } from "react";
import { Loading } from "../components/Loading";
import { SessionContext, useSyncState } from "./hooks";
import { useSession } from "./session";

function AfterLoading({ children }: { children: ReactNode }): ReactNode {
  return useSyncState((state) => state.loaded) ? children : <Loading />;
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
    <SessionContext key={open.workspace.id} value={open}>
      {shownAtOnce.includes(route) ? (
        children
      ) : (
        <AfterLoading>{children}</AfterLoading>
      )}
    </SessionContext>
  );
}
