import {
  DarkTheme,
  Redirect,
  SplashScreen,
  Stack,
  ThemeProvider,
  useIsFocused,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useDeferredValue, useEffect, type ReactNode } from "react";
import { colors } from "../lib/colors";
import { CrashGuard, Crashed } from "../lib/components/CrashGuard";
import { DialogHost } from "../lib/components/DialogHost";
import { BackAction, InFront } from "../lib/components/screenContext";
import { noteScreenChange } from "../lib/components/secondTap";
import { hideToast, ToastHost } from "../lib/components/Toast";
import { TouchWatcher } from "../lib/components/TouchWatcher";
import { useAppFonts } from "../lib/device/fonts";
import { GestureRoot } from "../lib/device/GestureRoot";
import { goBack } from "../lib/device/goBack";
import { KeyboardProvider } from "../lib/device/keyboard";
import { DraftsGate } from "../lib/editing/DraftsGate";
import { BracketKeeper } from "../lib/features/playoffs";
import { Reminders } from "../lib/features/schedule";
import { useAccount } from "../lib/storage/account";
import { SessionContext } from "../lib/workspace/hooks";
import { RouteGate } from "../lib/workspace/RouteGate";
import { startSession, useSession } from "../lib/workspace/session";
import { useSyncDriver } from "../lib/workspace/useSyncDriver";

void SplashScreen.preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

/** Shows a route only to someone who has come far enough for it: signed out, signed in, or in a workspace. */
function Access({
  route,
  children,
}: {
  route: string;
  children: ReactNode;
}): ReactNode {
  const signedIn = useAccount((state) => state.user !== undefined);
  const open = useSession((state) => state.open !== undefined);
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

/** What every route is drawn inside. */
function RouteFrame({
  route,
  children,
}: {
  route: string;
  children: ReactNode;
}): ReactNode {
  const inFront = useIsFocused();
  useEffect(() => noteScreenChange(), [inFront]);
  return (
    <BackAction value={goBack}>
      <InFront value={inFront}>
        <CrashGuard onLeave={goBack}>
          <Access route={route}>{children}</Access>
        </CrashGuard>
      </InFront>
    </BackAction>
  );
}

/** The app's one dialog host and one toast, over whichever screen is in front. */
function Hosts({ children }: { children: ReactNode }): ReactNode {
  const open = useSession((state) => state.open);
  // A dialog goes a moment after its screen, so it needs the workspace that has just closed.
  const justClosed = useDeferredValue(open);
  // An Undo belongs to the workspace that offered it.
  useEffect(() => open?.engine && hideToast, [open?.engine]);
  return (
    <TouchWatcher>
      <SessionContext value={open ?? justClosed}>
        <DialogHost>
          {children}
          <ToastHost />
          {open && <BracketKeeper />}
        </DialogHost>
      </SessionContext>
    </TouchWatcher>
  );
}

export default function RootLayout(): ReactNode {
  const { started, failure, open } = useSession();
  const ready = useAppFonts() && (started || failure !== undefined);
  useEffect(() => void startSession(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  useSyncDriver(open?.engine);

  if (!ready) return null;
  if (!started)
    return (
      <Crashed error={failure} action="Try again" onPress={startSession} />
    );
  return (
    <GestureRoot style={{ flex: 1 }}>
      <ThemeProvider value={theme}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <Reminders />
          <Hosts>
            <Stack
              // Since iOS 26 a swipe to the right anywhere goes back, unless it is kept to the edge.
              screenOptions={{
                headerShown: false,
                fullScreenGestureEnabled: false,
              }}
              screenLayout={({ route, children }) => (
                <RouteFrame route={route.name}>{children}</RouteFrame>
              )}
            />
          </Hosts>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}
