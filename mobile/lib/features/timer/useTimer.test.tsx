import { act, renderHook } from "@testing-library/react-native";
import { shippedSeasons } from "@toolbox/rules/season";
import { freshRun } from "@toolbox/rules/timer";
import { play } from "expo-audio";
import { useState } from "react";
import { useTimer } from "./useTimer";

test("a run that its caller stores can be restarted, and sounds again", async () => {
  jest.useFakeTimers();
  const [season] = shippedSeasons();
  const { result } = renderHook(() =>
    useTimer(season, ...useState(freshRun("auto"))),
  );
  await act(async () => result.current.start());
  await act(async () => jest.advanceTimersByTime(12_340));
  expect(result.current.readNow().elapsed).toBe(12.34);
  await act(async () => jest.advanceTimersByTime(18_000));
  expect(result.current.status).toBe("finished");
  expect(play).toHaveBeenCalledTimes(2);

  await act(async () => result.current.restart());
  expect(result.current).toMatchObject({
    status: "running",
    mode: "auto",
    clock: 30,
  });
  expect(play).toHaveBeenCalledTimes(3);
});
