import type { Workspace } from "@toolbox/rules/api";
import { showToast } from "../../components/Toast";
import type { PhoneWorkspace } from "../../storage/phone";
import { connect } from "../../workspace/connect";

/** Connects, and says where the work went. */
export async function connectAndSay(
  unlinked: PhoneWorkspace,
  workspace: Workspace,
): Promise<void> {
  const { question } = await connect(unlinked, workspace);
  showToast(
    question
      ? `This phone’s work is under ${question.theirs.name}`
      : "This phone’s work came along",
  );
}
