import { dayOf } from "@toolbox/rules/competition";
import {
  averagesCsv,
  entriesCsv,
  eventsCsv,
  picksCsv,
  pitsCsv,
  ratingsCsv,
  resultsCsv,
  sheetsCsv,
  standingsCsv,
} from "@toolbox/rules/export";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { painted } from "../../../components/useAction";
import { shareFile } from "../../../device/files";
import { useViewedCompetition } from "../../../workspace/competition";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { exportData } from "../exportData";

const tables = [
  { label: "Entries", file: "entries", write: entriesCsv },
  { label: "Events", file: "events", write: eventsCsv },
  { label: "Ratings", file: "ratings", write: ratingsCsv },
  { label: "Results", file: "results", write: resultsCsv },
  { label: "Standings", file: "standings", write: standingsCsv },
  { label: "Pit answers", file: "pit-answers", write: pitsCsv },
  { label: "Picks", file: "picks", write: picksCsv },
  { label: "Score sheets", file: "score-sheets", write: sheetsCsv },
  { label: "Team averages", file: "team-averages", write: averagesCsv },
];
const scopes = [
  { value: false, label: "This competition" },
  { value: true, label: "Whole season" },
];
/** Any more of a name would push the table's own out of the file's. */
const nameLetters = 30;

export function ExportCard(): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason();
  const viewed = useViewedCompetition();
  const [wholeSeason, setWholeSeason] = useState(false);
  const competition = wholeSeason ? undefined : viewed;

  async function send({ file, write }: (typeof tables)[number]): Promise<void> {
    await painted();
    const { records } = engine.store.getState();
    const name = [
      (competition ?? season).name.slice(0, nameLetters).toLowerCase(),
      competition ? dayOf(competition) : "season",
      file,
    ].join("-");
    const text = write(exportData(records, season, competition?.id));
    await shareFile(`${name}.csv`, "text/csv", text);
  }

  return (
    <Card heading="Export to a spreadsheet">
      {viewed && (
        <Segments
          label="What to export"
          hideLabel
          options={scopes}
          value={wholeSeason}
          onChange={setWholeSeason}
        />
      )}
      <View style={styles.tables}>
        {tables.map((table) => (
          <Button
            key={table.file}
            label={table.label}
            spoken={`Export ${table.label}`}
            style={styles.table}
            onPress={() => send(table)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tables: { flexDirection: "row", flexWrap: "wrap", gap: space.buttons },
  table: { flexGrow: 1, minWidth: "47%" },
});
