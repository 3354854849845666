import { signInSchema, signUpSchema } from "@toolbox/rules/api";
import type { ReactNode } from "react";
import { z } from "zod";
import { createStore } from "zustand";
import { postCredentials } from "../../../api/auth";
import { serverUrl } from "../../../api/client";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { canChangeServer } from "../../../device/serverAddress";
import { useAccount } from "../../../storage/account";
import { acceptSignIn } from "../../../workspace/session";
import { InstallCard } from "../../install";
import { typedServerSchema } from "../forms";
import { useSimpleForm } from "../useSimpleForm";
import { currentPasswordField, nameField, newPasswordField } from "./fields";

const modes = {
  login: {
    title: "Sign in",
    schema: signInSchema.extend({
      displayName: z.string().optional(),
      server: typedServerSchema,
    }),
    other: "Create an account",
    passwordField: currentPasswordField,
  },
  signup: {
    title: "Sign up",
    schema: signUpSchema.extend({ server: typedServerSchema }),
    other: "I have an account",
    passwordField: newPasswordField,
  },
};

/** What one form hands to the other, so that only the password is typed again. */
const carried = createStore<{
  email?: string;
  displayName?: string;
  server?: string;
}>(() => ({}));

function WhySignIn(): ReactNode {
  const reason = useAccount((state) => state.signOutReason);
  if (!reason)
    return (
      <Txt>
        Robotics Toolbox needs a connection this once. After that it works with
        no signal.
      </Txt>
    );
  return (
    <Card>
      <Txt kind="control" color={colors.stale}>
        You were signed out
      </Txt>
      <Txt role="alert">{reason}</Txt>
    </Card>
  );
}

type Props = {
  mode: keyof typeof modes;
  /** From Sign in to Sign up, or back. */
  onSwitch(): void;
};

export function CredentialsForm({ mode, onSwitch }: Props): ReactNode {
  const { title, schema, other, passwordField } = modes[mode];
  const { control, getValues, submit, busy, error } = useSimpleForm({
    schema,
    values: {
      email: "",
      password: "",
      server: serverUrl(),
      ...carried.getState(),
    },
    refusals: { email_taken: "email" },
    async send({ server, ...credentials }) {
      if (server !== serverUrl()) await useAccount.update({ server });
      await acceptSignIn(await postCredentials(mode, credentials));
      carried.setState({}, true);
    },
  });

  function switchForm(): void {
    const { password, ...rest } = getValues();
    carried.setState(rest);
    onSwitch();
  }

  return (
    <Pane>
      <Txt kind="title" role="heading">
        {title}
      </Txt>
      <InstallCard />
      <WhySignIn />
      {mode === "signup" && (
        <FormField {...nameField} control={control} name="displayName" />
      )}
      <FormField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...passwordField}
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {canChangeServer && (
        <FormField
          control={control}
          name="server"
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ErrorText>{error}</ErrorText>
      <Button variant="accent" label={title} working={busy} onPress={submit} />
      <Button variant="plain" label={other} onPress={switchForm} />
    </Pane>
  );
}
