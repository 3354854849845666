import { type ReactNode } from "react";
import { MenuButton } from "../../../components/Menu";
import { printPage } from "../../../device/print";
import { pickListPage } from "../pickListPage";
import type { PickListState } from "../usePickList";

type Props = { list: PickListState; onCompare(): void; onPlayoffs(): void };

/** For the pick list's header. */
export function PickListMenu({
  list,
  onCompare,
  onPlayoffs,
}: Props): ReactNode {
  return (
    <MenuButton
      label="More"
      title="Pick list"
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
  );
}
