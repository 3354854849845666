import { memo, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";

type Props = Pick<
  ComponentProps<typeof ListRow>,
  "title" | "detail" | "unsent" | "warning" | "selected"
> & {
  team: number;
  visited: boolean;
  figure: string | undefined;
  onOpen(team: number): void;
};

/** It takes only plain values, so that saving one team redraws one row. */
export const TeamRow = memo(function TeamRow({
  team,
  visited,
  figure,
  onOpen,
  ...row
}: Props): ReactNode {
  // A figure at the right would leave large text one word to a line.
  const figureBelow = useLargeText() && figure;
  return (
    <ListRow
      {...row}
      detail={figureBelow ? `${figure} · ${row.detail}` : row.detail}
      left={
        <View style={[styles.mark, visited && styles.ticked]}>
          {visited && <Icon name="check" size={16} color={colors.page} />}
        </View>
      }
      right={
        !figureBelow && (
          <Txt kind="heading" maxFontSizeMultiplier={1.3}>
            {figure}
          </Txt>
        )
      }
      onPress={() => onOpen(team)}
    />
  );
});

const styles = StyleSheet.create({
  mark: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.neutral.pressed,
  },
  ticked: { borderColor: colors.good, backgroundColor: colors.good },
});
