import type { ReactNode } from "react";
import { CredentialsForm } from "../lib/account/ui/CredentialsForm";

export default function SignUp(): ReactNode {
  return <CredentialsForm mode="signup" />;
}
