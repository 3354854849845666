import { act, renderHook } from "@testing-library/react-native";
import { useInIdleTime } from "./useInIdleTime";

test("a long job runs in short turns, stops when nobody waits, and is done once for all", () => {
  jest.useFakeTimers();
  let slices = 0;
  function* job() {
    while (slices < 100) {
      slices += 1;
      jest.setSystemTime(Date.now() + 2);
      yield slices / 100;
    }
    return "answer";
  }
  const left = renderHook(() => useInIdleTime(job));
  expect(slices).toBe(0);
  act(() => jest.runOnlyPendingTimers());
  left.unmount();
  act(() => jest.runAllTimers());
  expect(slices).toBe(4);

  const both = renderHook(() => [useInIdleTime(job), useInIdleTime(job)]);
  act(() => jest.runAllTimers());
  expect([slices, ...both.result.current]).toEqual([100, "answer", "answer"]);
  expect(renderHook(() => useInIdleTime(job)).result.current).toBe("answer");
});
