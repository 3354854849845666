import { engine, launch, mount, open, press, slowly } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { limits } from "@toolbox/rules/records";
import axios from "axios";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { useSession } from "../lib/workspace/session";

test("with a keystore that can't be read the tools still open, until the server asks to sign in", async () => {
  await launch();
  screen.unmount();
  jest
    .spyOn(require("expo-secure-store"), "getItemAsync")
    .mockRejectedValueOnce(new Error("Could not decrypt the value"));
  useSession.setState({ started: false, open: undefined });
  await mount();
  await screen.findByText("Offline · 0 pending", {}, slowly);

  const data = { code: "signed_out", message: "Sign in to continue." };
  axios.defaults.adapter = async (config) => ({ status: 401, data, config });
  await act(() => engine().sync());
  await screen.findByLabelText("Password", {}, slowly);
});

test("unsaved changes to several full plans stay within what Android reads from one key", async () => {
  await launch();
  const points = Array(limits.pointsPerPlan).fill([0.123, 0.456]);
  const strokes = [{ color: "#ffffff", width: 2, points }];
  for (const id of [v4(), v4(), v4(), v4()]) {
    await act(() => engine().save("plans", id, { name: id, strokes }));
    await open(`/plans/${id}`);
    await screen.findByText(id, {}, slowly);
    await press("button", "Clear");
  }
  await open("/plans");
  expect(await screen.findAllByText(/Has unsaved changes/)).toHaveLength(4);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const largest = Math.max(...stored.map(([, text]) => text.length));
  expect(largest).toBeLessThan(limits.recordBytes);
});
