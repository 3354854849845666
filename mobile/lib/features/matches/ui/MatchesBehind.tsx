import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Badge, Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { RatingBar, type Figures } from "../../figures";
import type { MatchLinks } from "../links";
import { teamMatches } from "../teamMatches";

type Props = {
  figures: Figures;
  /** One team, or all those of a forecast. */
  teams: number[];
  /** Without `team` there is no button to the team's page. */
  links: Pick<MatchLinks, "match" | "entry"> &
    Partial<Pick<MatchLinks, "team">>;
  onClose(): void;
  /** What to say in place of the sentence about ratings. */
  children?: ReactNode;
};

/** The dialog that a figure opens: the matches that it comes from. */
export function MatchesBehind({
  figures,
  teams,
  links,
  onClose,
  children,
}: Props): ReactNode {
  const only = teams.length === 1 ? teams[0] : undefined;
  const titleOf = (team: number): string =>
    `${team} ${figures.nameOf(team)}`.trim();
  const hasEarlier = Boolean(figures.input.carriedOver?.length);
  const leave = (go: () => void) => (): void => {
    onClose();
    go();
  };
  return (
    <Dialog
      title={only ? titleOf(only) : "Behind this forecast"}
      onClose={onClose}
      actions={
        <Row>
          <Button
            label="Close"
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
            onPress={onClose}
          />
          {only && links.team && (
            <Button
              variant="accent"
              label="Team page"
              maxFontSizeMultiplier={1.2}
              style={styles.fill}
              onPress={leave(() => links.team?.(only))}
            />
          )}
        </Row>
      }
    >
      {children ?? (
        <Txt>
          A rating is the points that a robot adds to its alliance. It comes
          from these matches
          {hasEarlier && ", and any that the team played earlier this season"}.
        </Txt>
      )}
      {teams.map((team) => {
        const matches = teamMatches(figures, team);
        return (
          <Fragment key={team}>
            {!only && (
              <Txt kind="control" role="heading">
                {titleOf(team)}
              </Txt>
            )}
            {!children && figures.isKnown(team) && (
              <RatingBar ratings={figures.ratings} team={team} />
            )}
            {matches.length === 0 && (
              <Txt>No result or entry at this competition yet.</Txt>
            )}
            {matches.map(({ opens, id, label, alliance, title, details }) => (
              <Touchable
                key={id}
                shades={colors.surface}
                onPress={leave(() => links[opens](id))}
                style={styles.match}
              >
                <Row>
                  <Badge label={label} alliance={alliance} />
                  <Txt kind="label" style={styles.fill}>
                    {title}
                  </Txt>
                </Row>
                {details.map((detail, index) => (
                  <Txt key={index} numberOfLines={4}>
                    {detail}
                  </Txt>
                ))}
              </Touchable>
            ))}
          </Fragment>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  match: { padding: 10, gap: 2 },
});
