import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { colors } from "../colors";

/** Stands in for a screen while its data is read from the phone. */
export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.accent.rest}
      style={{ flex: 1 }}
    />
  );
}
