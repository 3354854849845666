import {
  DarkTheme,
  SplashScreen,
  ThemeProvider,
  useIsFocused,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
  memo,
  useDeferredValue,
  useEffect,
  useState,
  type ReactNode,
} from "react";
import { colors } from "../lib/colors";
import { Coverable } from "../lib/components/Coverable";
import { CrashGuard, Crashed } from "../lib/components/CrashGuard";
import { DialogHost } from "../lib/components/DialogHost";
import { later } from "../lib/components/later";
import { Loading } from "../lib/components/Loading";
import { BackAction } from "../lib/components/screenContext";
import { noteScreenChange } from "../lib/components/secondTap";
import { hideToast, ToastHost } from "../lib/components/Toast";
import { TouchWatcher } from "../lib/components/TouchWatcher";
import { useAppFonts } from "../lib/device/fonts";
import { GestureRoot } from "../lib/device/GestureRoot";
import { goBack } from "../lib/device/goBack";
import { KeyboardProvider } from "../lib/device/keyboard";
import { ScreenStack } from "../lib/device/ScreenStack";
import { readHomeSummary, useHomeSummary } from "../lib/features/home";
import { Download } from "../lib/launch/Download";
import { EndedNotice } from "../lib/workspace/EndedNotice";
import { SessionContext, useSession } from "../lib/workspace/sessionStore";

void SplashScreen.preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

// Home is drawn from its stored summary, and the code that opens the workspace comes after it.
const Background = later(
  async () => (await import("../lib/launch/Background")).Background,
);
const loadAccess = () => import("../lib/launch/Access");
const Access = later(async () => (await loadAccess()).Access, Download);
const HomeAccess = later(async () => (await loadAccess()).HomeAccess);
const Opening = later(() => loadAccess().then(() => Loading), Download);

function HomeFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <HomeAccess />
      {useHomeSummary(Boolean) && <EndedNotice>{children}</EndedNotice>}
    </>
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
      <Coverable inFront={inFront}>
        <CrashGuard onLeave={goBack}>
          {route === "index" ? (
            <HomeFrame>{children}</HomeFrame>
          ) : (
            <Access route={route}>{children}</Access>
          )}
        </CrashGuard>
      </Coverable>
    </BackAction>
  );
}

/** The screens, under the app's one dialog host and one toast. */
const Screens = memo(function Screens(): ReactNode {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <ThemeProvider value={theme}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <TouchWatcher>
            <DialogHost>
              <ScreenStack
                screenLayout={({ route, children }) => (
                  <RouteFrame route={route.name}>{children}</RouteFrame>
                )}
              />
              <ToastHost />
            </DialogHost>
          </TouchWatcher>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureRoot>
  );
});

function WithWorkspace({ children }: { children: ReactNode }): ReactNode {
  const open = useSession((state) => state.open);
  // A dialog goes a moment after its screen, so it needs the workspace that has just closed.
  const justClosed = useDeferredValue(open);
  // An Undo belongs to the workspace that offered it.
  useEffect(() => open?.engine && hideToast, [open?.engine]);
  return (
    <SessionContext value={open ?? justClosed}>
      <Background />
      {children}
    </SessionContext>
  );
}

/** Whether the last run left a summary to draw Home from. Undefined until storage has answered. */
function useHasStoredHome(): boolean | undefined {
  const [found, setFound] = useState<boolean | undefined>(
    () => useHomeSummary.getState() && true,
  );
  useEffect(() => {
    void readHomeSummary().then(setFound);
    void Access.preload();
    // When another browser tab changes the user, the workspace opens anew, and the old one's Home must not show.
    return useSession.subscribe(({ started }) => started && setFound(false));
  }, []);
  return found;
}

export default function RootLayout(): ReactNode {
  const started = useSession((state) => state.started);
  const failure = useSession((state) => (started ? undefined : state.failure));
  const hasStoredHome = useHasStoredHome();
  const ready =
    useAppFonts() && (started || hasStoredHome || failure !== undefined);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (hasStoredHome === undefined) return null;
  if (ready && failure !== undefined)
    return (
      <Crashed
        error={failure}
        action="Try again"
        // Background then mounts again, and starts the session.
        onPress={() => useSession.setState({ failure: undefined })}
      />
    );
  return <WithWorkspace>{ready ? <Screens /> : <Opening />}</WithWorkspace>;
}
