import { lastWrite, readUnit } from "@toolbox/rules/merge";
import type {
  AnyRecord,
  CollectionName,
  Conflict,
} from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../colors";
import { Button } from "../components/Button";
import { Card, ListRow, Row } from "../components/Card";
import { Dialog } from "../components/Dialog";
import { Icon } from "../components/Icon";
import { showToast } from "../components/Toast";
import { Txt } from "../components/Txt";
import type { ClashChoice } from "../sync/types";
import { useWorkspace } from "../workspace/hooks";
import { useMemberName } from "../workspace/useMemberName";
import { clashesInOrder } from "./clashOrder";
import { canKeepBoth, unitLabel } from "./unitWords";
import { useWording, Versions } from "./Versions";

type Subject = { name: CollectionName; record: AnyRecord };

const choices: { choice: ClashChoice; label: string; done: string }[] = [
  { choice: "keepBoth", label: "Keep both", done: "Both kept" },
  { choice: "use", label: "Use other", done: "Versions swapped" },
  {
    choice: "dismiss",
    label: "Dismiss other",
    done: "Other version dismissed",
  },
];

/** Two people's values for one unit, and the ways to settle them. `title` names the record, in a list of several. */
export function ClashCard({
  name,
  record,
  conflict,
  title,
}: Subject & { conflict: Conflict; title?: string }): ReactNode {
  const { engine } = useWorkspace();
  const wording = useWording(record);
  const unit = conflict.field;
  const written = lastWrite(name, record, unit);
  const authors = [useMemberName(written?.by), useMemberName(conflict.by)];
  const versions = [
    { role: "In use", value: readUnit(record, unit), at: written?.at },
    { role: "Other", value: conflict.value, at: conflict.at },
  ].map(({ role, value, at }, index) => ({
    value,
    heading: `${role} · ${authors[index]}${at ? `\n${wording.time(Date.parse(at))}` : ""}`,
  }));
  const isText = canKeepBoth(
    name,
    unit,
    versions.map(({ value }) => value),
    wording,
  );
  const heading = [title, unitLabel(unit, wording)].filter(Boolean).join(" · ");
  return (
    <Card>
      <Txt kind="control">{heading}</Txt>
      <Versions unit={unit} wording={wording} versions={versions} />
      <Row style={styles.choices}>
        {choices.slice(isText ? 0 : 1).map(({ choice, label, done }) => (
          <Button
            key={choice}
            variant={choice === "keepBoth" ? "accent" : "neutral"}
            label={label}
            spoken={`${label}: ${heading}`}
            style={choice === "keepBoth" ? styles.whole : styles.grow}
            onPress={async () =>
              showToast(
                done,
                await engine.resolveClash(name, record.id, conflict.id, choice),
              )
            }
          />
        ))}
      </Row>
    </Card>
  );
}

function Clashes({
  name,
  record,
  conflicts,
}: Subject & { conflicts: Conflict[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const wording = useWording(record);
  const labels = new Set(
    conflicts.map(({ field }) => unitLabel(field, wording)),
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        left={<Icon name="warning" color={colors.stale} />}
        title="Two versions"
        detail={[...labels].join(", ")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Two people changed this" onClose={close} dismiss="Close">
          {conflicts.map((conflict) => (
            <ClashCard
              key={conflict.id}
              name={name}
              record={record}
              conflict={conflict}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

/** On a record's own screen: a row for its clashes, if it has any, which opens them. */
export function ClashNotice({
  name,
  record,
  style,
}: {
  name: CollectionName;
  record: AnyRecord | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  if (!record?.conflicts?.length || record.deleted) return null;
  return (
    <View style={style}>
      <Clashes name={name} record={record} conflicts={clashesInOrder(record)} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexWrap: "wrap" },
  grow: { flexGrow: 1 },
  whole: { width: "100%" },
});
