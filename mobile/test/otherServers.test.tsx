import { engine, launch, open, press, slowly } from "./app";
import { invitationCodeIn, invitationLink } from "@toolbox/rules/handover";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { useAccount } from "../lib/storage/account";
import { startOnPhone } from "../lib/workspace/phoneWorkspaces";
import { signOutHere } from "../lib/workspace/session";

const [ours, other] = ["https://ours.example.org", "https://other.example.org"];
const invitation = `/join?i=${invitationCodeIn(
  invitationLink("join#", {
    server: other,
    joinCode: "BCDFGH",
    sender: {
      id: v4(),
      ownerId: v4(),
      seasonId: "biobuzz-2026",
      teamNumber: 9999,
      teamName: "Bolts",
    },
  }),
)}`;
const serverField = async () =>
  (await screen.findByLabelText("Server address", {}, slowly)).props.value;

beforeEach(async () => {
  await useAccount.update({ server: ours });
  await launch();
});

test("an invitation names its server, which never takes the place of ours on Sign in", async () => {
  await open(invitation);
  await screen.findByText(/other\.example\.org/, {}, slowly);
  expect(screen.queryByText("Join with my account")).toBeNull();

  await act(() => signOutHere("Your sign-in has expired."));
  await open(invitation);
  await press("button", "Join with an account");
  expect(await serverField()).toBe(other);
  await open("/sign-in");
  expect(await serverField()).toBe(ours);
});

test("connecting to a workspace of another team asks first", async () => {
  const user = { ...useAccount.getState().user, email: "ana@example.org" };
  await act(() => useAccount.update({ user }));
  await act(() => startOnPhone({ teamNumber: 9999, teamName: "Bolts" }));
  await act(() => engine().load());
  await open("/connect");
  await press("button", /^4321 Test/);
  await screen.findByText("Give this work to 4321 Test?", {}, slowly);
});
