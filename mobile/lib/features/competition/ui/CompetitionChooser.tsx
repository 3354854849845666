import {
  competitionId,
  recordSchemas,
  type Competition,
  type MatchScout,
} from "@toolbox/rules/records";
import type { Tier } from "@toolbox/rules/season";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { counted } from "../../../components/counted";
import { Confirm } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Icon } from "../../../components/Icon";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { useLeaveGuard } from "../../../components/useLeaveGuard";
import { useCompetition } from "../../../workspace/competition";
import { useRecords, useWorkspace } from "../../../workspace/hooks";
import { chosenAfter, tierLabel, tierNames, tierOptions } from "../choice";

/** Entries scouted before any competition was chosen can join the current one. */
function LooseEntries({
  into,
  entries,
}: {
  into: Competition;
  entries: MatchScout[];
}): ReactNode {
  const { engine } = useWorkspace();
  const [asking, setAsking] = useState(false);
  const what = counted(entries.length, "entry", "entries");
  return (
    <Card>
      <Txt>{what} scouted with no competition chosen.</Txt>
      <Button
        label={`Move into ${into.name}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`Move ${what}?`}
          message={`They will count as matches of ${into.name}, for the whole team.`}
          action="Move"
          variant="accent"
          onConfirm={async () => {
            for (const { id } of entries)
              await engine.patch("match-scouts", id, {
                competitionId: into.id,
              });
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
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
  const [wantsNew, setWantsNew] = useState(false);
  const [name, setName] = useState("");
  const [nameError, setNameError] = useState<string>();
  const [tier, setTier] = useState<Tier>();
  const { report, error } = useFailure();
  const adding = wantsNew || !current || name !== "";
  const { question, leave } = useLeaveGuard(name.trim() !== "");

  function change(id: string, fields: Partial<Competition>): void {
    report(engine.patch("competitions", id, fields));
  }

  function closeForm(): void {
    setName("");
    setNameError(undefined);
    setTier(undefined);
    setWantsNew(false);
  }

  async function add(): Promise<void> {
    const issue =
      recordSchemas.competitions.shape.name.safeParse(name).error?.issues[0];
    setNameError(issue?.message);
    if (issue) return;
    // A name that is already there chooses that competition. It keeps its tier unless one was tapped.
    await engine.save(
      "competitions",
      competitionId(workspace.id, workspace.seasonId, name),
      {
        name,
        ...(tier && { tier }),
        chosenAt: chosenAfter(current),
      },
    );
    closeForm();
    if (loose.length === 0) leave();
  }

  return (
    <Screen
      title="Competition"
      onBack={wantsNew && name === "" ? closeForm : undefined}
      footer={
        adding ? (
          <Button variant="accent" label="Add and choose" onPress={add} />
        ) : (
          <Button
            variant="accent"
            icon="add"
            label="New competition"
            onPress={() => setWantsNew(true)}
          />
        )
      }
    >
      <Txt>
        Your whole team shares this choice. It keeps today’s matches apart from
        other days’.
      </Txt>
      {adding && (
        <Card heading="New competition">
          <Field
            label="Competition name"
            autoFocus={wantsNew}
            value={name}
            error={nameError}
            onChangeText={(text) => {
              setName(text);
              setNameError(undefined);
            }}
          />
          <Segments
            label={tierLabel}
            options={tierOptions}
            value={tier ?? "regular"}
            onChange={setTier}
          />
        </Card>
      )}
      <ErrorText>{error}</ErrorText>
      {!wantsNew &&
        competitions.map(({ id, name, tier }) => (
          <CheckRow
            key={id}
            role="radio"
            label={name}
            detail={tierNames[tier]}
            checked={id === current?.id}
            onChange={() => change(id, { chosenAt: chosenAfter(current) })}
          />
        ))}
      {current && !adding && (
        <>
          <Segments
            label={tierLabel}
            options={tierOptions}
            value={current.tier}
            onChange={(tier) => change(current.id, { tier })}
          />
          <ListRow
            left={<Icon name="table" color={colors.accent.rest} />}
            title="Line-up"
            detail={
              current.lineup.length > 0
                ? counted(current.lineup.length, "match", "matches")
                : "Not added yet"
            }
            onPress={() => router.push("/lineup")}
          />
          {loose.length > 0 && <LooseEntries into={current} entries={loose} />}
        </>
      )}
      {question}
    </Screen>
  );
}
