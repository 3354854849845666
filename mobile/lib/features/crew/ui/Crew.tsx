import { jobOf } from "@toolbox/rules/rota";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Segments } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import type { Figures } from "../../figures";
import { dotted } from "../../matches";
import { ScoutingAs } from "../../profile";
import { coverageText, gridOf, type GridRow } from "../grid";
import type { CrewLinks } from "../links";
import { useMismatches } from "../useChecks";
import { Checks } from "./Checks";
import { Grid } from "./Grid";
import { NoLineup } from "./NoLineup";

/** What the rota needs, if anything: to be made, to be mended, or to be told who holds this phone. */
function nextStep(
  coming: GridRow[],
  asksName: boolean,
  links: CrewLinks,
): ReactNode {
  const cells = coming.flatMap((row) => row.cells.filter(({ team }) => team));
  const wrong = cells.filter(({ look }) => look === "wrong").length;
  if (cells.length === 0) return undefined;
  if (cells.every(({ look }) => look === "empty"))
    return (
      <Button
        variant="accent"
        label="Make a rota"
        onPress={() => links.rota()}
      />
    );
  if (wrong === 0) return asksName && <ScoutingAs />;
  return (
    <>
      <Txt color={colors.stale} maxFontSizeMultiplier={1.4}>
        {`${counted(wrong, "robot has", "robots have")} a scout who can’t be there.`}
      </Txt>
      <Button
        variant="accent"
        label="Redo the rota"
        onPress={() => links.rota()}
      />
    </>
  );
}

type Props = {
  figures: Figures;
  links: CrewLinks;
  /** False where `Checks` is beside it. */
  withChecks: boolean;
};

/** The coverage of the matches behind us and the rota of those to come, in one grid. */
export function Crew({ figures, links, withChecks }: Props): ReactNode {
  const { user, workspace } = useWorkspace();
  const { contents, playedCount } = figures;
  const [showsChecks, setShowsChecks] = useState(false);
  const toCheck = useMismatches(figures)?.length;
  const grid = useMemo(
    () => gridOf(figures, user.displayName, workspace.teamNumber),
    [figures, user.displayName, workspace.teamNumber],
  );
  if (grid.length === 0) return <NoLineup onAdd={links.addLineup} />;

  const job = jobOf(contents.matches, playedCount, user.displayName);
  const summary =
    dotted(job?.text, coverageText(grid)) || "No match has been played yet.";
  // Checks asks for the name too, and may be beside the grid.
  const asksName = !job && withChecks;
  const onChecks = withChecks && showsChecks;
  return (
    <Pane
      width="list"
      scroll={false}
      top={
        <>
          <ViewingNotice />
          {withChecks && (
            <Segments
              label="Show"
              hideLabel
              options={[
                { value: false, label: "Who watches" },
                {
                  value: true,
                  label: toCheck ? `Checks (${toCheck})` : "Checks",
                },
              ]}
              value={showsChecks}
              onChange={setShowsChecks}
            />
          )}
          {!onChecks && (
            <Txt center maxFontSizeMultiplier={1.4}>
              {summary}
            </Txt>
          )}
        </>
      }
      footer={!onChecks && nextStep(grid.slice(playedCount), asksName, links)}
    >
      {onChecks ? (
        <Checks figures={figures} links={links} />
      ) : (
        <Grid figures={figures} grid={grid} links={links} />
      )}
    </Pane>
  );
}
