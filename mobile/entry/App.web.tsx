import { ExpoRoot } from "expo-router";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { later, loadAllLater } from "../lib/components/later";
import { keepOfflineCopy } from "../lib/device/offlineCopy.web";
import { readHomeSummary } from "../lib/features/home";
import { Download } from "../lib/launch/Download.web";

type RouteFile = { default: ComponentType };

/** Storage opens while the routes below are set up, so the first drawing can be Home. */
export const summaryRead = readHomeSummary();

/** These are in the script that loads at start. Every other route has a script of its own. */
const firstRoutes = require.context(
  "../app",
  true,
  /(^\.\/(index|\+not-found)|\/_layout)\.tsx$/,
);
const allRoutes = require.context("../app", true, /\.tsx$/, "lazy");

/** These load first, in this order. */
const mostNeeded = ["scout", "calculator", "matches", "teams", "entries"];
function urgencyOf(path: string): number {
  const place = mostNeeded.findIndex((name) => path.startsWith(`./${name}`));
  return place < 0 ? mostNeeded.length : place;
}

const idleMoment = (): Promise<unknown> =>
  new Promise((resolve) =>
    // Safari has no idle callback.
    typeof requestIdleCallback === "function"
      ? requestIdleCallback(resolve, { timeout: 100 })
      : setTimeout(resolve),
  );

let warming: ReturnType<typeof setTimeout> | undefined;

/** Loads the other screens a moment after the first, which by then has drawn its records. */
function warmUp(): void {
  if (__DEV__) return;
  warming ??= setTimeout(
    () => loadAllLater(idleMoment).then(keepOfflineCopy),
    300,
  );
}

function laterScreen(path: string): ComponentType {
  const Screen = later(
    async () => (await allRoutes<Promise<RouteFile>>(path)).default,
    Download,
  );
  // A reload in mid-match fetches its screen while the workspace opens.
  if (`${location.pathname}.tsx`.endsWith(path.slice(1))) void Screen.preload();
  return Screen;
}

function routeFile(path: string): RouteFile {
  if (path.endsWith("/_layout.tsx")) return firstRoutes<RouteFile>(path);
  const Screen = firstRoutes.keys().includes(path)
    ? firstRoutes<RouteFile>(path).default
    : laterScreen(path);
  // One element, so that the screen is not drawn again whenever the router draws its route.
  const screen = <Screen />;
  return {
    default: function Route(): ReactNode {
      useEffect(() => warmUp(), []);
      return screen;
    },
  };
}

// The router's own async routes use React's lazy, whose faults `later` describes.
const files = new Map(
  allRoutes
    .keys()
    .sort((a, b) => urgencyOf(a) - urgencyOf(b))
    .map((path) => [path, routeFile(path)]),
);
const routes = Object.assign(<File,>(path: string) => files.get(path) as File, {
  keys: allRoutes.keys,
  resolve: allRoutes.resolve,
  id: "routes",
});

export function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}
