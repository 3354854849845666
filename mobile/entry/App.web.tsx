import { ExpoRoot } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { later } from "../lib/components/later";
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
  return { default: () => screen };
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
