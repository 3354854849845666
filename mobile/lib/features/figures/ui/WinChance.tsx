import { forecastText, type Forecast } from "@toolbox/rules/rating";
import type { Alliance } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Txt } from "../../../components/Txt";

type Props = { forecast: Forecast; ours?: Alliance };

/** Who is likely to win, in words and as a bar, with the likely score. Our alliance comes first. */
export function WinChance({ forecast, ours }: Props): ReactNode {
  const chances = { red: forecast.redWins, blue: 1 - forecast.redWins };
  const sides: Alliance[] = ours === "blue" ? ["blue", "red"] : ["red", "blue"];
  const [first, second] = sides.map((side) => (
    <Txt key={side} kind="control" color={colors[side].light}>
      {Math.round(forecast[side])}
    </Txt>
  ));
  return (
    <View style={styles.box}>
      <View style={styles.words}>
        <Txt kind="heading">{forecastText(forecast, ours)}</Txt>
        <Txt>
          about {first}–{second}
        </Txt>
      </View>
      <View style={styles.bar}>
        {sides.map((side) => (
          <View
            key={side}
            style={{
              flexGrow: chances[side],
              backgroundColor: colors[side].light,
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 4 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.label,
  },
  bar: {
    flexDirection: "row",
    height: 8,
    gap: 2,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
});
