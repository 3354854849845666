import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { printPage } from "../../../device/print";
import { Menu } from "../../matches";
import { pickListPage } from "../pickListPage";
import type { PickListState } from "../usePickList";
import { ViewDialog } from "./ViewDialog";

type Props = { list: PickListState; onCompare(): void; onPlayoffs(): void };

/** For the pick list's header: its filters and columns, and what else can be done with it. */
export function PickListTools({
  list,
  onCompare,
  onPlayoffs,
}: Props): ReactNode {
  const [open, setOpen] = useState<"view" | "menu">();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <IconButton
        icon="tune"
        label="Filters and columns"
        color={list.filterTexts.length > 0 ? colors.stale : undefined}
        onPress={() => setOpen("view")}
      />
      <IconButton
        icon="more_vert"
        label="More"
        onPress={() => setOpen("menu")}
      />
      {open === "view" && <ViewDialog list={list} onClose={close} />}
      {open === "menu" && (
        <Menu
          title="Pick list"
          onClose={close}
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
