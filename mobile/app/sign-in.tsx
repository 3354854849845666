import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { CredentialsForm } from "../lib/features/account";

export default function SignIn(): ReactNode {
  return (
    <Screen
      pane={
        <CredentialsForm
          mode="login"
          onSwitch={() => router.replace("/sign-up")}
        />
      }
    />
  );
}
