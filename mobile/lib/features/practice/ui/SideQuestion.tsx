import {
  alliances,
  type Alliance,
  type ScoreSheet,
} from "@toolbox/rules/records";
import { allianceNames, scoreMatch } from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { timeOfDay } from "../../../device/timeText";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { AskForTeam } from "../../profile";
import { weekdayAndDate } from "../dates";

/** Asks, one sheet at a time, about those that score both alliances and don't say which was ours. */
export function SideQuestion({ sheets }: { sheets: ScoreSheet[] }): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason();
  const [sheet] = sheets;
  if (!sheet) return null;
  const { id, createdAt, note } = sheet;
  const [time, score] = [Date.parse(createdAt), scoreMatch(season, sheet)];
  async function answer(ourAlliance: Alliance): Promise<void> {
    const undo = await engine.saveBatch([
      { name: "score-sheets", id, change: { ourAlliance } },
    ]);
    showToast(`${allianceNames[ourAlliance]} was ours`, undo);
  }
  return (
    <Card>
      <Txt kind="control" role="heading">
        Which side was ours?
      </Txt>
      <Txt>
        The sheet of {weekdayAndDate(time)}, {timeOfDay(time)} scores both. It
        counts once you choose.
        {sheets.length > 1 &&
          ` ${counted(sheets.length - 1, "more sheet")} to go.`}
      </Txt>
      {note ? <Txt numberOfLines={2}>{note}</Txt> : null}
      <Row key={id}>
        {alliances.map((side) => (
          <Button
            key={side}
            label={`${allianceNames[side]} ${score[side].total}`}
            onPress={() => answer(side)}
            style={styles.half}
          />
        ))}
      </Row>
      {sheet.redTeams.length + sheet.blueTeams.length > 0 && (
        <AskForTeam why="to find your side by itself" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
