import {
  DarkTheme,
  Redirect,
  SplashScreen,
  Stack,
  ThemeProvider,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { colors } from "../lib/colors";
import { CrashGuard, Crashed } from "../lib/components/CrashGuard";
import { useAppFonts } from "../lib/device/fonts";
import { GestureRoot } from "../lib/device/GestureRoot";
import { KeyboardProvider } from "../lib/device/keyboard";
import { useReminders } from "../lib/features/schedule";
import { useAccount } from "../lib/storage/account";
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
  if (!signedIn) return <Redirect href="/sign-in" />;
  if (route === "workspaces") return children;
  return open ? (
    <RouteGate route={route}>{children}</RouteGate>
  ) : (
    <Redirect href="/workspaces" />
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
  useReminders(started, open);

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
          <Stack
            // Since iOS 26 a swipe to the right anywhere goes back, unless it is kept to the edge.
            screenOptions={{
              headerShown: false,
              fullScreenGestureEnabled: false,
            }}
            screenLayout={({ route, children }) => (
              <CrashGuard>
                <Access route={route.name}>{children}</Access>
              </CrashGuard>
            )}
          />
        </KeyboardProvider>
      </ThemeProvider>
    </GestureRoot>
  );
}
