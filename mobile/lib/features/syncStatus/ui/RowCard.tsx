import { collectionNames, collectionOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/Toast";
import { ErrorText, Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { useTextScale } from "../../../device/textScale";
import { dayAndTime } from "../../../device/timeText";
import { ClashCard } from "../../../editing/ClashNotice";
import { useWorkspace } from "../../../workspace/hooks";
import { useMemberName } from "../../../workspace/useMemberName";
import type { NamedRecord, SyncRow } from "../rows";

type RowOf<Kind extends SyncRow["kind"]> = {
  row: Extract<SyncRow, { kind: Kind }>;
};
type Editing = { onEdit(refused: NamedRecord): void };

function Queued({
  row: { item, record },
  onEdit,
}: RowOf<"item"> & Editing): ReactNode {
  const { engine } = useWorkspace();
  const { name } = item;
  const subject = record
    ? collectionOf(name).title(record)
    : "A record that can't be shown";
  const title = item.kind === "photo" ? `Photo: ${subject}` : subject;
  const refused = item.problem !== undefined;
  return (
    <Card>
      <Row>
        <Icon
          name={refused ? "error" : "cloud_upload"}
          size={20}
          color={refused ? colors.text.error : colors.stale}
        />
        <Txt kind="control" style={styles.words}>
          {title}
        </Txt>
      </Row>
      <ErrorText>{item.problem}</ErrorText>
      {refused && (
        <Row style={styles.actions}>
          {record && !record.deleted && collectionNames.includes(name) && (
            <Button
              label="Edit"
              spoken={`Edit ${title}`}
              style={styles.action}
              onPress={() => onEdit({ name, record } as NamedRecord)}
            />
          )}
          <Button
            label="Retry"
            spoken={`Retry ${title}`}
            style={styles.action}
            onPress={() => engine.retry(item.key)}
          />
          <Button
            label="Discard"
            spoken={`Discard ${title}`}
            style={styles.action}
            onPress={async () =>
              showToast("Change discarded", await engine.discard(item.key))
            }
          />
        </Row>
      )}
    </Card>
  );
}

function Deleted({
  row: { name, record, deletion },
}: RowOf<"deleted">): ReactNode {
  const { engine } = useWorkspace();
  const title = collectionOf(name).title(record);
  const who = useMemberName(deletion.by);
  const when = dayAndTime(Date.parse(deletion.at), useNow(60_000));
  // With large text the button drops below the title.
  const flexBasis = 140 * useTextScale();
  return (
    <Card>
      <Row style={styles.wrap}>
        <View style={[styles.beside, { flexBasis }]}>
          <Txt kind="control">{title}</Txt>
          <Txt>{`${who} · ${when}`}</Txt>
        </View>
        <Button
          label="Restore"
          spoken={`Restore ${title}`}
          onPress={async () =>
            showToast("Restored", await engine.restore(name, record.id))
          }
        />
      </Row>
    </Card>
  );
}

export function RowCard({
  row,
  onEdit,
}: { row: SyncRow } & Editing): ReactNode {
  switch (row.kind) {
    case "heading":
      return (
        <View style={styles.heading}>
          <Txt kind="heading" role="heading">
            {row.text}
          </Txt>
          {row.hint ? <Txt>{row.hint}</Txt> : null}
        </View>
      );
    case "item":
      return <Queued row={row} onEdit={onEdit} />;
    case "clash":
      return (
        <ClashCard
          name={row.name}
          record={row.record}
          conflict={row.conflict}
          title={collectionOf(row.name).title(row.record)}
        />
      );
    case "deleted":
      return <Deleted row={row} />;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: space.buttons },
  words: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  beside: { flexGrow: 1, flexShrink: 1 },
  actions: { flexWrap: "wrap", alignItems: "flex-end" },
  action: { flexGrow: 1 },
});
