import { Redirect } from "expo-router";
import { use, type ReactNode } from "react";
import { Loading } from "../components/Loading";
import { InFront } from "../components/screenContext";
import { DraftsGate } from "../editing/DraftsGate";
import { useAccount } from "../storage/account";
import { AfterAccessEnded } from "../workspace/AfterAccessEnded";
import { useSyncState } from "../workspace/hooks";
import { RouteGate } from "../workspace/RouteGate";
import { useSession } from "../workspace/sessionStore";

/** Shows a route only to someone who has come far enough for it: signed out, signed in, or in a workspace. */
export function Access({
  route,
  children,
}: {
  route: string;
  children?: ReactNode;
}): ReactNode {
  const signedIn = useAccount((state) => state.user !== undefined);
  const started = useSession((state) => state.started);
  const open = useSession((state) => state.open !== undefined);
  if (!started) return <Loading />;
  if (route === "sign-in" || route === "sign-up")
    return signedIn ? <Redirect href="/workspaces" /> : children;
  if (route === "join") return children;
  if (route === "workspaces" || route.startsWith("account/"))
    return signedIn ? children : <Redirect href="/sign-in" />;
  return open ? (
    <RouteGate route={route}>
      <DraftsGate>{children}</DraftsGate>
    </RouteGate>
  ) : (
    <Redirect href={signedIn ? "/workspaces" : "/sign-in"} />
  );
}

function ClearUpIfEnded(): ReactNode {
  const ended = useSyncState((state) => state.ended);
  return use(InFront) && ended && <AfterAccessEnded ended={ended} />;
}

/** Home is drawn before the workspace opens, so this stands beside it and not around it. */
export function HomeAccess(): ReactNode {
  const { started, open } = useSession();
  if (!started) return null;
  return open ? open.linked && <ClearUpIfEnded /> : <Access route="index" />;
}
