import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Icon, type IconName } from "../../../components/Icon";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";

export type MenuItem = {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): unknown;
};

type Props = { title: string; items: (MenuItem | false)[]; onClose(): void };

/** A choice of actions, which closes once one has succeeded. */
export function Menu({ title, items, onClose }: Props): ReactNode {
  const { run, error } = useAction();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button variant="plain" label="Close" onPress={onClose} />}
    >
      <ErrorText>{error}</ErrorText>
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
    </Dialog>
  );
}
