import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";

export function ScoutButton(): ReactNode {
  return (
    <Button
      variant="accent"
      label="Scout a match"
      onPress={() => router.push("/scout")}
    />
  );
}
