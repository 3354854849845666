import type { ReactNode } from "react";
import { useWorkspace } from "../../../workspace/hooks";
import { changeWorkspace } from "../../../workspace/phoneWorkspaces";
import {
  FormDialog,
  TeamFields,
  typedPhoneTeamSchema,
  typedTeamOf,
  typedTeamSchema,
  useSimpleForm,
} from "../../account";

export function TeamDialog({ onClose }: { onClose(): void }): ReactNode {
  const session = useWorkspace();
  const form = useSimpleForm({
    schema: session.linked ? typedTeamSchema : typedPhoneTeamSchema,
    values: typedTeamOf(session.workspace),
    send: (team) => changeWorkspace(session, team).then(onClose),
  });
  return (
    <FormDialog title="Number and name" form={form} onClose={onClose}>
      <TeamFields form={form} isNameOptional={!session.linked} />
    </FormDialog>
  );
}
