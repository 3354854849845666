import { signInSchema, signUpSchema } from "@toolbox/rules/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { createStore } from "zustand";
import { postCredentials } from "../../../api/auth";
import { serverUrl } from "../../../api/client";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { fieldErrors } from "../../../components/fieldErrors";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { canChangeServer } from "../../../device/serverAddress";
import { useAccount } from "../../../storage/account";
import { acceptSignIn } from "../../../workspace/session";
import { useTypedForm } from "../useTypedForm";

const modes = {
  login: {
    title: "Sign in",
    schema: signInSchema,
    other: "Create an account",
    otherRoute: "/sign-up",
    password: "current-password",
    hint: "Forgot it? Whoever runs your server can reset it.",
  },
  signup: {
    title: "Sign up",
    schema: signUpSchema,
    other: "I have an account",
    otherRoute: "/sign-in",
    password: "new-password",
    hint: "At least 8 characters.",
  },
} as const;

/** What one form hands to the other, so that only the password is typed again. */
const carried = createStore<{
  email?: string;
  displayName?: string;
  server?: string;
}>(() => ({}));

export function CredentialsForm({
  mode,
}: {
  mode: keyof typeof modes;
}): ReactNode {
  const { title, schema, other, otherRoute, password, hint } = modes[mode];
  const { form, bind, setErrors } = useTypedForm({
    email: "",
    password: "",
    displayName: "",
    server: serverUrl(),
    ...carried.getState(),
  });
  const { run, busy, error } = useAction();

  function switchForm(): void {
    const { email, displayName, server } = form;
    carried.setState({ email, displayName, server });
    router.replace(otherRoute);
  }

  const submit = (): void =>
    run(async () => {
      const parsed = schema.safeParse({
        ...form,
        displayName: form.displayName || undefined,
      });
      const address = form.server.trim().replace(/(\/app)?\/*$/, "");
      setErrors({
        ...fieldErrors(parsed.error),
        server: address ? undefined : "Enter your team's server address.",
      });
      if (!parsed.success || !address) return;
      if (address !== serverUrl())
        await useAccount.keep({
          server: /^https?:\/\//i.test(address)
            ? address
            : `https://${address}`,
        });
      await acceptSignIn(await postCredentials(mode, parsed.data));
      carried.setState({}, true);
    });

  return (
    <Screen>
      <Txt kind="title" role="heading">
        {title}
      </Txt>
      <Txt>
        Robotics Toolbox needs a connection this once. After that it works with
        no signal.
      </Txt>
      {mode === "signup" && (
        <Field
          label="Your name"
          hint="Teammates see it on what you scout."
          autoComplete="name"
          {...bind("displayName")}
        />
      )}
      <Field
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...bind("email")}
      />
      <Field
        label="Password"
        hint={hint}
        secureTextEntry
        autoComplete={password}
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...bind("password")}
      />
      {canChangeServer && (
        <Field
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...bind("server")}
        />
      )}
      <ErrorText>{error}</ErrorText>
      <Button variant="accent" label={title} working={busy} onPress={submit} />
      <Button variant="plain" label={other} onPress={switchForm} />
    </Screen>
  );
}
