import type { ReactNode } from "react";
import { CredentialsForm } from "../lib/account/ui/CredentialsForm";

export default function SignIn(): ReactNode {
  return <CredentialsForm mode="login" />;
}
