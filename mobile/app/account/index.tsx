import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Account } from "../../lib/features/account";

export default function AccountRoute(): ReactNode {
  return <Screen title="Your account" pane={<Account />} />;
}
