import { nameChangeSchema, passwordChangeSchema } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { patchAccount, postPassword } from "../../../api/auth";
import { ListRow } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useAccount } from "../../../storage/account";
import { rememberUser } from "../../../workspace/account";
import { useSimpleForm } from "../useSimpleForm";
import { DeleteAccount } from "./DeleteAccount";
import { currentPasswordField, nameField, newPasswordField } from "./fields";
import { FormDialog } from "./FormDialog";

function NameDialog({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose(): void;
}): ReactNode {
  const form = useSimpleForm({
    schema: nameChangeSchema,
    values: { displayName },
    send: (name) => patchAccount(name).then(rememberUser).then(onClose),
  });
  return (
    <FormDialog title="Change name" form={form} onClose={onClose}>
      <FormField
        {...nameField}
        control={form.control}
        name="displayName"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

function PasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const form = useSimpleForm({
    schema: passwordChangeSchema,
    values: { currentPassword: "", newPassword: "" },
    refusals: { wrong_password: "currentPassword" },
    async send(passwords) {
      await postPassword(passwords);
      showToast("Password changed");
      onClose();
    },
  });
  const { control, submit } = form;
  return (
    <FormDialog title="Change password" form={form} onClose={onClose}>
      <Txt>Your other phones will be signed out.</Txt>
      <FormField
        {...currentPasswordField}
        control={control}
        name="currentPassword"
        label="Current password"
      />
      <FormField
        {...newPasswordField}
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}

/** It needs no workspace, so someone who has none can still change or delete their account. */
export function Account(): ReactNode {
  const user = useAccount((state) => state.user);
  const [changing, setChanging] = useState<"name" | "password">();
  const close = (): void => setChanging(undefined);
  if (!user) return null;
  return (
    <Pane width="main">
      <Txt>{`Signed in as ${user.email}`}</Txt>
      <RowsCard>
        <ListRow
          title="Change name"
          detail={user.displayName}
          onPress={() => setChanging("name")}
        />
        <ListRow
          title="Change password"
          onPress={() => setChanging("password")}
        />
      </RowsCard>
      <DeleteAccount />
      {changing === "name" && (
        <NameDialog displayName={user.displayName} onClose={close} />
      )}
      {changing === "password" && <PasswordDialog onClose={close} />}
    </Pane>
  );
}
