import { findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { labelOf } from "@toolbox/rules/records";
import { gapsText, standingsGaps } from "@toolbox/rules/standings";
import { Fragment, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { ListRow, Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import type { Figures } from "../../figures";

/** Nobody types in more than a few, and each one that is filled makes room for the next. */
const matchesShown = 12;

type Props = {
  figures: Figures;
  onResult(matchId: string): void;
  onPaste(): void;
};

/** Says what the standings lack, and leads to the matches that lack it. */
export function Gaps({ figures, onResult, onPaste }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const gaps = standingsGaps(
    figures.season,
    figures.matches,
    figures.lastQualification,
  );
  if (gaps.length === 0) return null;
  const close = (): void => setOpen(false);
  const leave = (go: () => void) => (): void => {
    close();
    go();
  };
  return (
    <>
      <ListRow
        left={<Icon name="warning" color={colors.stale} />}
        title={`Missing: ${gapsText(gaps)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="What is missing"
          onClose={close}
          dismiss="Close"
          actions={
            <Button
              variant="accent"
              label="Paste or open results"
              onPress={leave(onPaste)}
            />
          }
        >
          <Txt>Until these are in, our order can differ from the event’s.</Txt>
          {gaps.map(({ text, matches }) => (
            <Fragment key={text}>
              <Txt kind="label">Missing: {text}</Txt>
              <Row style={styles.matches}>
                {matches.slice(0, matchesShown).map((match) => {
                  const listed = findLineupMatch(
                    figures.matches,
                    matchRefOf(match),
                  );
                  const label = labelOf(match);
                  return listed ? (
                    <Button
                      key={label}
                      label={label}
                      onPress={leave(() => onResult(listed.id))}
                    />
                  ) : (
                    <Txt key={label}>{label} isn’t in the line-up.</Txt>
                  );
                })}
                {matches.length > matchesShown && (
                  <Txt>and {matches.length - matchesShown} more</Txt>
                )}
              </Row>
            </Fragment>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  matches: { flexWrap: "wrap", gap: space.label },
});
