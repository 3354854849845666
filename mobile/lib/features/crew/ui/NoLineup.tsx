import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { ViewingNotice } from "../../competition";

export function NoLineup({ onAdd }: { onAdd(): void }): ReactNode {
  return (
    <Pane>
      <ViewingNotice />
      <Empty
        icon="table"
        title="No line-up yet"
        hint="With the event’s list of matches, the app shares out the robots among your scouts and shows the gaps."
      >
        <Button variant="accent" label="Add the line-up" onPress={onAdd} />
      </Empty>
    </Pane>
  );
}
