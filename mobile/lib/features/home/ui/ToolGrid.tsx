import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Icon, type IconName } from "../../../components/Icon";
import { later } from "../../../components/later";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import {
  mainTools,
  moreTools,
  sideTools,
  tools,
  type Opening,
  type Tool,
} from "../tools";

const MoreTools = later(async () => (await import("./MoreTools")).MoreTools);

type Link = { label: string; icon: IconName; columns: number; onPress(): void };

function SmallLink({ label, icon, columns, onPress }: Link): ReactNode {
  const flexBasis = `${Math.floor(1000 / columns) / 10}%` as const;
  return (
    <Touchable onPress={onPress} style={[styles.link, { flexBasis }]}>
      <Icon name={icon} size={22} color={colors.text.body} />
      <Txt kind="badge" center color={colors.text.body}>
        {label}
      </Txt>
    </Touchable>
  );
}

export const ToolGrid = memo(function ToolGrid({
  tileHeight,
  without,
  onOpen,
}: Opening & {
  tileHeight: number;
  /** The tool that the main button opens. */
  without?: Tool;
}): ReactNode {
  const { wide } = useBreakpoint();
  const largeText = useLargeText();
  const flexBasis = largeText ? "45%" : "30%";
  const [showingMore, setShowingMore] = useState(false);
  // Entries has its icon at the top, and More only gives that a name.
  const links = [...sideTools, ...(wide ? moreTools : [])].filter(
    (tool) => tool !== without && tool !== "entries",
  );
  const evenColumns = wide && links.length % 3 === 0 ? 3 : 4;
  const columns = largeText ? 2 : evenColumns;
  return (
    <View style={{ gap: wide ? space.groups : 4 }}>
      <View style={styles.grid}>
        {mainTools.map((tool) => (
          <Touchable
            key={tool}
            aria-label={tools[tool].label}
            shades={colors.surface}
            onPress={() => onOpen(tool)}
            style={[styles.tile, { flexBasis, minHeight: tileHeight }]}
          >
            <Icon
              name={tools[tool].icon}
              size={30}
              color={colors.accent.rest}
            />
            <Txt kind={wide ? "control" : "label"} center>
              {tools[tool].label}
            </Txt>
            {wide && (
              <Txt center style={styles.about}>
                {tools[tool].about}
              </Txt>
            )}
          </Touchable>
        ))}
      </View>
      <View style={styles.links}>
        {links.map((tool) => (
          <SmallLink
            key={tool}
            {...tools[tool]}
            columns={columns}
            onPress={() => onOpen(tool)}
          />
        ))}
        {!wide && (
          <SmallLink
            label="More"
            icon="more_horiz"
            columns={columns}
            onPress={() => setShowingMore(true)}
          />
        )}
      </View>
      {showingMore && (
        <MoreTools onOpen={onOpen} onClose={() => setShowingMore(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.buttons },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  about: { minHeight: 42, paddingHorizontal: space.groups },
  links: { flexDirection: "row", flexWrap: "wrap" },
  link: { alignItems: "center", gap: 2, paddingVertical: space.label },
});
