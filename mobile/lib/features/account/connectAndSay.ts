import type { Workspace } from "@toolbox/rules/api";
import { showToast } from "../../components/Toast";
import type { PhoneWorkspace } from "../../storage/phone";
import { connect } from "../../workspace/connect";

/** Connects, and says so. Resolves to the id of the phone's competition, if the team is at another. */
export async function connectAndSay(
  unlinked: PhoneWorkspace,
  workspace: Workspace,
): Promise<string | undefined> {
  const { question } = await connect(unlinked, workspace);
  showToast("This phone’s work came along");
  return question?.theirs.id;
}
