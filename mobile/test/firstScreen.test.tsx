import { open, press, slowly, stored, type } from "./app";
import { teamScoutId } from "@toolbox/rules/records";
import { getDocumentAsync } from "expo-document-picker";
import {
  act,
  renderRouter,
  screen,
  waitFor,
} from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { join } from "node:path";
import { Share } from "react-native";
import { v4 } from "uuid";
import { photoFiles } from "../lib/device/photoStore";
import { useSession } from "../lib/workspace/session";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const session = () => useSession.getState().open;

test("a phone with no server or team name invites and backs up, and an empty one joins by the link and opens the backup with its photo", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  renderRouter({ appDir: join(__dirname, "../app"), overrides: {} });
  await press("button", "Start without an account");
  await press("button", "Settings");
  await press("button", /^Invitation/);
  await press("button", /^Add your team number/);
  await type("Team number", "4321");
  await press("button", "Save");
  await press("button", "Share as a link");
  const link = share.mock.calls[0][0].message;
  expect(link).toMatch(/^roboticstoolbox:\/\/join\?i=/);

  const { engine, workspace } = session();
  const photoId = v4();
  await photoFiles.write(photoId, Uint8Array.of(255, 216, 7).buffer);
  await act(() =>
    engine.save("team-scouts", teamScoutId(workspace.id, 11), {
      teamNumber: 11,
      photoUrl: `/media/${photoId}`,
    }),
  );
  await open("/handover");
  await press("button", "Save a file");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await open("/settings");
  await press("button", "Remove from this phone");
  await press("button", "Remove for good");
  await waitFor(async () => expect(await photoFiles.list()).toEqual([]));

  await press("button", "Scan an invitation");
  await screen.findByText("Paste a link", {}, slowly);
  await act(async () =>
    screen
      .UNSAFE_getByType("CameraView")
      .props.onBarcodeScanned({ data: link }),
  );
  await type("Your name", "Ana");
  await press("button", "Join on this phone");
  await press("button", "Hand over");
  expect(session()).toMatchObject({
    linked: false,
    user: { displayName: "Ana" },
    workspace: { id: workspace.id, teamNumber: 4321, teamName: "" },
  });
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: shareAsync.mock.calls[0][0] }],
  });
  await press("button", "Open a file");
  await screen.findByText("Where they are", {}, slowly);
  expect(stored("team-scouts")).toMatchObject([{ teamNumber: 11 }]);
  expect([...(await photoFiles.read(photoId))]).toEqual([255, 216, 7]);
});
