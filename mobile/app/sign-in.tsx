import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { Welcome } from "../lib/features/account";
import { startAtHome } from "../lib/startAtHome";

export default function SignInRoute(): ReactNode {
  return (
    <Screen
      pane={
        <Welcome
          onOpened={startAtHome}
          onInvitation={() => router.push("/join")}
          onSignUp={() => router.replace("/sign-up")}
        />
      }
    />
  );
}
