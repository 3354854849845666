import { wholeBracket, type BracketMatch } from "@toolbox/rules/playoffs";
import { labelOf, type Competition } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import type { Figures, ShownMatch } from "../../figures";
import { type MatchLinks } from "../../matches";
import { editsOf, mendsOf } from "../keepBracket";
import { selectionOf } from "../selection";
import { AllianceChances } from "./AllianceChances";
import { NoAlliances } from "./NoAlliances";
import { PairingCard } from "./PairingCard";

type Props = {
  figures: Figures;
  competition: Competition;
  links: MatchLinks;
  onBoard(): void;
};

/** Matches that someone typed, pasted or deleted against the bracket. They stay until someone decides. */
function Differences({
  figures,
  onBoard,
}: Pick<Props, "figures" | "onBoard">): ReactNode {
  const { engine, workspace } = useWorkspace();
  const records = useSyncState((state) => state.records);
  const mends = mendsOf(records, figures).filter(({ overruled }) => overruled);
  if (mends.length === 0) return null;
  const labels = mends.map(({ overruled }) => overruled).join(", ");
  async function follow(): Promise<void> {
    const undo = await engine.saveBatch(
      editsOf(records, mends, workspace.teamNumber),
    );
    showToast(`${labels} changed`, undo);
  }
  return (
    <Card>
      <Txt color={colors.stale}>
        The line-up and the bracket disagree on {labels}. An alliance or an
        earlier result may be wrong.
      </Txt>
      <Button label="Check the alliances" onPress={onBoard} />
      <Button variant="plain" label="The bracket is right" onPress={follow} />
    </Card>
  );
}

export function Playoffs(props: Props): ReactNode {
  const { figures, links, onBoard } = props;
  const { teamNumber } = useWorkspace().workspace;
  const { wide } = useBreakpoint();
  const alliances = selectionOf(figures).final;
  const bracket = wholeBracket(alliances, figures.matches);
  if (bracket.matches.length === 0) return <NoAlliances {...props} />;

  /** The stored match of a pairing's latest play. */
  const storedOf = ({ number, plays }: BracketMatch): ShownMatch | undefined =>
    figures.matches.find(
      (match) =>
        match.level === "playoff" &&
        match.number === number &&
        (match.play ?? 1) === plays.length,
    );
  const next = bracket.matches.find((one) => !one.winner && storedOf(one));
  const nextMatch = next && storedOf(next);
  const rounds = [...new Set(bracket.matches.map(({ round }) => round))];
  return (
    <Pane
      scroll={false}
      footer={
        nextMatch && (
          <Button
            variant="accent"
            label={`Enter ${labelOf(nextMatch)}’s result`}
            maxFontSizeMultiplier={1.3}
            onPress={() => links.result(nextMatch.id)}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={[styles.page, wide && styles.wide]}>
        <ViewingNotice />
        <Differences figures={figures} onBoard={onBoard} />
        <AllianceChances
          figures={figures}
          alliances={alliances}
          bracket={bracket}
          links={links}
        />
        <View style={[styles.rounds, wide && styles.across]}>
          {rounds.map((round) => (
            <View key={round} style={[styles.round, wide && styles.column]}>
              <Txt kind="control" role="heading">
                {round === rounds.length ? "Final" : `Round ${round}`}
              </Txt>
              {bracket.matches
                .filter((pairing) => pairing.round === round)
                .map((pairing) => {
                  const stored = storedOf(pairing);
                  return (
                    <PairingCard
                      key={pairing.number}
                      pairing={pairing}
                      ourTeam={teamNumber}
                      isNext={pairing === next}
                      isStandIn={stored?.standIn}
                      onOpen={stored && (() => links.match(stored.id))}
                    />
                  );
                })}
            </View>
          ))}
        </View>
        <Button
          variant="plain"
          label="Change the alliances"
          onPress={onBoard}
        />
      </ScrollView>
    </Pane>
  );
}

const styles = StyleSheet.create({
  page: {
    width: "100%",
    maxWidth: widths.form,
    alignSelf: "center",
    paddingHorizontal: space.pageX,
    paddingVertical: space.pageY,
    gap: space.groups,
  },
  wide: { maxWidth: 1400 },
  rounds: { gap: space.groups },
  across: { flexDirection: "row", flexWrap: "wrap" },
  round: { gap: space.label },
  column: { flexGrow: 1, flexBasis: 185 },
});
