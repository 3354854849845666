import { readUnit } from "@toolbox/rules/merge";
import { photoIdOf } from "@toolbox/rules/records";
import { useState, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { dayAndTime } from "../../../device/timeText";
import { useRecords, useSeasons, useWorkspace } from "../../../workspace/hooks";
import { fieldLabel, fieldText, titleOf } from "../describe";
import type { SyncRow } from "../rows";

export type PhotoView = ComponentType<{ id: string }>;

// Either choice drops a value for the whole team, so both ask.
const choices = [
  {
    choice: "use",
    label: "Restore",
    question: "Use the other version?",
    message: "It replaces the current one for the whole team.",
    action: "Use other version",
  },
  {
    choice: "dismiss",
    label: "Dismiss",
    question: "Keep the current version?",
    message: "The other one is dropped for the whole team.",
    action: "Drop other version",
  },
] as const;

const time = (at: number): string => dayAndTime(at, Date.now());

export function VersionCard({
  row: { name, record, conflict },
  Photo,
}: {
  row: Extract<SyncRow, { kind: "version" }>;
  Photo: PhotoView;
}): ReactNode {
  const { engine } = useWorkspace();
  const [asked, setAsked] = useState<(typeof choices)[number]>();
  const season = useSeasons().find(({ id }) => id === record.seasonId);
  const competitions = useRecords("competitions");
  const title = `${titleOf(name, record)} · ${fieldLabel(conflict.field, season)}`;
  function version(label: string, value: unknown): ReactNode {
    const id = conflict.field === "photoUrl" && photoIdOf(value);
    return (
      <View style={id ? { maxWidth: 320 } : undefined}>
        <Txt kind="label">{label}</Txt>
        {id ? (
          <Photo key={id} id={id} />
        ) : (
          <Txt selectable>
            {fieldText(conflict.field, value, { season, competitions, time })}
          </Txt>
        )}
      </View>
    );
  }
  return (
    <Card>
      <Txt kind="control">{title}</Txt>
      {version("Current", readUnit(record, conflict.field))}
      {version("Other version", conflict.value)}
      <Row style={{ flexWrap: "wrap" }}>
        {choices.map((option) => (
          <Button
            key={option.choice}
            label={option.label}
            spoken={`${option.label} the other version of ${title}`}
            style={{ flexGrow: 1 }}
            onPress={() => setAsked(option)}
          />
        ))}
      </Row>
      {asked && (
        <Confirm
          title={asked.question}
          message={asked.message}
          action={asked.action}
          onConfirm={() =>
            engine.resolveClash(name, record.id, conflict.id, asked.choice)
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}
