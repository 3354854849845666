import { ownerOf, storageKeys } from "../../storage/keys";
import { entriesUnder } from "../../storage/ownedData";
import { tapLogOf } from "./tapLog";

test("a running match's taps are stored with its workspace's drafts, also where it has no account", async () => {
  const owner = ownerOf("phone", "workspace");
  const log = tapLogOf({
    engine: {},
    owner,
    user: { id: "scout" },
    workspace: { id: "workspace" },
  });
  await log.add("page", { key: "leave", count: 1 });
  expect(await entriesUnder(storageKeys.local(owner))).toEqual([
    [expect.any(String), expect.stringContaining("leave")],
  ]);
});
