import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SavedSheet } from "../../lib/features/calculator";

export default function SheetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedSheet key={id} id={id} />;
}
