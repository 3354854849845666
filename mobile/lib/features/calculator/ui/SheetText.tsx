import type { ComponentProps, ReactNode } from "react";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import type { Sheet, SheetDraft } from "../sheetDraft";

type Props = Omit<ComponentProps<typeof Txt>, "children"> & {
  draft: SheetDraft;
  /** With nothing to say, it takes no room. */
  says(sheet: Sheet): string | number | undefined;
};

/** Text that follows the sheet, so that a tap redraws nothing around it. */
export function SheetText({ draft, says, ...look }: Props): ReactNode {
  const text = useDraftState(draft, says);
  return text !== undefined && <Txt {...look}>{text}</Txt>;
}
