import { matchEdit } from "@toolbox/rules/competition";
import { findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { labelOf, type MatchScout } from "@toolbox/rules/records";
import { entryStats } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import type { Mismatch } from "@toolbox/rules/watching";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card, ListRow, Row } from "../../../components/Card";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import type { Edit } from "../../../sync/types";
import { useWorkspace } from "../../../workspace/hooks";
import type { Figures } from "../../figures";
import type { CrewLinks } from "../links";

type Props = {
  figures: Figures;
  mismatch: Mismatch<MatchScout>;
  links: CrewLinks;
  /** It was settled, or one of its records is about to open. */
  onAction?(): void;
};

export function MismatchCard({
  figures,
  mismatch,
  links,
  onAction,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const { entries, posted, problem, cause, reason, mend, confirmation } =
    mismatch;
  const match = findLineupMatch(
    figures.contents.matches,
    matchRefOf(mismatch.match),
  );
  if (!match) return null;
  const label = labelOf(match);
  const mending = (mend?.edits ?? []).map(({ entry, change }): Edit => ({
    name: "match-scouts",
    id: entry.id,
    change,
  }));
  const confirming = [
    matchEdit(match, { confirmed: { ...match.confirmed, ...confirmation } }),
  ];

  async function settle(edits: Edit[], outcome: string): Promise<void> {
    showToast(`${label} ${outcome}`, await engine.saveBatch(edits));
    onAction?.();
  }
  const opening = (link: (id: string) => void, id: string) => (): void => {
    onAction?.();
    link(id);
  };
  const pointsOf = (entry: MatchScout): string =>
    counted(
      Math.round(entryStats(figures.season, entry).contribution),
      "point",
    );

  return (
    <Card>
      <Txt kind="control">{`${label}: ${problem}`}</Txt>
      <Txt>{cause === "unknown" ? reason : `A guess: ${reason}`}</Txt>
      <View style={styles.records}>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={`${entry.teamNumber}${entry.scoutName && ` by ${entry.scoutName}`}`}
            right={<Txt>{pointsOf(entry)}</Txt>}
            onPress={opening(links.entry, entry.id)}
          />
        ))}
        {posted === undefined ? (
          <ListRow title="Its teams" onPress={opening(links.edit, match.id)} />
        ) : (
          <ListRow
            title="Result, less fouls"
            right={<Txt>{counted(posted, "point")}</Txt>}
            onPress={opening(links.result, match.id)}
          />
        )}
      </View>
      <Row style={styles.actions}>
        {mend && (
          <Button
            variant="accent"
            label={mend.label}
            style={styles.action}
            onPress={() => settle(mending, "mended")}
          />
        )}
        <Button
          label="It’s right"
          spoken={`${label} is right as it is`}
          style={styles.action}
          onPress={() => settle(confirming, "left as it is")}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  records: { marginLeft: -14, marginRight: -8 },
  actions: { flexWrap: "wrap", alignItems: "flex-end" },
  action: { flexGrow: 1 },
});
