import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Dialog } from "../lib/components/Dialog";
import { DialogHost } from "../lib/components/DialogHost";
import { showToast, ToastHost } from "../lib/components/Toast";

const metrics = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 0, bottom: 0, left: 0, right: 0 },
};
const app = (dialog?) => (
  <SafeAreaProvider initialMetrics={metrics}>
    <DialogHost>
      {dialog}
      <ToastHost />
    </DialogHost>
  </SafeAreaProvider>
);
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
const undoButton = () => screen.queryByLabelText("Undo: Q3 deleted");

beforeEach(() => jest.useFakeTimers());

test("a toast's words leave the title after four seconds, and its Undo after ten", () => {
  render(app());
  act(() => showToast("Q3 deleted", () => {}));
  screen.getByText("Q3 deleted");
  wait(4);
  expect(screen.queryByText("Q3 deleted")).toBeNull();
  wait(5);
  expect(undoButton()).not.toBeNull();
  wait(1);
  expect(undoButton()).toBeNull();
});

test("an Undo that is offered under a dialog waits until that has closed", () => {
  const undo = jest.fn();
  render(app(<Dialog title="Two versions" onClose={() => {}} />));
  act(() => showToast("Q3 deleted", undo));
  for (const seconds of [4, 60]) wait(seconds);
  screen.rerender(app());
  fireEvent.press(undoButton());
  expect(undo).toHaveBeenCalledTimes(1);
});
