// The props that these fields have in every form.

export const nameField = {
  label: "Your name",
  hint: "Teammates see it on what you scout.",
  autoComplete: "name",
} as const;

const hidden = { secureTextEntry: true, autoCapitalize: "none" } as const;

export const currentPasswordField = {
  ...hidden,
  hint: "Forgot it? Whoever runs your server can reset it.",
  autoComplete: "current-password",
} as const;

export const newPasswordField = {
  ...hidden,
  hint: "At least 8 characters.",
  autoComplete: "new-password",
} as const;
