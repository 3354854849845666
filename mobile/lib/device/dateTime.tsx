import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { startOfMinute } from "date-fns/startOfMinute";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";
import { colors, fonts, radius, space, touchSize } from "../colors";
import type { DateTimeProps } from "./dateTimeTypes";
import { timeOfDay } from "./timeText";

const parts = [
  ["date", (time: number) => format(time, "EEE, MMM d")],
  ["time", timeOfDay],
] as const;

/** iOS picks in place. Android has only dialogs, one for the date and one for the time. */
export function DateTimeInput({
  label,
  value,
  dayOnly,
  onChange,
}: DateTimeProps): ReactNode {
  const picker = {
    value: new Date(value),
    onValueChange: (_: unknown, date: Date) =>
      onChange(startOfMinute(date).getTime()),
  };
  return (
    <View style={styles.row}>
      {Platform.OS === "ios" ? (
        <DateTimePicker
          {...picker}
          mode={dayOnly ? "date" : "datetime"}
          themeVariant="dark"
          accentColor={colors.accent.rest}
          accessibilityLabel={label}
        />
      ) : (
        parts.slice(0, dayOnly ? 1 : 2).map(([mode, text]) => (
          <Pressable
            key={mode}
            role="button"
            aria-label={`${label} ${mode}, ${text(value)}`}
            android_ripple={{ color: colors.neutral.pressed }}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
            style={styles.box}
          >
            <Text style={styles.text}>{text(value)}</Text>
          </Pressable>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: touchSize,
    gap: space.buttons,
  },
  box: {
    flexGrow: 1,
    minHeight: touchSize,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.neutral.rest,
    backgroundColor: colors.surface.rest,
  },
  text: { color: colors.text.strong, fontFamily: fonts.regular, fontSize: 16 },
});
