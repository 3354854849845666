import { competitionId, type Competition } from "@toolbox/rules/records";
import { tiers, type Tier } from "@toolbox/rules/season";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { Card, ListRow } from "../../components/Card";
import { CheckRow, Segments } from "../../components/Choices";
import { Field } from "../../components/Field";
import { goBack, Screen } from "../../components/Screen";
import { ErrorText, Txt } from "../../components/Txt";
import { useAction } from "../../components/useAction";
import {
  useCompetition,
  useRecords,
  useWorkspace,
} from "../../workspace/hooks";

const tierNames: Record<Tier, string> = {
  regular: "Regular",
  regional: "Regional",
  championship: "Worlds",
  premier: "Premier",
};
const tierOptions = tiers.map((value) => ({ value, label: tierNames[value] }));

/** A choice beats the one before it, even when this phone's clock is behind. */
function chosenAfter(current: Competition | undefined): string {
  return new Date(
    Math.max(
      Date.now(),
      current?.chosenAt ? Date.parse(current.chosenAt) + 1 : 0,
    ),
  ).toISOString();
}

export function CompetitionChooser(): ReactNode {
  const { engine, workspace } = useWorkspace();
  const current = useCompetition();
  const competitions = useRecords("competitions").filter(
    ({ seasonId }) => seasonId === workspace.seasonId,
  );
  const loose = useRecords("match-scouts").filter(
    (entry) =>
      entry.seasonId === workspace.seasonId &&
      !entry.competitionId &&
      !entry.training,
  );
  const [name, setName] = useState("");
  const [tier, setTier] = useState<Tier>("regular");
  const { run, error } = useAction();

  async function add(): Promise<void> {
    if (!name.trim()) throw new Error("Give the competition a name.");
    await engine.save(
      "competitions",
      competitionId(workspace.id, workspace.seasonId, name),
      { name, tier, chosenAt: chosenAfter(current) },
    );
    setName("");
    if (loose.length === 0) goBack();
  }

  return (
    <Screen title="Competition">
      <Txt>
        Your whole team shares this choice. It keeps today’s matches apart from
        other days’.
      </Txt>
      <ErrorText>{error}</ErrorText>
      {competitions.map(({ id, name, tier }) => (
        <CheckRow
          key={id}
          role="radio"
          label={name}
          detail={tierNames[tier]}
          checked={id === current?.id}
          onChange={() =>
            run(() =>
              engine.patch("competitions", id, {
                chosenAt: chosenAfter(current),
              }),
            )
          }
        />
      ))}
      {current && (
        <ListRow
          title="Line-up"
          detail={`${current.lineup.length} matches`}
          onPress={() => router.push("/lineup")}
        />
      )}
      {current && loose.length > 0 && (
        <Card>
          <Txt>Entries that belong to no competition: {loose.length}</Txt>
          <Button
            label={`Move them into ${current.name}`}
            onPress={async () => {
              for (const { id } of loose)
                await engine.patch("match-scouts", id, {
                  competitionId: current.id,
                });
            }}
          />
        </Card>
      )}
      <Card heading="New competition">
        <Field label="Competition name" value={name} onChangeText={setName} />
        <Segments
          label="Tier"
          options={tierOptions}
          value={tier}
          onChange={setTier}
        />
        <Button variant="accent" label="Add and choose" onPress={add} />
      </Card>
    </Screen>
  );
}
