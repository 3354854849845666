import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { ListRow, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { ClashNotice } from "../../../editing/ClashNotice";
import { useRecord, useWorkspace } from "../../../workspace/hooks";
import { ExpectedStart, OnFieldButton } from "../../competition";
import { PlanThumbnail, usePlanOf } from "../../drawPad";
import { briefingTitle, briefOf } from "../briefing";
import type { MatchLinks } from "../links";
import { useMatch, type OpenMatch } from "../useMatch";
import { AllianceCard } from "./AllianceCard";
import { MatchActions } from "./MatchActions";
import { MatchesBehind } from "./MatchesBehind";
import { Played } from "./Played";
import { Prospects } from "./Prospects";
import { TeamCard } from "./TeamCard";

type Props = { open: OpenMatch; links: MatchLinks };

/** Our own match is for planning, and another for scouting. */
function Footer({ open: { figures, match, ours }, links }: Props): ReactNode {
  const plan = usePlanOf(match);
  const mayBeOurs = !useWorkspace().workspace.teamNumber || ours !== undefined;
  const isPosted = match.result && !match.standIn;
  const isPlayed = figures.matches.indexOf(match) < figures.playedCount;
  const half = { maxFontSizeMultiplier: 1.2, style: styles.fill };
  return (
    <Row style={styles.wider}>
      <Button
        {...half}
        variant={isPlayed && !isPosted ? "accent" : "neutral"}
        label={isPosted ? "Edit result" : "Enter result"}
        onPress={() => links.result(match.id)}
      />
      {plan || (mayBeOurs && !isPosted) ? (
        <Button
          {...half}
          variant={isPlayed ? "neutral" : "accent"}
          icon="draw"
          label={plan ? "Open plan" : "New plan"}
          onPress={() => (plan ? links.plan(plan.id) : links.newPlan(match.id))}
        />
      ) : (
        !isPosted && (
          <Button
            {...half}
            variant={isPlayed ? "neutral" : "accent"}
            label="Scout it"
            onPress={() => links.scout(match.id)}
          />
        )
      )}
    </Row>
  );
}

/** Before a match, what to expect of it. Afterwards, what happened. */
export function Briefing({
  open,
  links,
  top,
}: Props & { top?: ReactNode }): ReactNode {
  const { figures, match, ours } = open;
  const { teamNumber } = useWorkspace().workspace;
  const brief = useMemo(
    () => !match.result && briefOf({ figures, match, ours }, teamNumber),
    [figures, match, ours, teamNumber],
  );
  const plan = usePlanOf(match);
  const [explained, setExplained] = useState<number[]>();
  return (
    <Pane top={top} footer={<Footer open={open} links={links} />}>
      <View style={[styles.wider, styles.body]}>
        <ClashNotice name="matches" record={useRecord("matches", match.id)} />
        {match.replayedAt && (
          <Txt color={colors.stale}>Replayed: only the new play counts.</Txt>
        )}
        {brief && (
          <>
            <ExpectedStart timetable={open.timetable} matchId={match.id} />
            <Prospects
              brief={brief}
              ours={ours}
              onPress={() =>
                setExplained(
                  brief.sides.flatMap(({ alliance }) => match[alliance]),
                )
              }
            />
            {brief.warnings.map((warning) => (
              <Row key={warning}>
                <Icon name="warning" size={20} color={colors.stale} />
                <Txt kind="label" color={colors.stale} style={styles.fill}>
                  {warning}
                </Txt>
              </Row>
            ))}
            {brief.sides.map(({ alliance, heading, teams }) => (
              <AllianceCard
                key={alliance}
                alliance={alliance}
                heading={heading}
              >
                {teams.map((one) => (
                  <TeamCard
                    key={one.team}
                    brief={one}
                    ratings={figures.ratings}
                    roomy={ours !== undefined}
                    onPress={() => setExplained([one.team])}
                  />
                ))}
              </AllianceCard>
            ))}
            {plan && (
              <ListRow
                left={<PlanThumbnail plan={plan} size={64} />}
                title={plan.name}
                onPress={() => links.plan(plan.id)}
              />
            )}
            <OnFieldButton timetable={open.timetable} matchId={match.id} />
          </>
        )}
        <Played
          open={open}
          links={links}
          onTeam={(team) => setExplained([team])}
        />
      </View>
      {explained && (
        <MatchesBehind
          figures={figures}
          teams={explained}
          links={links}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Pane>
  );
}

/** A briefing with a heading of its own, for beside a list. */
export function TitledBriefing({
  id,
  links,
}: {
  id: string;
  links: MatchLinks;
}): ReactNode {
  const open = useMatch(id);
  if (!open) return null;
  const top = (
    <Row>
      <Txt kind="heading" role="heading" style={styles.fill}>
        {briefingTitle(open)}
      </Txt>
      <MatchActions open={open} links={links} />
    </Row>
  );
  return <Briefing key={id} open={open} links={links} top={top} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Narrower margins than other screens', so that a whole briefing fits on a phone.
  wider: { marginHorizontal: space.groups - space.pageX },
  body: { gap: space.buttons, marginVertical: -6 },
});
