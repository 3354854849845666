import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../colors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props = {
  title: string;
  /** Shown while it is closed. */
  summary?: string;
  startsOpen?: boolean;
  children: ReactNode;
};

/** A card that shows only its title until it is tapped. */
export function Fold({
  title,
  summary,
  startsOpen = false,
  children,
}: Props): ReactNode {
  const [open = startsOpen, setOpen] = useState<boolean>();
  return (
    <View style={styles.card}>
      <Touchable
        aria-expanded={open}
        shades={colors.surface}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <View style={styles.words}>
          <Txt kind="control">{title}</Txt>
          {summary && !open ? <Txt numberOfLines={3}>{summary}</Txt> : null}
        </View>
        <Icon name={open ? "keyboard_arrow_up" : "keyboard_arrow_down"} />
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface.rest, borderRadius: radius.card },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.buttons,
    borderRadius: radius.card,
    paddingHorizontal: space.groups,
    paddingVertical: space.buttons,
  },
  words: { flex: 1 },
  body: { padding: space.groups, paddingTop: 0, gap: space.buttons },
});
