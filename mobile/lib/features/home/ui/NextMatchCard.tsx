import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import type { ComingMatch } from "../summary";

type Props = {
  match: ComingMatch;
  now: number;
  /** Its frame has room for a larger title. */
  tall: boolean;
  onOpen(): void;
  onDone(): void;
};

const mostGrowth = 1.4;

function countdown(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return hours >= 1 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
}

/** Our next match in its alliance's colour. It fills the frame that it is put in. */
export function NextMatchCard({
  match,
  now,
  tall,
  onOpen,
  onDone,
}: Props): ReactNode {
  const { over, title, countsDownTo, urgent, mayBeOver } = match.stages.reduce(
    (reached, stage) => (stage.from <= now ? stage : reached),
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
          {countsDownTo ? `${title} ${countdown(countsDownTo - now)}` : title}
        </Txt>
        <View style={styles.last}>
          <Txt
            color={colors.text.strong}
            maxFontSizeMultiplier={mostGrowth}
            numberOfLines={1}
            style={styles.side}
          >
            {match.side}
          </Txt>
          {match.chance && (
            <Txt
              kind="label"
              color={colors.text.white}
              maxFontSizeMultiplier={1.2}
            >
              {`${match.chance} to win`}
            </Txt>
          )}
        </View>
      </Touchable>
      {mayBeOver && (
        <Touchable
          aria-label={`${match.label} is done`}
          shades={shades}
          onPress={onDone}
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
