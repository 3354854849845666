import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { CheckRow, Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { useCompetition } from "../../../workspace/competition";
import { useMeasures, useTeamView } from "../useTeams";

export function ScopeSwitch(): ReactNode {
  const wholeSeason = useTeamView((view) => view.wholeSeason);
  if (!useCompetition()) return null;
  return (
    <Segments
      label="Matches to count"
      hideLabel
      options={[
        { value: false, label: "This competition" },
        { value: true, label: "Whole season" },
      ]}
      value={wholeSeason}
      onChange={(value) => useTeamView.setState({ wholeSeason: value })}
    />
  );
}

/** `verb` starts the label, as in "Sort by". */
export function MeasurePicker({ verb }: { verb: string }): ReactNode {
  const { measures, measure } = useMeasures();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="tune"
        label={`${verb}: ${measure.label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={verb}
          onClose={() => setOpen(false)}
          actions={
            <Button
              variant="plain"
              label="Cancel"
              onPress={() => setOpen(false)}
            />
          }
        >
          {measures.map(({ key, label }) => (
            <CheckRow
              key={key}
              role="radio"
              label={label}
              checked={key === measure.key}
              onChange={() => {
                useTeamView.setState({ measureKey: key });
                setOpen(false);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
