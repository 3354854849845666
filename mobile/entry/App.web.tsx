import { ExpoRoot } from "expo-router";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { later, loadAllLater } from "../lib/components/later";
import { keepOfflineCopy } from "../lib/device/offlineCopy.web";
import { RouteDownload } from "./RouteDownload.web";

type RouteFile = { default: ComponentType };

/** These are in the script that loads at start. Every other route has a script of its own. */
const firstRoutes = require.context(
  "../app",
  true,
  /(^\.\/(index|\+not-found)|\/_layout)\.tsx$/,
);
const allRoutes = require.context("../app", true, /\.tsx$/, "lazy");

let warming: ReturnType<typeof setTimeout> | undefined;

/** Loads the other screens a moment after the first, which by then has drawn its records. */
function warmUp(): void {
  if (__DEV__) return;
  warming ??= setTimeout(() => loadAllLater().then(keepOfflineCopy), 300);
}

function routeFile(path: string): RouteFile {
  if (path.endsWith("/_layout.tsx")) return firstRoutes<RouteFile>(path);
  const Screen = firstRoutes.keys().includes(path)
    ? firstRoutes<RouteFile>(path).default
    : later(
        async () => (await allRoutes<Promise<RouteFile>>(path)).default,
        RouteDownload,
      );
  return {
    default: function Route(): ReactNode {
      useEffect(() => warmUp(), []);
      return <Screen />;
    },
  };
}

// The router's own async routes use React's lazy, whose faults `later` describes.
const files = new Map(allRoutes.keys().map((path) => [path, routeFile(path)]));
const routes = Object.assign(<File,>(path: string) => files.get(path) as File, {
  keys: allRoutes.keys,
  resolve: allRoutes.resolve,
  id: "routes",
});

export function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}
