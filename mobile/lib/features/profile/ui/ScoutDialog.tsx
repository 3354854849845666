import { nameChangeSchema } from "@toolbox/rules/api";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { localStore, useWorkspace } from "../../../workspace/hooks";
import { scoutAs } from "../../../workspace/phoneWorkspaces";
import { FormDialog, nameField, useSimpleForm } from "../../account";

const mostRecent = 6;

export function ScoutDialog({ onClose }: { onClose(): void }): ReactNode {
  const session = useWorkspace();
  const current = session.user.displayName;
  const store = localStore(session, "recent-scouts", { names: [] as string[] });
  const others = useStore(store).names.filter((name) => name !== current);
  async function choose(name: string): Promise<void> {
    await scoutAs(session, name);
    onClose();
    await store.update({
      names: [current, ...others].filter(Boolean).slice(0, mostRecent),
    });
  }
  const form = useSimpleForm({
    schema: nameChangeSchema,
    values: { displayName: "" },
    send: ({ displayName }) => choose(displayName),
  });
  return (
    <FormDialog title="Who is scouting?" form={form} onClose={onClose}>
      {others.length > 0 && (
        <Row style={{ flexWrap: "wrap" }}>
          {others.map((name) => (
            <Button key={name} label={name} onPress={() => choose(name)} />
          ))}
        </Row>
      )}
      <FormField
        {...nameField}
        control={form.control}
        name="displayName"
        autoFocus={others.length === 0}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
