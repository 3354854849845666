import { useState, type ReactNode } from "react";
import { IconButton } from "./Button";
import { ListRow } from "./Card";
import { Dialog } from "./Dialog";
import { Icon, type IconName } from "./Icon";
import { RowsCard } from "./RowsCard";
import { ErrorText } from "./Txt";
import { useAction } from "./useAction";

type MenuItem = {
  /** "delete" gives the row the look of one that deletes. */
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): unknown;
};

type Props = { title: string; items: (MenuItem | false)[] };

/** A choice of actions, which closes once one has succeeded. */
export function Menu({
  title,
  items,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { run, error } = useAction();
  return (
    <Dialog title={title} onClose={onClose} dismiss="Close">
      <ErrorText>{error}</ErrorText>
      <RowsCard>
        {items
          .filter((item) => item !== false)
          .map(({ icon, onPress, ...words }) => (
            <ListRow
              key={words.title}
              {...words}
              destructive={icon === "delete"}
              left={icon === "delete" ? undefined : <Icon name={icon} />}
              onPress={() =>
                run(async () => {
                  await onPress();
                  onClose();
                })
              }
            />
          ))}
      </RowsCard>
    </Dialog>
  );
}

/** The three dots of a header, which hold its screen's rarer actions. */
export function MenuButton({
  label,
  ...menu
}: Props & { label: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more_vert"
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
