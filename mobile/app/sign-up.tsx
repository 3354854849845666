import type { ReactNode } from "react";
import { CredentialsForm } from "../lib/features/account";

export default function SignUp(): ReactNode {
  return <CredentialsForm mode="signup" />;
}
