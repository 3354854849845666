import { counted } from "@toolbox/rules/text";
import { timerModeOptions } from "@toolbox/rules/timer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { space } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { ErrorText } from "../../../components/Txt";
import { useSetUpStore } from "../runDraft";
import { usePracticeSummary } from "../usePracticeSummary";
import { useRuns } from "../useRuns";
import { TagPickers } from "./Tags";

/** Between runs: what the next one is, and how the last one went. */
export function NextRun({
  onOpenRun,
}: {
  onOpenRun(id: string): void;
}): ReactNode {
  const setUp = useSetUpStore();
  const { mode, writeError } = useStore(setUp);
  const last = useRuns().runs.at(-1);
  const summary = usePracticeSummary();
  return (
    <View style={styles.form}>
      <Segments
        label="Kind of run"
        hideLabel
        options={timerModeOptions}
        value={mode}
        onChange={(next) => void setUp.update({ mode: next })}
      />
      <TagPickers />
      <ErrorText>{writeError}</ErrorText>
      {last && (
        <ListRow
          title={`Last run: ${counted(last.points.own, "point")}`}
          detail={summary}
          onPress={() => onOpenRun(last.sheet.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { padding: 8, gap: space.groups } });
