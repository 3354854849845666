import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";

type Key = {
  team: number;
  isOurs?: boolean;
  isInviting?: boolean;
  /** Why it is struck out, for screen readers. */
  struck?: string;
  disabled?: boolean;
  /** Makes the key a tick box. */
  checked?: boolean;
};
type Props = { keys: Key[]; onPress(team: number): void };

const TeamKey = memo(function TeamKey({
  team,
  isOurs,
  isInviting,
  struck,
  disabled,
  checked,
  onPress,
}: Key & Pick<Props, "onPress">): ReactNode {
  const large = useLargeText();
  const ink = isOurs
    ? colors.accent.rest
    : struck && !isInviting && colors.text.placeholder;
  const rest = struck || isOurs || isInviting ? colors.surface : colors.neutral;
  return (
    <View style={[styles.place, large && styles.widePlace]}>
      <Touchable
        role={checked === undefined ? "button" : "checkbox"}
        aria-checked={checked}
        aria-label={[`Team ${team}`, isOurs && "our team", struck]
          .filter(Boolean)
          .join(", ")}
        disabled={disabled}
        shades={checked ? colors.accent : rest}
        onPress={() => onPress(team)}
        style={isInviting && styles.inviting}
      >
        <Txt
          kind="control"
          center
          color={checked ? colors.page : ink || undefined}
          maxFontSizeMultiplier={1.6}
          style={Boolean(struck) && !isInviting && styles.struck}
        >
          {team}
        </Txt>
      </Touchable>
    </View>
  );
});

/** A key for each team. No key moves when another is taken, so an announced number is quick to find. */
export function TeamKeys({ keys, onPress }: Props): ReactNode {
  return (
    <View style={styles.grid}>
      {keys.map((key) => (
        <TeamKey key={key.team} {...key} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  place: { width: "20%", padding: 2 },
  widePlace: { width: "33.3%" },
  inviting: { borderWidth: 2, borderColor: colors.accent.rest },
  struck: { textDecorationLine: "line-through" },
});
