import { act, fireEvent, screen } from "expo-router/testing-library";

/** Presses the controls with these labels, one after the other. */
export async function tap(...labels) {
  for (const label of labels) {
    // Waiting moves the fake clock on, so a control that is there already is pressed at once.
    const control =
      screen.queryByLabelText(label) ?? (await screen.findByLabelText(label));
    await act(async () => fireEvent.press(control));
  }
}
