import type { ReactNode } from "react";
import { Menu } from "../../../components/Menu";
import { moreTools, tools, type Opening } from "../tools";

export function MoreTools({
  onOpen,
  onClose,
}: Opening & { onClose(): void }): ReactNode {
  const items = moreTools.map((tool) => {
    const { icon, label, about } = tools[tool];
    return { icon, title: label, detail: about, onPress: () => onOpen(tool) };
  });
  return <Menu title="More tools" items={items} onClose={onClose} />;
}
