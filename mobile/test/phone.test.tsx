import { launch, mount, open, press, slowly, stored, type } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { act, fireEvent, render, screen } from "expo-router/testing-library";
import axios from "axios";
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Dialog } from "../lib/components/Dialog";
import { DialogHost } from "../lib/components/DialogHost";
import { Screen } from "../lib/components/Screen";
import { FormScroll } from "../lib/device/keyboard";
import { downloadPhoto } from "../lib/api/photos";
import { localPhotoUri } from "../lib/device/photoStore";
import { holdReminders } from "../lib/device/reminders";
import { disk } from "../lib/storage/disk";
import { display } from "./keepAwake";
import { phone } from "./notifications";

const pressBack = () =>
  act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
const topScreen = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1).props;

async function startMatch() {
  await launch("/scout");
  await type("Team number", "1234");
  await press("button", "Scout this match");
  await press("button", "Start match");
}
const tapZone = (label) =>
  act(async () =>
    fireEvent(screen.getByLabelText(label), "accessibilityAction"),
  );

test("a live match holds the screen, awake, until it is reviewed and saved", async () => {
  await startMatch();
  await tapZone("Made 3");
  expect(display.window.keptOn).toBe(true);
  if (Platform.OS === "ios") {
    expect(topScreen().gestureEnabled).toBe(false);
    await press("button", "End or restart");
  } else await pressBack();
  await press("button", "End and review");
  expect(display.window.keptOn).toBe(false);
  if (Platform.OS === "ios") expect(topScreen().gestureEnabled).toBe(true);

  await press("button", "Save");
  await screen.findByLabelText("Edit entry", {}, slowly);
  expect(stored("match-scouts")).toMatchObject([
    { teamNumber: 1234, events: [{ key: "hit", count: 3 }] },
  ]);
});

test("a match goes on, awake, after Android has rebuilt the app's window", async () => {
  await startMatch();
  await tapZone("Made 3");
  display.window = undefined;
  await act(async () => screen.unmount());
  display.window = { keptOn: false };
  await mount();
  await open("/scout");
  await screen.findByText(/1 event/);
  expect(display.window.keptOn).toBe(true);
});

test("leaving a form with typed text asks first", async () => {
  await launch("/teams/new");
  await type("Team name", "Gears");
  const leave = () =>
    Platform.OS === "android"
      ? pressBack()
      : act(async () =>
          topScreen().onNativeDismissCancelled({
            nativeEvent: { dismissCount: 1 },
          }),
        );
  if (Platform.OS === "ios")
    expect(topScreen().preventNativeDismiss).toBe(true);
  await leave();
  await press("button", "Keep editing");
  expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Gears");
  await leave();
  await press("button", "Discard");
  expect(screen).toHavePathname("/");
});

test("a screen that crashes shows a way back, and the match in progress is still there", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  await launch("/scout", {
    timer() {
      throw new Error("Out of order.");
    },
  });
  await type("Team number", "1234");
  await press("button", "Scout this match");
  await press("button", "Start match");
  await tapZone("Made 3");
  await open("/timer");
  await screen.findByText(/What you saved is safe. Out of order./);
  await press("button", "Go back");
  await screen.findByText(/1 event/);
  logged.mockRestore();
});

test("only the top dialog can be reached, and the system's way back closes only that one", async () => {
  const closed = [];
  const app = (...titles) => (
    <DialogHost>
      <TextInput aria-label="In the screen" />
      {titles.map((title) => (
        <Dialog key={title} title={title} onClose={() => closed.push(title)}>
          <TextInput aria-label={`In ${title}`} />
        </Dialog>
      ))}
    </DialogHost>
  );
  const reachable = () => screen.getByLabelText(/^In /).props["aria-label"];
  render(app("first"));
  screen.rerender(app("first", "second"));
  expect(reachable()).toBe("In second");
  if (Platform.OS === "android") await pressBack();
  else fireEvent(screen.getByLabelText("second"), "accessibilityEscape");
  expect(closed).toEqual(["second"]);
  screen.rerender(app("first"));
  expect(reachable()).toBe("In first");
  screen.rerender(app());
  expect(reachable()).toBe("In the screen");
});

test("a screen shows its second pane on a tablet, but not on a phone either way up", () => {
  const window = Dimensions.get("window");
  render(
    <Screen
      pane={<TextInput aria-label="Pane" />}
      beside={<TextInput aria-label="Pane" />}
    />,
  );
  for (const [width, height, panes] of [
    [390, 844, 1],
    [844, 390, 1],
    [1280, 800, 2],
  ]) {
    act(() => Dimensions.set({ window: { ...window, width, height } }));
    expect(screen.getAllByLabelText("Pane")).toHaveLength(panes);
  }
  act(() => Dimensions.set({ window }));
});

test.each([
  { top: 59, bottom: 34, left: 0, right: 0 },
  { top: 0, bottom: 21, left: 59, right: 48 },
])("screens and dialogs stay inside the safe area %j", async (insets) => {
  const padding = (element, side) =>
    element
      ? (typeof element.type === "string"
          ? (StyleSheet.flatten(element.props.style)?.[`padding${side}`] ?? 0)
          : 0) + padding(element.parent, side)
      : 0;
  for (const Frame of [Screen, Dialog]) {
    render(
      <SafeAreaInsetsContext value={insets}>
        <DialogHost>
          <Frame title={Frame === Dialog ? "Question" : undefined}>
            <TextInput aria-label="Inside" />
          </Frame>
        </DialogHost>
      </SafeAreaInsetsContext>,
    );
    const inside = await screen.findByLabelText("Inside");
    expect(
      ["Top", "Bottom", "Left", "Right"].map((side) => padding(inside, side)),
    ).toEqual(Object.values(insets));
  }
});

test("a form scrolls to the field being typed in only when the keyboard would cover it", () => {
  render(<FormScroll />);
  const { props, instance } = screen.UNSAFE_getByType(ScrollView);
  props.innerViewRef.current = {};
  const focused = jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({ measureLayout: (_, done) => done(0, 700, 300, 96) });
  const resize = (height) =>
    props.onLayout({ nativeEvent: { layout: { height } } });
  props.onScroll({ nativeEvent: { contentOffset: { y: 250 } } });
  resize(600);
  expect(instance.scrollTo).not.toHaveBeenCalled();
  resize(300);
  expect(instance.scrollTo).toHaveBeenCalledWith({ y: 528, animated: false });
  focused.mockRestore();
});

test("a reminder left by an earlier run is set again, once", async () => {
  const reminder = { id: "q5", at: Date.now() + 60_000, title: "Q5", body: "" };
  const forceStopped = { identifier: "q5", content: reminder };
  phone.pending.set("q5", forceStopped);
  await holdReminders([reminder]);
  const armed = phone.pending.get("q5");
  expect(armed.trigger.date).toBe(reminder.at);
  await holdReminders([reminder]);
  expect(phone.pending.get("q5")).toBe(armed);
});

test("many records are read back whole, in short lists", async () => {
  const entries = Array.from({ length: 450 }, (_, n) => [`many/${n}`, `${n}`]);
  await disk.set(entries);
  AsyncStorage.multiGet.mockClear();
  const texts = [];
  await disk.scan("many/", (text) => texts.push(text));
  expect(texts).toEqual(entries.map(([, text]) => text));
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual(
    [200, 200, 50],
  );
});

test("a photo is kept only once it has arrived whole, and leaves nothing in the cache", async () => {
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  const answer = ({ buffer }) =>
    (axios.defaults.adapter = async (config) => ({
      status: 200,
      data: buffer,
      config,
    }));
  axios.defaults.adapter = () =>
    Promise.reject(new Error("The connection was lost."));
  await expect(downloadPhoto("robot")).rejects.toThrow("Can't reach");
  answer(new TextEncoder().encode("<h1>Guest Wi-Fi</h1>"));
  await expect(downloadPhoto("robot")).rejects.toThrow("Can't reach");
  expect(await localPhotoUri("robot")).toBeUndefined();
  answer(jpeg);
  await downloadPhoto("robot");
  expect([...(await new File(await localPhotoUri("robot")).bytes())]).toEqual([
    ...jpeg,
  ]);
  expect(new File(Paths.cache, "photo-robot").exists).toBe(false);
});
