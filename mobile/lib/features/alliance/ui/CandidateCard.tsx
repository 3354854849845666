import { pickStatuses, type PickStatus } from "@toolbox/rules/records";
import { formatMeasure } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import type { Candidate } from "../usePicks";
import { matchCountText, teamTitle, useMeasures } from "../../teams";

const statuses = pickStatuses
  .filter((value) => value !== "none")
  .map((value) => ({
    value,
    label: value.charAt(0).toUpperCase() + value.slice(1),
  }));

type Props = {
  team: Candidate;
  place: number;
  onOpen(): void;
  onMark(status: PickStatus): void;
  onStar(): void;
  children?: ReactNode;
};

export function CandidateCard({
  team,
  place,
  onOpen,
  onMark,
  onStar,
  children,
}: Props): ReactNode {
  const { measure } = useMeasures();
  const largeText = useLargeText();
  const listed = team.shortlistRank !== undefined;
  const taken = team.status !== "none";
  return (
    <Card style={styles.card}>
      <Row style={largeText && styles.wrap}>
        <Txt kind="control" color={colors.text.placeholder}>
          {place}
        </Txt>
        <Touchable
          onPress={() => onOpen()}
          style={[styles.words, largeText && styles.wholeLine]}
        >
          <Txt
            kind="control"
            color={taken ? colors.text.placeholder : undefined}
            style={taken && styles.taken}
          >
            {teamTitle(team)}
          </Txt>
          <Txt>{matchCountText(team.summary)}</Txt>
        </Touchable>
        <Txt kind="heading">
          {formatMeasure(measure.unit, team.summary?.mean)}
        </Txt>
        <IconButton
          icon={listed ? "star-fill" : "star"}
          label={
            listed
              ? `Remove ${team.teamNumber} from the shortlist`
              : `Add ${team.teamNumber} to the shortlist`
          }
          color={listed ? colors.stale : colors.text.placeholder}
          onPress={onStar}
        />
      </Row>
      <Segments<PickStatus>
        label={`Status of ${team.teamNumber}`}
        hideLabel
        options={statuses}
        value={team.status}
        onChange={onMark}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 4 },
  words: { flex: 1 },
  wholeLine: { minWidth: "75%" },
  wrap: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 0 },
  taken: { textDecorationLine: "line-through" },
});
