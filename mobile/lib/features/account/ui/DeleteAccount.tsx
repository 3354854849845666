import type { Account } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { deleteAccount, getAccount } from "../../../api/auth";
import { ListRow } from "../../../components/Card";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { eraseUser } from "../../../workspace/endedAccess";
import { useUnsentWarning } from "../useUnsentWarning";
import { ConfirmAfterSending } from "./ConfirmAfterSending";

function Question({
  account: { user, captainOf },
  onClose,
}: {
  account: Account;
  onClose(): void;
}): ReactNode {
  const paragraphs = [
    "This can't be undone. What you sent stays with your teammates.",
    ...captainOf.map(({ workspace: { teamNumber, teamName }, nextCaptain }) =>
      nextCaptain
        ? `${nextCaptain.displayName} takes over as captain of ${teamNumber} ${teamName}.`
        : `${teamNumber} ${teamName} has no other member, so it is deleted with all its records.`,
    ),
    useUnsentWarning("anywhere"),
  ];
  async function erase(): Promise<void> {
    await deleteAccount();
    await eraseUser(user.id);
  }
  return (
    <ConfirmAfterSending
      title="Delete your account?"
      message={paragraphs.join("\n\n").trim()}
      action="Delete my account"
      onConfirm={erase}
      onClose={onClose}
    />
  );
}

/** Asks the server first, so that the question names who takes over today. */
export function DeleteAccount(): ReactNode {
  const [account, setAccount] = useState<Account>();
  const { run, busy, error } = useAction();
  return (
    <>
      <ListRow
        destructive
        title="Delete account"
        detail={busy ? "Checking your workspaces…" : undefined}
        onPress={() => run(async () => setAccount(await getAccount()))}
      />
      <ErrorText>{error}</ErrorText>
      {account && (
        <Question account={account} onClose={() => setAccount(undefined)} />
      )}
    </>
  );
}
