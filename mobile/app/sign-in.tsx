import type { ReactNode } from "react";
import { CredentialsForm } from "../lib/features/account";

export default function SignIn(): ReactNode {
  return <CredentialsForm mode="login" />;
}
