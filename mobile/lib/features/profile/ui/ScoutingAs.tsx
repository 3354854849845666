import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { later } from "../../../components/later";
import { useWorkspace } from "../../../workspace/hooks";

const ScoutDialog = later(
  async () => (await import("./ScoutDialog")).ScoutDialog,
);

/** Shows whose name goes on what is scouted, and lets a shared tablet pass to the next person. */
export function ScoutingAs(): ReactNode {
  const name = useWorkspace().user.displayName;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        left={
          <Icon name="person" color={name ? undefined : colors.accent.rest} />
        }
        title={name ? `Scouting as ${name}` : "Add your name"}
        onPress={() => setAsking(true)}
      />
      {asking && <ScoutDialog onClose={() => setAsking(false)} />}
    </>
  );
}
