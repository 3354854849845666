import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { later } from "../../../components/later";
import { useWorkspace } from "../../../workspace/hooks";

const TeamDialog = later(async () => (await import("./TeamDialog")).TeamDialog);

/** Asks for the team's number while there is none. `why` follows the title: "to see your own matches". */
export function AskForTeam({ why }: { why: string }): ReactNode {
  const [asking, setAsking] = useState(false);
  if (useWorkspace().workspace.teamNumber) return null;
  return (
    <>
      <ListRow
        left={<Icon name="groups" color={colors.accent.rest} />}
        title="Add your team number"
        detail={why}
        onPress={() => setAsking(true)}
      />
      {asking && <TeamDialog onClose={() => setAsking(false)} />}
    </>
  );
}
