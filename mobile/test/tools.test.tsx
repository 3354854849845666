import { play, setAudioModeAsync } from "expo-audio";
import { act, screen, waitFor } from "expo-router/testing-library";
import { v4 } from "uuid";
import { usePreferences } from "../lib/storage/preferences";
import { engine, launch, press } from "./app";
import { phone } from "./notifications";

const MINUTE = 60_000;
const pending = () =>
  [...phone.pending.values()].map(({ trigger }) => trigger.date);

async function matchIn(minutes) {
  const [id, start] = [v4(), Date.now() + minutes * MINUTE];
  await act(() =>
    engine().save("scheduled-matches", id, {
      matchNumber: 5,
      alliance: "red",
      startTime: new Date(start).toISOString(),
    }),
  );
  return { id, start };
}

beforeEach(() =>
  Object.assign(phone, { status: "undetermined", answer: "granted" }),
);

test("check 11: the phone holds one reminder, which follows edits and goes with its match", async () => {
  await launch("/schedule");
  const { id, start } = await matchIn(20);
  await press("switch", "Remind me of Q5");
  await waitFor(() => expect(pending()).toEqual([start - 15 * MINUTE]));
  // The preset's phone is set to the 24-hour clock.
  expect(screen.getByText(/^Starts .*\d\d:\d\d$/)).toBeTruthy();

  await act(() => engine().patch("scheduled-matches", id, { lateMinutes: 25 }));
  await waitFor(() => expect(pending()).toEqual([start + 10 * MINUTE]));
  await act(() => usePreferences.update({ reminderLeadMinutes: 5 }));
  await waitFor(() => expect(pending()).toEqual([start + 20 * MINUTE]));

  await press("button", /Q5/);
  await press("button", "Delete match");
  await waitFor(() => expect(pending()).toEqual([]));
});

test("a refused permission disables the switch and says how to allow it", async () => {
  phone.answer = "denied";
  await launch("/schedule");
  await matchIn(20);
  await press("switch", "Remind me of Q5");
  await screen.findByText(/Allow them in your phone’s Settings/);
  expect(screen.getByRole("switch")).toBeDisabled();
  expect(pending()).toEqual([]);
});

test("check 9: the timer sounds on a silenced phone, and is right after 40 s asleep", async () => {
  await launch("/timer");
  await press("button", "Start");
  const started = Date.now();
  await waitFor(() => expect(play).toHaveBeenCalledTimes(1));
  jest.setSystemTime(started + 40_000);
  await screen.findByText("1:58");
  expect(play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
});
