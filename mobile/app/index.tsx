import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { Home, type Place } from "../lib/features/home";

const open = (place: Place): void => router.push(`/${place}`);

export default function HomeRoute(): ReactNode {
  return <Screen pane={<Home onOpen={open} />} />;
}
