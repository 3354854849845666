import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { CredentialsForm } from "../lib/features/account";

export default function SignUp(): ReactNode {
  return (
    <Screen
      pane={
        <CredentialsForm
          mode="signup"
          onSwitch={() => router.replace("/sign-in")}
        />
      }
    />
  );
}
