import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { SignUp } from "../lib/features/account";

export default function SignUpRoute(): ReactNode {
  return (
    <Screen pane={<SignUp onSignIn={() => router.replace("/sign-in")} />} />
  );
}
