import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { inks, nibs, type Pen } from "../drawing";

const tools = [
  { name: "Line", tool: "line", icon: "draw" },
  { name: "Arrow", tool: "arrow", icon: "north_east" },
  { name: "Eraser", tool: "eraser", icon: "ink_eraser" },
] as const;

type SegmentProps = {
  name: string;
  chosen: boolean;
  onPress(): void;
  picture(color: string): ReactNode;
};

function PictureSegment({
  name,
  chosen,
  onPress,
  picture,
}: SegmentProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      shades={chosen ? colors.accent : colors.neutral}
      onPress={onPress}
      style={styles.segment}
    >
      {picture(chosen ? colors.page : colors.text.strong)}
    </Touchable>
  );
}

export function PenChoice({
  pen,
  onChange,
}: {
  pen: Pen;
  onChange(pen: Pen): void;
}): ReactNode {
  // Whoever picks a colour or a width means to draw next.
  const drawing: Pen = pen.tool === "eraser" ? { ...pen, tool: "line" } : pen;
  return (
    <>
      <Row>
        <View role="radiogroup" aria-label="Tool" style={styles.segments}>
          {tools.map(({ name, tool, icon }) => (
            <PictureSegment
              key={name}
              name={name}
              chosen={tool === pen.tool}
              onPress={() => onChange({ ...pen, tool })}
              picture={(color) => <Icon name={icon} color={color} />}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Width" style={styles.segments}>
          {nibs.map(({ name, width }) => (
            <PictureSegment
              key={name}
              name={name}
              chosen={width === pen.width}
              onPress={() => onChange({ ...drawing, width })}
              picture={(backgroundColor) => (
                <View
                  style={[styles.nib, { height: width, backgroundColor }]}
                />
              )}
            />
          ))}
        </View>
      </Row>
      <View role="radiogroup" aria-label="Colour" style={styles.inks}>
        {inks.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === pen.color}
            onPress={() => onChange({ ...drawing, color })}
            style={styles.ink}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === pen.color && <Icon name="check" color={colors.page} />}
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    flex: 1,
    flexDirection: "row",
    gap: 2,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  segment: { flex: 1, alignItems: "center", borderRadius: 0 },
  nib: { width: 24, borderRadius: radius.pill },
  inks: { flexDirection: "row" },
  ink: { flex: 1, alignItems: "center" },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
