import type { Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  maxOf,
  optionsOf,
  sectionNames,
} from "@toolbox/rules/scoring";
import type { ScoringElement } from "@toolbox/rules/season";
import { useCallback, type ReactNode } from "react";
import type { SheetDraft } from "../sheetDraft";
import { useDraftState } from "../../../editing/useDraft";
import { Counter, Key } from "./controls";

export type Target = { alliance: Alliance; element: ScoringElement };
export type RowProps = {
  draft: SheetDraft;
  rowHeight: number;
  onEnter(target: Target): void;
  onHelp(element: ScoringElement): void;
};
export type ElementProps = RowProps & { element: ScoringElement };

export function spokenName(
  alliance: Alliance,
  { period, label }: ScoringElement,
  name = label,
): string {
  return `${allianceNames[alliance]} ${sectionNames[period]} ${name}`;
}

/** An element's counter, disabled while no alliance holds it. */
export function ElementCounter({
  draft,
  element,
  onEnter,
  alliance,
  spoken,
}: ElementProps & {
  alliance: Alliance | undefined;
  spoken: string;
}): ReactNode {
  const { key } = element;
  const value = useDraftState(
    draft,
    ({ columns }) => (alliance && columns[alliance][key]) ?? 0,
  );
  const step = useCallback(
    (by: number) =>
      alliance &&
      draft.set(alliance, {
        [key]: (draft.read().columns[alliance][key] ?? 0) + by,
      }),
    [draft, alliance, key],
  );
  return (
    <Counter
      alliance={alliance}
      spoken={spoken}
      value={value}
      max={maxOf(element)}
      onStep={step}
      onTyped={(typed) => alliance && draft.set(alliance, { [key]: typed })}
      onEnter={() => alliance && onEnter({ alliance, element })}
    />
  );
}

/** One key for the toggles in `elements`, which is on when they all are. */
export function Toggle({
  draft,
  elements,
  ...key
}: {
  draft: SheetDraft;
  elements: ScoringElement[];
  alliance: Alliance;
  label: string;
  spoken: string;
}): ReactNode {
  const on = useDraftState(draft, ({ columns }) =>
    elements.every((element) => columns[key.alliance][element.key]),
  );
  const flip = (): void =>
    draft.set(
      key.alliance,
      Object.fromEntries(elements.map((element) => [element.key, on ? 0 : 1])),
    );
  return <Key {...key} on={on} onPress={flip} />;
}

export function Choice({
  draft,
  element,
  onEnter,
  alliance,
}: ElementProps & { alliance: Alliance }): ReactNode {
  const value = useDraftState(
    draft,
    ({ columns }) => columns[alliance][element.key] ?? 0,
  );
  const option = optionsOf(element)[value] ?? "";
  return (
    <Key
      alliance={alliance}
      role="button"
      spoken={`${spokenName(alliance, element)}: ${option}, choose`}
      label={option}
      on={value > 0}
      onPress={() => onEnter({ alliance, element })}
    />
  );
}
