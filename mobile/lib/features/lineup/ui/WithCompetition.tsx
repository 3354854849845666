import type { Competition } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { useOpenedCompetition } from "../../../workspace/competition";

export function NoCompetition({ onChoose }: { onChoose(): void }): ReactNode {
  return (
    <Pane>
      <Empty
        icon="trophy"
        title="Which competition?"
        hint="Teams, matches and standings belong to a competition."
      >
        <Button
          variant="accent"
          label="Choose a competition"
          onPress={onChoose}
        />
      </Empty>
    </Pane>
  );
}

type Props = {
  children(competition: Competition): ReactNode;
  onChoose(): void;
};

/** Gives an editor the competition in which it was opened, or asks for one. */
export function WithCompetition({ children, onChoose }: Props): ReactNode {
  const { loaded, competition } = useOpenedCompetition();
  if (!loaded) return null;
  return competition ? (
    children(competition)
  ) : (
    <NoCompetition onChoose={onChoose} />
  );
}
