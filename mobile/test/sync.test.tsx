import { engine, launch, mount, open, press, slowly } from "./app";
import NetInfo from "@react-native-community/netinfo";
import { teamScoutId } from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import axios from "axios";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { ApiError } from "../lib/api/errors";
import { StorageError } from "../lib/device/storageError";
import { useAccount } from "../lib/storage/account";
import { disk } from "../lib/storage/disk";
import { usePreferences } from "../lib/storage/preferences";
import { fakeServer } from "../lib/sync/test/fakeApi";
import { startOnPhone } from "../lib/workspace/phoneWorkspaces";
import { useSession } from "../lib/workspace/session";

const spies = [];
const spy = (object, method) =>
  spies[spies.push(jest.spyOn(object, method)) - 1];
afterEach(() => spies.splice(0).forEach((one) => one.mockRestore()));

const see = (text) => screen.findByText(text, {}, slowly);
const savePlan = (name, id = v4(), seen?) =>
  act(() => engine().save("plans", id, { name }, seen));

async function launchOnline() {
  await launch();
  const { user, workspace } = useSession.getState().open;
  const server = fakeServer({ now: () => Date.now() });
  server.workspace.id = workspace.id;
  server.admit(user.id);
  const api = server.client(user.id);
  axios.defaults.adapter = ({ url, params, data }) => {
    if (url === "/seasons")
      return Promise.resolve({ status: 200, data: shippedSeasons() });
    const [, , workspaceId, name, id] = url.split("/");
    if (name !== "changes" && !id) throw new Error("Not served");
    const reply = id
      ? api.put(workspaceId, name, id, JSON.parse(data))
      : api.changes(workspaceId, params.since);
    return reply.then(
      (body) => ({ status: 200, data: body }),
      ({ status, code, message }) =>
        status
          ? { status, data: { code, message } }
          : Promise.reject(new Error(message)),
    );
  };
  await see("Online · 0 pending");
  return { server, user, switches: api.switches };
}

test("the pill and the Sync screen name a failing server, and Sync now retries what it refused", async () => {
  const { server, switches } = await launchOnline();
  switches.refuse = (name) =>
    name && new ApiError(507, "disk_full", "The server's disk is full.");
  await savePlan("A");
  await press("button", "Server error · 1 pending");
  await see("The server's disk is full.");

  switches.refuse = (name) =>
    name && new ApiError(413, "storage_full", "The workspace is full.");
  await see("Needs attention (1)");
  switches.refuse = undefined;
  await press("button", "Sync now");
  await see("Everything is sent");
  expect(server.records()).toMatchObject([{ name: "A" }]);
});

test("the pill shows a clash, and full storage until what was not written has been", async () => {
  await launchOnline();
  const set = spy(disk, "set").mockRejectedValue(
    new StorageError("database or disk is full"),
  );
  await act(() => usePreferences.update({ reminderLeadMinutes: 30 }));
  await see("Storage full · 0 pending");
  set.mockRestore();
  await see("Online · 0 pending");
  expect(await disk.get("v1/preferences")).toContain(":30");

  const id = v4();
  for (const name of ["A", "B"]) await savePlan(name, id, null);
  await press("button", "1 clash · 0 pending");
  await see("Clashes (1)");
});

test("a clash keeps its place when its other version is taken", async () => {
  await launch("/sync");
  const { id: workspaceId } = useSession.getState().open.workspace;
  for (const teamNumber of [11, 22])
    for (const text of ["A", "B"]) {
      jest.setSystemTime(Date.now() + 1000);
      const [id, change] = [
        teamScoutId(workspaceId, teamNumber),
        { teamNumber, drivetrain: text, notes: text },
      ];
      await act(() => engine().save("team-scouts", id, change, null));
    }
  const cards = () =>
    screen.getAllByText(/^Team \d+ · /).map(({ props }) => props.children);
  const before = cards();
  expect(before).toHaveLength(4);
  await press("button", `Use other: ${before[2]}`);
  await see("Versions swapped");
  expect(cards()).toEqual(before);
});

test("a phone that connects from another competition is asked whether it is the same one", async () => {
  await launchOnline();
  const choose = (name) =>
    act(() =>
      engine().save("competitions", v4(), {
        name,
        chosenAt: new Date().toISOString(),
      }),
    );
  await choose("State Champs");
  const user = { ...useAccount.getState().user, email: "ana@example.org" };
  await act(() => useAccount.update({ user }));
  await act(() => startOnPhone({ teamNumber: 4321 }));
  await choose("State Championship");
  await open("/connect");
  await press("button", /^4321 Gears/);
  await press("button", "Yes, merge them");
  await see("Merged into State Champs");
  expect(screen).toHavePathname("/");
});

test("the app goes on syncing when the system never says that the connection is back", async () => {
  const { server, switches } = await launchOnline();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  switches.offline = true;
  await act(async () => report({ isConnected: false }));
  await savePlan("A");
  await see("Offline · 1 pending");
  switches.offline = false;
  await see("Online · 0 pending");
  expect(server.records()).toHaveLength(1);
  await act(async () => report({ isConnected: true }));
});

test("Recently deleted says who and when, and Restore can be undone", async () => {
  await launch("/sync");
  const id = v4();
  await savePlan("A", id);
  await act(() => engine().remove("plans", id));
  await see(/^You · \d+:\d\d/);
  await press("button", "Restore Plan A");
  expect(screen.queryByText(/Recently deleted/)).toBeNull();
  await press("button", "Undo: Restored");
  await see("Recently deleted (1)");
});

test("a removed member is told on each screen", async () => {
  const { server, user } = await launchOnline();
  server.removeMember(user.id);
  await see("Access ended · 0 pending");
  for (const route of ["/calculator", "/scout", "/teams"]) {
    await open(route);
    await see(/You were removed from the team/);
  }
});

test("a list whose records can't be read says so, and shows them once they can", async () => {
  await launch();
  await savePlan("Defence");
  const { keys } = disk;
  const failing = spy(disk, "keys").mockImplementation((prefix) =>
    prefix.endsWith("records/")
      ? Promise.reject(new StorageError("locked"))
      : keys(prefix),
  );
  screen.unmount();
  useSession.setState({ started: false, open: undefined });
  await mount();
  await open("/plans");
  await see("The records on this phone can't be read");
  const again = press("button", "Try again");
  failing.mockRestore();
  await again;
  await see("Defence");
});
