import type { ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { usePhone } from "../../../storage/phone";
import { workspaceTitle } from "../../../workspace/identity";
import { openOnPhone } from "../../../workspace/session";
import { unlinkLostAccounts } from "../../../workspace/unlink";
import { useRefresh } from "../../../workspace/useRefresh";

/** A row for each workspace that lives on this phone. */
export function PhoneWorkspaces({ onOpened }: { onOpened(): void }): ReactNode {
  const workspaces = usePhone((state) => state.workspaces);
  const { run, error } = useAction();
  useRefresh(unlinkLostAccounts);
  return (
    <>
      {workspaces
        .filter(({ origin }) => origin !== "demo")
        .map((unlinked) => (
          <ListRow
            key={unlinked.owner}
            title={workspaceTitle(unlinked.workspace)}
            detail={
              unlinked.origin === "lost"
                ? "Lost by the server · work is kept on this phone"
                : "On this phone"
            }
            onPress={() => run(() => openOnPhone(unlinked).then(onOpened))}
          />
        ))}
      <ErrorText>{error}</ErrorText>
    </>
  );
}
