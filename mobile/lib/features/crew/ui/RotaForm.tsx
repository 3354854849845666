import { findCompetition } from "@toolbox/rules/competition";
import { labelOf, limits, type Competition } from "@toolbox/rules/records";
import {
  crewOf,
  isSameName,
  longestShift,
  planRota,
} from "@toolbox/rules/rota";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Field } from "../../../components/Field";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { painted, useFailure } from "../../../components/useAction";
import { useEarlierContents } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { useFiguresOf } from "../../figures";
import { AskForTeam, ScoutingAs } from "../../profile";
import { joinEdit, rotaEdits } from "../edits";
import { NoLineup } from "./NoLineup";
import { WhoIsHere } from "./WhoIsHere";

type Props = {
  competition: Competition;
  /** The first match to plan. Without it, the one that is on now. */
  fromId?: string;
  onAddLineup(): void;
  onDone(): void;
};

export function RotaForm({
  competition,
  fromId,
  onAddLineup,
  onDone,
}: Props): ReactNode {
  const { engine, user, workspace } = useWorkspace();
  const figures = useFiguresOf(competition.id);
  const earlier = useEarlierContents(competition);
  const { contents, matches, playedCount: played } = figures;
  const [chosenId, setChosenId] = useState(fromId);
  const [typed, setTyped] = useState("");
  const { report, error } = useFailure();
  const first =
    matches.find(({ id }) => id === chosenId) ??
    matches[played] ??
    matches.at(-1);
  if (!first) return <NoLineup onAdd={onAddLineup} />;
  const from = matches.indexOf(first);
  const isRedo = matches
    .slice(from)
    .some(({ scouts }) => Object.keys(scouts).length > 0);
  const name = typed.trim();
  const hasCrew = name !== "" || crewOf(competition).length > 0;

  async function addTyped(): Promise<void> {
    setTyped("");
    if (!name || crewOf(competition).some((one) => isSameName(one.name, name)))
      return;
    await engine
      .saveBatch([joinEdit(competition.id, { name })])
      .catch((failure) => {
        setTyped(name);
        throw failure;
      });
  }
  async function shareOut(): Promise<void> {
    if (!hasCrew && !isRedo)
      throw new Error("Tick or add at least one person.");
    await Promise.all([addTyped(), painted()]);
    const { competitions } = engine.store.getState().records;
    const crew = crewOf(findCompetition(competitions, competition.id));
    const { input, ratings } = figures;
    const ourTeam = workspace.teamNumber;
    const rota = planRota(
      { ...input, matches, ratings, played, crew, ourTeam },
      first,
    );
    const undo = await engine.saveBatch(rotaEdits(contents.matches, rota));
    showToast(hasCrew ? "Rota made" : "Rota cleared", undo);
    onDone();
  }

  const step = (
    by: number,
    icon: "remove" | "add",
    label: string,
  ): ReactNode => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!matches[from + by]}
      onPress={() => setChosenId(matches[from + by]?.id)}
    />
  );
  const redo = hasCrew ? "Redo" : "Clear";
  return (
    <Pane
      footer={
        <Row style={styles.bottom}>
          {step(-1, "remove", "Start a match earlier")}
          <Button
            variant="accent"
            label={`${isRedo ? redo : "Make"} rota from ${labelOf(first)}`}
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
            onPress={shareOut}
          />
          {step(1, "add", "Start a match later")}
        </Row>
      }
    >
      <Txt kind="heading" role="heading">
        {`Who is at ${competition.name}?`}
      </Txt>
      {user.displayName === "" && <ScoutingAs />}
      <WhoIsHere competition={competition} seen={[...earlier, contents]} />
      <Row style={styles.bottom}>
        <Field
          label="Another name"
          value={typed}
          error={error}
          maxLength={limits.shortText}
          autoCapitalize="words"
          autoCorrect={false}
          blurOnSubmit={false}
          onChangeText={setTyped}
          onSubmitEditing={() => report(addTyped())}
          style={styles.fill}
        />
        <Button
          label="Add"
          disabled={!name}
          onPress={() => report(addTyped())}
        />
      </Row>
      <Txt>
        {`Everyone gets an even share, and a break after at most ${longestShift} matches. The drive team is left free around our matches.`}
      </Txt>
      <AskForTeam why="to keep the drive team free" />
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { alignItems: "flex-end" },
});
