import { useState, type ReactNode } from "react";
import { IconButton } from "../../../components/Button";
import { printPage } from "../../../device/print";
import { Menu } from "../../matches";
import { pickListPage } from "../pickListPage";
import type { PickListState } from "../usePickList";

type Props = { list: PickListState; onCompare(): void; onPlayoffs(): void };

/** For the pick list's header. */
export function PickListMenu({
  list,
  onCompare,
  onPlayoffs,
}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="more_vert" label="More" onPress={() => setOpen(true)} />
      {open && (
        <Menu
          title="Pick list"
          onClose={() => setOpen(false)}
          items={[
            list.candidates.size > 1 && {
              icon: "balance",
              title: "Compare teams",
              onPress: onCompare,
            },
            list.candidates.size > 0 && {
              icon: "print",
              title: "Print the list",
              onPress: () => printPage(pickListPage(list)),
            },
            { icon: "trophy", title: "Playoffs", onPress: onPlayoffs },
          ]}
        />
      )}
    </>
  );
}
