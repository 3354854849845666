import { stationOf, type Station } from "@toolbox/rules/lineup";
import { labelOf } from "@toolbox/rules/records";
import { crewOf } from "@toolbox/rules/rota";
import { counted } from "@toolbox/rules/text";
import { useCallback, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { space, widths } from "../../../colors";
import { Dialog } from "../../../components/Dialog";
import { Menu } from "../../../components/Menu";
import { useOpenedAtRow } from "../../../components/useOpenedAtRow";
import { useWorkspace } from "../../../workspace/hooks";
import { sharedTimetable, useIdOnNow } from "../../competition";
import type { Figures } from "../../figures";
import type { Cell, GridRow } from "../grid";
import type { CrewLinks } from "../links";
import { useMismatches } from "../useChecks";
import { CellDialog } from "./CellDialog";
import { CrewRow, rowStep } from "./CrewRow";
import { MismatchCard } from "./MismatchCard";

type Props = { figures: Figures; grid: GridRow[]; links: CrewLinks };

/** Every match's robots. It opens just before the match that is on now. */
export function Grid({ figures, grid, links }: Props): ReactNode {
  const { contents, playedCount } = figures;
  const { teamNumber } = useWorkspace().workspace;
  const mismatches = useMismatches(figures) ?? [];
  const [changing, setChanging] = useState<{ id: string; station: Station }>();
  const [doubled, setDoubled] = useState<Cell>();
  const [checking, setChecking] = useState<GridRow>();
  const nowId = useIdOnNow(sharedTimetable(figures.season, contents));
  const hasCrew = crewOf(contents.competition).length > 0;

  const openCell = useCallback(
    ({ match, played }: GridRow, cell: Cell) => {
      const {
        station,
        team = 0,
        entries: [entry, another],
      } = cell;
      if (another) setDoubled(cell);
      else if (entry) links.entry(entry.id);
      else if (played || (!hasCrew && cell.look === "empty"))
        links.scout(match.id, team);
      else setChanging({ id: match.id, station });
    },
    [links, hasCrew],
  );
  const mismatchesOf = (row?: GridRow): typeof mismatches =>
    mismatches.filter(
      ({ match }) => row && labelOf(match) === labelOf(row.match),
    );
  const changed = contents.matches.find(({ id }) => id === changing?.id);
  const stopChecking = (): void => setChecking(undefined);

  return (
    <>
      <FlatList
        {...useOpenedAtRow<GridRow>(playedCount - 2, grid.length, rowStep)}
        data={grid}
        keyExtractor={({ match }) => match.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <CrewRow
            row={item}
            isNow={item.match.id === nowId}
            isOurs={stationOf(item.match, teamNumber) !== undefined}
            onCell={openCell}
            onCheck={mismatchesOf(item).length > 0 ? setChecking : undefined}
          />
        )}
      />
      {changing && changed && (
        <CellDialog
          contents={contents}
          match={changed}
          station={changing.station}
          links={links}
          onClose={() => setChanging(undefined)}
        />
      )}
      {doubled && (
        <Menu
          title={`Entries for ${doubled.team}`}
          onClose={() => setDoubled(undefined)}
          items={doubled.entries.map(
            ({ id, scoutName, estimatedScore }, at) => ({
              icon: "assignment",
              title: `Entry ${at + 1}${scoutName && ` by ${scoutName}`}`,
              detail: counted(estimatedScore, "point"),
              onPress: () => links.entry(id),
            }),
          )}
        />
      )}
      {checking && (
        <Dialog
          title="This doesn’t add up"
          onClose={stopChecking}
          dismiss="Close"
        >
          {mismatchesOf(checking).map((mismatch) => (
            <MismatchCard
              key={mismatch.problem}
              figures={figures}
              mismatch={mismatch}
              links={links}
              onAction={stopChecking}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    paddingLeft: space.label,
    paddingRight: space.groups,
    paddingBottom: space.groups,
  },
});
