import { signInSchema, signUpSchema } from "@toolbox/rules/api";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { createStore } from "zustand";
import { serverUrl } from "../../../api/client";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { ErrorText } from "../../../components/Txt";
import { canChangeServer } from "../../../device/serverAddress";
import { useAccount } from "../../../storage/account";
import { usePhone } from "../../../storage/phone";
import { signIn } from "../../../workspace/account";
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

type Props = {
  mode: keyof typeof modes;
  /** The address to offer, if not the last one used. */
  server?: string;
  /** Another button on the screen has the accent. */
  secondary?: boolean;
  /** From Sign in to Sign up, or back. */
  onSwitch(): void;
};

export function CredentialsForm({
  mode,
  server: offered,
  secondary,
  onSwitch,
}: Props): ReactNode {
  const { title, schema, other, passwordField } = modes[mode];
  const { control, getValues, submit, busy, error } = useSimpleForm({
    schema,
    values: {
      email: "",
      password: "",
      displayName: usePhone.getState().profile?.name || undefined,
      server: (canChangeServer && offered) || serverUrl(),
      ...carried.getState(),
    },
    refusals: { email_taken: "email" },
    async send({ server, ...credentials }) {
      if (server !== serverUrl()) await useAccount.update({ server });
      await signIn(mode, credentials);
      carried.setState({}, true);
    },
  });

  function switchForm(): void {
    const { password, ...rest } = getValues();
    carried.setState(rest);
    onSwitch();
  }

  return (
    <>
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
      <Row style={styles.buttons}>
        <Button
          variant="plain"
          label={other}
          onPress={switchForm}
          style={styles.grow}
        />
        <Button
          variant={secondary ? "neutral" : "accent"}
          label={title}
          working={busy}
          onPress={submit}
          style={styles.grow}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap-reverse" },
  grow: { flexGrow: 1, flexShrink: 1 },
});
