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
import { shareText } from "../../../device/textFiles";
import { useCompetition } from "../../../workspace/competition";
import { useRecords, useSeason, useWorkspace } from "../../../workspace/hooks";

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
  const { workspace } = useWorkspace();
  const season = useSeason();
  const competition = useCompetition();
  const [wholeSeason, setWholeSeason] = useState(false);
  const wanted = (record: {
    seasonId: string;
    competitionId?: string;
  }): boolean =>
    competition && !wholeSeason
      ? record.competitionId === competition.id
      : record.seasonId === season.id;
  const competitions = useRecords("competitions");
  const entries = useRecords("match-scouts");
  const sheets = useRecords("score-sheets");
  const pits = useRecords("team-scouts");

  async function send({ file, write }: (typeof tables)[number]): Promise<void> {
    await painted();
    const text = write({
      season,
      competitions,
      entries: entries.filter(wanted),
      sheets: sheets.filter(wanted),
      pits: pits.filter(({ seasonId }) => seasonId === season.id),
    });
    await shareText(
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
