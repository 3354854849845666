import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { Home } from "../lib/features/home";

export default function HomeRoute(): ReactNode {
  return (
    <Screen pane={<Home onOpen={(place) => router.push(`/${place}`)} />} />
  );
}
