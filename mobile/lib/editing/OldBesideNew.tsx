import {
  changedUnits,
  fieldOf,
  sameValue,
  withUnits,
  type Fields,
} from "@toolbox/rules/merge";
import {
  collectionOf,
  type CollectionName,
  type Records,
} from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Segments } from "../components/Choices";
import { Dialog } from "../components/Dialog";
import { Txt } from "../components/Txt";
import { joinTexts } from "../sync/replica/clashes";
import type { Change } from "../sync/types";
import { canKeepBoth, unitLabel } from "./unitWords";
import { useWording, Versions } from "./Versions";

type Props<Name extends CollectionName> = {
  name: Name;
  /** The record, perhaps deleted, that the new one turned out to be. */
  existing: Records[Name];
  added: Change<Name>;
  /** Names the way back to the form, such as "Change the number". */
  cancel: string;
  onSave(fields: Change<Name>): Promise<unknown>;
  onClose(): void;
};

type Choice = "Old" | "New" | "Both";
const options = (["Old", "New", "Both"] as const).map((value) => ({
  value,
  label: value,
}));

/** For adding what exists: its values with the new ones beside them, and a choice wherever they differ. */
export function OldBesideNew<Name extends CollectionName>({
  name,
  existing,
  added,
  cancel,
  onSave,
  onClose,
}: Props<Name>): ReactNode {
  const wording = useWording(existing);
  const [chosen, setChosen] = useState<Record<string, Choice>>({});
  const { deleted, ...old }: Fields = existing;
  const filledIn = (fields: Fields): Map<string, unknown> =>
    changedUnits(name, {}, fields, wording.season);
  const [before, after] = [filledIn(old), filledIn(added)];
  const rows = [...new Set([...after.keys(), ...before.keys()])]
    .filter((unit) => !sameValue(before.get(unit), after.get(unit)))
    .map((unit) => {
      const pair = [before.get(unit), after.get(unit)];
      const isText = canKeepBoth(name, unit, pair, wording);
      const values = {
        Old: pair[0],
        New: pair[1],
        Both: isText ? joinTexts(name, unit, pair as string[]) : pair[1],
      };
      const choice =
        chosen[unit] ?? (isText ? "Both" : after.has(unit) ? "New" : "Old");
      return {
        unit,
        values,
        isText,
        choice,
        differs: before.has(unit) && after.has(unit),
      };
    })
    .sort((a, b) => Number(b.differs) - Number(a.differs));
  const { quiet = [] } = collectionOf(name);
  const shown = rows.filter(({ unit }) => !quiet.includes(fieldOf(unit)));
  const save = (): Promise<unknown> =>
    onSave(
      withUnits(
        old,
        rows.map(({ unit, values, choice }) => [unit, values[choice]]),
      ) as Change<Name>,
    );

  return (
    <Dialog
      title={`${collectionOf(name).title(existing)} ${deleted ? "was deleted" : "is already here"}`}
      onClose={onClose}
      dismiss={cancel}
      actions={
        <Button
          variant="accent"
          label={deleted ? "Bring back and save" : "Save together"}
          onPress={save}
        />
      }
    >
      {shown.map(({ unit, values, isText, choice, differs }) => (
        <Card key={unit}>
          <Txt kind="control">{unitLabel(unit, wording)}</Txt>
          <Versions
            unit={unit}
            wording={wording}
            versions={[
              { heading: "Old", value: values.Old },
              { heading: "New", value: values.New },
            ].filter(({ value }) => value != null)}
          />
          {differs && (
            <Segments
              label={`${unitLabel(unit, wording)} to keep`}
              hideLabel
              options={options.slice(0, isText ? 3 : 2)}
              value={choice}
              onChange={(next) => setChosen({ ...chosen, [unit]: next })}
            />
          )}
        </Card>
      ))}
    </Dialog>
  );
}
