import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Icon, type IconName } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";

export const installTitle = "Add to Home Screen";
export const installReason = "A browser tab can lose unsent work after a week.";

export type InstallProps = {
  /** Opens Hand over. Left out where the tab holds no work yet. */
  onHandOver?(): void;
};

const steps: [IconName, string][] = [
  ["ios_share", "Tap Share in the browser’s bar, or in its menu."],
  ["add_box", "Scroll down and tap Add to Home Screen."],
  [
    "check",
    "Open Toolbox from the Home Screen while you have a signal, and carry on there.",
  ],
];

export function InstallSteps({
  onHandOver,
  onClose,
}: InstallProps & { onClose(): void }): ReactNode {
  return (
    <Dialog title={installTitle} onClose={onClose} dismiss="Close">
      {steps.map(([icon, words], index) => (
        <Row key={icon}>
          <Icon name={icon} color={colors.accent.rest} />
          <Txt style={styles.words}>{`${index + 1}. ${words}`}</Txt>
        </Row>
      ))}
      {onHandOver && (
        <Card>
          <Txt kind="control" role="heading">
            Bring this tab’s work along
          </Txt>
          <Txt>
            What this tab has sent arrives by itself. For the rest, save a file
            in Hand over here, and open it in Hand over there.
          </Txt>
          <Button
            label="Open Hand over"
            onPress={() => {
              onClose();
              onHandOver();
            }}
          />
        </Card>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
