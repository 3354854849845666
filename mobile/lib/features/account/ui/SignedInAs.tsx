import { useState, type ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { RowsCard } from "../../../components/RowsCard";
import { useAccount } from "../../../storage/account";
import { signOut } from "../../../workspace/account";
import { useUnsentWarning } from "../useUnsentWarning";

function SignOutQuestion({ onClose }: { onClose(): void }): ReactNode {
  const warning = useUnsentWarning("anywhere");
  return (
    <Confirm
      title="Sign out?"
      message={`Signing in needs a connection.${warning && ` ${warning} Unsent work stays on this phone until you sign in here again.`}`}
      action="Sign out now"
      variant="accent"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

/** The card that leads to Account and signs out. Its children are further rows. */
export function SignedInAs({
  onAccount,
  children,
}: {
  onAccount(): void;
  children?: ReactNode;
}): ReactNode {
  const email = useAccount((state) => state.user?.email);
  const [leaving, setLeaving] = useState(false);
  return (
    <RowsCard heading="Account">
      <ListRow
        left={<Icon name="person" />}
        title="Your account"
        detail={email}
        onPress={onAccount}
      />
      {children}
      <ListRow
        left={<Icon name="logout" />}
        title="Sign out"
        onPress={() => setLeaving(true)}
      />
      {leaving && <SignOutQuestion onClose={() => setLeaving(false)} />}
    </RowsCard>
  );
}
