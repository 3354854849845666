import {
  averagesCsv,
  entriesCsv,
  eventsCsv,
  sheetsCsv,
  type ExportData,
} from "@toolbox/rules/export";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Segments } from "../../components/Choices";
import { shareText } from "../../device/textFiles";
import {
  useCompetition,
  useRecords,
  useSeason,
  useWorkspace,
} from "../../workspace/hooks";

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
  const data: ExportData = {
    season,
    competitions: useRecords("competitions"),
    entries: useRecords("match-scouts").filter(wanted),
    sheets: useRecords("score-sheets").filter(wanted),
    pits: useRecords("team-scouts").filter(
      ({ seasonId }) => seasonId === season.id,
    ),
  };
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
      {tables.map(({ label, file, write }) => (
        <Button
          key={file}
          icon="table"
          label={label}
          spoken={`Export ${label}`}
          onPress={() =>
            shareText(
              `team-${workspace.teamNumber}-${file}.csv`,
              "text/csv",
              write(data),
            )
          }
        />
      ))}
    </Card>
  );
}
