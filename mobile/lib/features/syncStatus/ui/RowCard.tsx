import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { ErrorText, Txt } from "../../../components/Txt";
import { useTextScale } from "../../../device/textScale";
import { useWorkspace } from "../../../workspace/hooks";
import { editorOf, titleOf } from "../describe";
import type { SyncRow } from "../rows";
import { VersionCard, type PhotoView } from "./VersionCard";

type RowOf<Kind extends SyncRow["kind"]> = {
  row: Extract<SyncRow, { kind: Kind }>;
};

function Queued({ row: { item, record } }: RowOf<"item">): ReactNode {
  const { engine } = useWorkspace();
  const [asking, setAsking] = useState(false);
  const title = `${item.kind === "photo" ? "Photo: " : ""}${titleOf(item.name, record)}`;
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
          {record && !record.deleted && (
            <Button
              label="Edit"
              spoken={`Edit ${title}`}
              style={styles.action}
              onPress={() => router.push(editorOf(item.name, record))}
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
            onPress={() => setAsking(true)}
          />
        </Row>
      )}
      {asking && (
        <Confirm
          title="Discard this change?"
          message={`${title}\nThe change never reached the server, so it can't be brought back.`}
          action="Discard change"
          onConfirm={() => engine.discard(item.key)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

function Deleted({ row: { name, record } }: RowOf<"deleted">): ReactNode {
  const { engine } = useWorkspace();
  const title = titleOf(name, record);
  // With large text the button drops below the title.
  const flexBasis = 140 * useTextScale();
  return (
    <Card>
      <Row style={styles.wrap}>
        <Txt kind="control" style={[styles.beside, { flexBasis }]}>
          {title}
        </Txt>
        <Button
          label="Restore"
          spoken={`Restore ${title}`}
          onPress={() => engine.restore(name, record.id)}
        />
      </Row>
    </Card>
  );
}

export function RowCard({
  row,
  Photo,
}: {
  row: SyncRow;
  Photo: PhotoView;
}): ReactNode {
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
      return <Queued row={row} />;
    case "version":
      return <VersionCard row={row} Photo={Photo} />;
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
