import { pickId, pickStatuses } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { ErrorText, Txt } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { ClashNotice } from "../../../editing/ClashNotice";
import { useRecord } from "../../../workspace/hooks";
import { RatingBar } from "../../figures";
import { MatchesBehind, type MatchLinks } from "../../matches";
import { markNames, type Candidate } from "../candidates";
import type { PickActions } from "../usePickActions";
import type { PickListState } from "../usePickList";
import { RemarkFields } from "./RemarkFields";

const marks = pickStatuses
  .filter((value) => value !== "none")
  .map((value) => ({ value, label: markNames[value] }));

type Props = {
  list: PickListState;
  candidate: Candidate;
  actions: PickActions;
  links: MatchLinks;
  onCompare(): void;
  onClose(): void;
};

/** What a row opens: our marks and notes on the team, over the matches behind its figures. */
export function TeamDialog({
  list: { figures, ratings, isRated, partners },
  candidate,
  actions,
  links,
  onCompare,
  onClose,
}: Props): ReactNode {
  const { team, isOurs, mark } = candidate;
  const { seasonId, competitionId } = figures.contents;
  const { report, error } = useFailure();
  const record = useRecord(
    "picks",
    pickId({ seasonId, competitionId, teamNumber: team }),
  );
  const reason = partners?.get(team)?.reason;
  return (
    <MatchesBehind
      figures={figures}
      teams={[team]}
      links={links}
      onClose={onClose}
    >
      <Row style={styles.head}>
        {ratings && isRated(team) && (
          <RatingBar ratings={ratings} team={team} style={styles.rating} />
        )}
        <Button
          variant="plain"
          icon="balance"
          label="Compare"
          maxFontSizeMultiplier={1.2}
          onPress={() => {
            onClose();
            onCompare();
          }}
        />
      </Row>
      {reason ? <Txt>{reason}</Txt> : null}
      <ErrorText>{error}</ErrorText>
      {!isOurs && (
        <>
          {candidate.isMarkedOnBoard ? (
            <Txt kind="label" color={colors.stale}>
              Selection board: {candidate.markText}
            </Txt>
          ) : (
            <Segments
              label={`Status of ${team}`}
              hideLabel
              options={marks}
              value={mark}
              onChange={(status) =>
                report(
                  actions.change(team, {
                    status: status === mark ? "none" : status,
                  }),
                )
              }
            />
          )}
          <RemarkFields
            scope={figures.contents}
            candidate={candidate}
            actions={actions}
          />
          <ClashNotice name="picks" record={record} />
        </>
      )}
    </MatchesBehind>
  );
}

const styles = StyleSheet.create({
  head: { marginVertical: -6 },
  rating: { flex: 1 },
});
