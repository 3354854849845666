import { contentsOfSeason } from "@toolbox/rules/competition";
import {
  averagesCsv,
  entriesCsv,
  eventsCsv,
  sheetsCsv,
} from "@toolbox/rules/export";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { painted } from "../../../components/useAction";
import { shareFile } from "../../../device/files";
import { useContents } from "../../../workspace/competition";
import { useSeason, useWorkspace } from "../../../workspace/hooks";

const tables = [
  { label: "Entries", file: "entries", write: entriesCsv },
  { label: "Events", file: "events", write: eventsCsv },
  { label: "Team averages", file: "team-averages", write: averagesCsv },
  { label: "Score sheets", file: "score-sheets", write: sheetsCsv },
];
const scopes = [
  { value: false, label: "This competition" },
  { value: true, label: "Whole season" },
];

export function ExportCard(): ReactNode {
  const { engine, workspace } = useWorkspace();
  const season = useSeason();
  const contents = useContents();
  const { competition } = contents;
  const [wholeSeason, setWholeSeason] = useState(false);

  async function send({ file, write }: (typeof tables)[number]): Promise<void> {
    await painted();
    const parts =
      competition && !wholeSeason
        ? [contents]
        : contentsOfSeason(engine.store.getState().records, season.id);
    const text = write({
      season,
      competitions: parts.flatMap((part) => part.competition ?? []),
      entries: parts.flatMap(({ entries }) => entries),
      matches: parts.flatMap(({ matches }) => matches),
      sheets: parts.flatMap(({ sheets }) => sheets),
      pits: [...new Set(parts.flatMap(({ pits }) => pits))],
    });
    await shareFile(
      `team-${workspace.teamNumber}-${file}.csv`,
      "text/csv",
      text,
    );
  }

  return (
    <Card heading="Export to a spreadsheet">
      {competition && (
        <Segments
          label="What to export"
          hideLabel
          options={scopes}
          value={wholeSeason}
          onChange={setWholeSeason}
        />
      )}
      {tables.map((table) => (
        <Button
          key={table.file}
          icon="table"
          label={table.label}
          spoken={`Export ${table.label}`}
          onPress={() => send(table)}
        />
      ))}
    </Card>
  );
}
