import type { ReactNode } from "react";
import { Segments } from "../../../components/Choices";

const options = [
  { value: false, label: "This competition" },
  { value: true, label: "Whole season" },
];

export function ScopeSwitch({
  wholeSeason,
  onChange,
}: {
  wholeSeason: boolean;
  onChange(wholeSeason: boolean): void;
}): ReactNode {
  return (
    <Segments
      label="Matches to count"
      hideLabel
      options={options}
      value={wholeSeason}
      onChange={onChange}
    />
  );
}
