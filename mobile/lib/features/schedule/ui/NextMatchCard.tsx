import { matchLabel } from "@toolbox/rules/records";
import { doneEdits, venueDay, type OurMatch } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/Toast";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { messageOf } from "../../../components/useAction";
import { usePreferences } from "../../../storage/preferences";
import { serverNow } from "../../../sync/serverNow";
import { useCompetition } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { nextMatchWords, sideText } from "../words";

type Props = {
  match: OurMatch;
  now: number;
  /** Its frame has room for a larger title. */
  tall: boolean;
  /** Drawn at the end of the last line. */
  aside?: ReactNode;
  onOpen(): void;
};

const mostGrowth = 1.4;

/** Our next match in its alliance's colour. It fills the frame that it is put in. */
export function NextMatchCard({
  match,
  now,
  tall,
  aside,
  onOpen,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const lead = usePreferences((state) => state.reminderLeadMinutes);
  const hereId = useCompetition()?.id;
  const { over, title, urgent } = nextMatchWords(match, lead, now, hereId);
  const mayBeOver =
    urgent || (!match.start && match.day <= venueDay(now, match.timeZone));
  const done = `${matchLabel(match)} is done`;
  const markDone = (): void =>
    void engine.saveBatch(doneEdits(match, serverNow(engine))).then(
      (undo) => showToast(done, undo),
      (error) => showToast(messageOf(error)),
    );
  const shades = { ...colors.neutral, rest: colors[match.alliance].deep };
  return (
    <View style={styles.card}>
      <Touchable shades={shades} onPress={() => onOpen()} style={styles.main}>
        <Txt
          kind="label"
          color={urgent ? colors.stale : undefined}
          maxFontSizeMultiplier={mostGrowth}
          numberOfLines={1}
        >
          {over}
        </Txt>
        <Txt
          kind="heading"
          color={colors.text.white}
          maxFontSizeMultiplier={tall ? 1 : 1.2}
          style={tall && styles.large}
        >
          {title}
        </Txt>
        <View style={styles.last}>
          <Txt
            color={colors.text.strong}
            maxFontSizeMultiplier={mostGrowth}
            numberOfLines={1}
            style={styles.side}
          >
            {sideText(match)}
          </Txt>
          {aside}
        </View>
      </Touchable>
      {mayBeOver && (
        <Touchable
          aria-label={done}
          shades={shades}
          onPress={markDone}
          style={styles.done}
        >
          <Icon name="check" />
          <Txt kind="badge" maxFontSizeMultiplier={mostGrowth}>
            Done
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: "row", gap: 2 },
  main: { flex: 1, borderRadius: 0, paddingHorizontal: space.groups },
  large: { fontSize: 26 },
  last: { flexDirection: "row", alignItems: "baseline", gap: space.label },
  side: { flex: 1 },
  done: { width: 52, alignItems: "center", borderRadius: 0 },
});
