import { useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { colors } from "../colors";
import { SessionContext, useSyncState } from "./hooks";
import { useSession } from "./session";

function AfterLoading({ children }: { children: ReactNode }): ReactNode {
  return useSyncState((state) => state.loaded) ? (
    children
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.accent.rest}
      style={{ flex: 1 }}
    />
  );
}

/** Hands a route its workspace. Only Home is shown before every record has been read. */
export function RouteGate({
  home,
  children,
}: {
  home: boolean;
  children: ReactNode;
}): ReactNode {
  const open = useSession((state) => state.open);
  const [engine] = useState(open?.engine);
  // A route that is on its way out must not carry its state into another workspace.
  if (!open || (engine && engine !== open.engine && !home)) return null;
  return (
    <SessionContext key={open.workspace.id} value={open}>
      {home ? children : <AfterLoading>{children}</AfterLoading>}
    </SessionContext>
  );
}
