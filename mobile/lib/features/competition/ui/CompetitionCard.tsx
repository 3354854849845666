import { isMarked, type Contents } from "@toolbox/rules/competition";
import type { Competition } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { ClashNotice } from "../../../editing/ClashNotice";
import {
  useCompetition,
  useCompetitions,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { deleteCompetition, goTo } from "../actions";
import { dayText, workText, zoneText } from "../words";
import { MergeDialog } from "./MergeDialog";
import { TakeInQuestion, useLooseWork } from "./TakeIn";

type Props = {
  competition: Competition;
  contents: Contents;
  onEdit(): void;
  onLineup(): void;
};

/** The competition that this phone looks at, with all that can be done to it. */
export function CompetitionCard({
  competition,
  contents,
  onEdit,
  onLineup,
}: Props): ReactNode {
  const session = useWorkspace();
  const weAreThere = useCompetition()?.id === competition.id;
  const canMerge = useCompetitions().length > 1;
  const loose = useLooseWork();
  const [asking, setAsking] = useState<"merge" | "delete" | "takeIn">();
  const close = (): void => setAsking(undefined);
  const holds = workText({
    ...contents,
    picks: contents.picks.filter(isMarked),
  });

  async function arrive(): Promise<void> {
    await goTo(session, competition);
    if (loose) setAsking("takeIn");
  }

  return (
    <Card>
      <Row style={styles.head}>
        <View style={styles.fill}>
          <Txt kind="label" color={weAreThere ? colors.good : colors.stale}>
            {weAreThere ? "The team is here" : "Shown on this phone only"}
          </Txt>
          <Txt kind="heading" role="heading" maxFontSizeMultiplier={1.5}>
            {competition.name}
          </Txt>
          <Txt>{[dayText(competition), holds].filter(Boolean).join(" · ")}</Txt>
          {competition.timeZone ? (
            <Txt>{`${zoneText(competition.timeZone)} time`}</Txt>
          ) : null}
        </View>
        <IconButton icon="edit" label="Edit competition" onPress={onEdit} />
      </Row>
      <ClashNotice name="competitions" record={competition} />
      {!weAreThere && (
        <Button
          variant="accent"
          icon="flag"
          label="We are here"
          onPress={arrive}
        />
      )}
      <Row style={styles.actions}>
        <Button
          icon="table"
          label="Matches"
          style={styles.grow}
          onPress={onLineup}
        />
        {canMerge && (
          <Button
            label="Merge"
            style={styles.grow}
            onPress={() => setAsking("merge")}
          />
        )}
        <IconButton
          icon="delete"
          label="Delete competition"
          color={colors.text.error}
          onPress={() => setAsking("delete")}
        />
      </Row>
      {loose && (
        <Row style={styles.actions}>
          <Txt color={colors.stale} style={styles.note}>
            In no competition: {workText(loose)}.
          </Txt>
          <Button
            variant="plain"
            label="Take in"
            onPress={() => setAsking("takeIn")}
          />
        </Row>
      )}
      {asking === "merge" && (
        <MergeDialog competition={competition} onClose={close} />
      )}
      {asking === "takeIn" && (
        <TakeInQuestion competitionId={competition.id} onClose={close} />
      )}
      {asking === "delete" && (
        <Confirm
          title={`Delete ${competition.name}?`}
          message="Its line-up and picks go, for the whole team. Its entries and score sheets stay, in no competition."
          action="Delete"
          onConfirm={() => deleteCompetition(session, competition)}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "flex-start" },
  fill: { flex: 1 },
  actions: { flexWrap: "wrap" },
  grow: { flexGrow: 1 },
  note: { flex: 1, minWidth: "50%" },
});
