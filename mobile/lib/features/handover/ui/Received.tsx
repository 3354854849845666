import type { OlderVersion } from "@toolbox/rules/handover";
import { collectionOf } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Empty, Row } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { useTextScale } from "../../../device/textScale";
import { dayAndTime } from "../../../device/timeText";
import type { Edit } from "../../../sync/types";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import type { Outcome } from "../useIntake";
import { describePlaces, describeReceived } from "../words";
import { OtherCompetition } from "./OtherCompetition";

function OlderRow({
  version: { name, record, current },
  onBringBack,
}: {
  version: OlderVersion;
  onBringBack(): Promise<void>;
}): ReactNode {
  const title = collectionOf(name).title(record);
  const when = dayAndTime(Date.parse(current.updatedAt), useNow(60_000));
  // With large text the button drops below the title.
  const flexBasis = 120 * useTextScale();
  return (
    <Card>
      <Row style={styles.wrap}>
        <View style={[styles.words, { flexBasis }]}>
          <Txt kind="control">{title}</Txt>
          <Txt>{`${current.deleted ? "Deleted" : "Changed"} ${when}`}</Txt>
        </View>
        <Button
          label="Bring back"
          spoken={`Bring back ${title}`}
          onPress={onBringBack}
        />
      </Row>
    </Card>
  );
}

/** Says what arrived and where it went, and offers a backup's older versions. */
export function Received({
  outcome: { counts, records, question, older },
  footer,
}: {
  outcome: Outcome;
  footer: ReactNode;
}): ReactNode {
  const { engine } = useWorkspace();
  const competitions = useSyncState((state) => state.records.competitions);
  const places = useMemo(
    () => describePlaces(competitions, records),
    [competitions, records],
  );
  const [asking, setAsking] = useState(question);
  const [left, setLeft] = useState(older);

  async function bringBack(versions: OlderVersion[]): Promise<void> {
    const undo = await engine.saveBatch(
      versions.map(
        ({ name, record, units }) => ({ name, id: record.id, units }) as Edit,
      ),
    );
    const back = new Set(versions);
    setLeft((all) => all.filter((version) => !back.has(version)));
    showToast(
      `${counted(versions.length, "old version")} brought back`,
      async () => {
        await undo();
        setLeft((all) => [...versions, ...all]);
      },
    );
  }

  const summary = (
    <View style={styles.summary}>
      <Empty icon="check" title={describeReceived(counts)} />
      {places.length > 0 && (
        <Card heading="Where they are">
          {places.map(([place, what]) => (
            <View key={place}>
              <Txt kind="control">{place}</Txt>
              <Txt>{what}</Txt>
            </View>
          ))}
        </Card>
      )}
      {left.length > 0 && (
        <View>
          <Txt
            kind="heading"
            role="heading"
          >{`Changed since the backup (${left.length})`}</Txt>
          <Txt>
            The newer versions stay, unless you bring the old ones back.
          </Txt>
        </View>
      )}
      {left.length > 1 && (
        <Button label="Bring back all" onPress={() => bringBack(left)} />
      )}
      {asking && (
        <OtherCompetition {...asking} onClose={() => setAsking(undefined)} />
      )}
    </View>
  );
  return (
    <ListPane
      footer={footer}
      list={{
        // It may hold no button, and a keyboard must still be able to scroll it.
        tabIndex: 0,
        data: left,
        keyExtractor: ({ name, record }) => `${name}/${record.id}`,
        ListHeaderComponent: summary,
        renderItem: ({ item }) => (
          <OlderRow version={item} onBringBack={() => bringBack([item])} />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.groups },
  wrap: { flexWrap: "wrap" },
  words: { flexGrow: 1, flexShrink: 1 },
});
