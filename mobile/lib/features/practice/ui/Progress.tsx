import { byNight } from "@toolbox/rules/practice";
import { timerModeOptions, type TimerMode } from "@toolbox/rules/timer";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Loading } from "../../../components/Loading";
import { ListPane } from "../../../components/Pane";
import { usePainted } from "../../../components/usePainted";
import { useSeason, useSyncState } from "../../../workspace/hooks";
import { reportOf, type Pairs } from "../report";
import { useRuns } from "../useRuns";
import { ComparisonCard } from "./ComparisonCard";
import { NightCard } from "./NightCard";
import { ReportButtons } from "./ReportButtons";
import { MetersCard, ScoresCard } from "./ReportCards";
import { SideQuestion } from "./SideQuestion";

type Props = {
  onOpenRun(id: string): void;
  /** Absent while Practice stands beside it. */
  onPractise?(): void;
};

const spans = [
  { value: Infinity, label: "Season" },
  { value: 3, label: "Last 3 nights" },
  { value: 1, label: "Latest night" },
];

export function Progress({ onOpenRun, onPractise }: Props): ReactNode {
  const season = useSeason();
  const loaded = useSyncState((state) => state.loaded);
  const { runs, sideUnknown } = useRuns();
  // What lies below the first card waits until that has been drawn.
  const painted = usePainted();
  const [chosenMode, setMode] = useState<TimerMode>();
  const [chosenSpan, setSpan] = useState(Infinity);
  const [pairs, setPairs] = useState<Pairs>({});

  const mode = chosenMode ?? runs.at(-1)?.mode;
  const nights = useMemo(
    () => byNight(runs.filter((run) => run.mode === mode)),
    [runs, mode],
  );
  const span = chosenSpan < nights.length ? chosenSpan : Infinity;
  const report = useMemo(
    () =>
      reportOf(
        season,
        nights.slice(-span).flatMap((night) => night.runs),
        pairs,
      ),
    [season, nights, span, pairs],
  );
  if (!loaded) return <Loading />;

  const header = (
    <View style={styles.cards}>
      <SideQuestion sheets={sideUnknown} />
      {mode && (
        <Segments
          label="Runs to show"
          hideLabel
          options={timerModeOptions}
          value={mode}
          onChange={setMode}
        />
      )}
      {nights.length > 1 && (
        <Segments
          label="Nights to show"
          hideLabel
          options={spans.filter(
            ({ value }) => value === Infinity || value < nights.length,
          )}
          value={span}
          onChange={setSpan}
        />
      )}
      {report && <ScoresCard report={report} />}
      {report && painted && (
        <>
          {report.meters.map((meters) => (
            <MetersCard key={meters.title} {...meters} />
          ))}

          {report.comparisons.map((comparison) => (
            <ComparisonCard
              key={comparison.field}
              {...comparison}
              onChoose={(pair) =>
                setPairs({ ...pairs, [comparison.field]: pair })
              }
            />
          ))}
        </>
      )}
    </View>
  );
  return (
    <ListPane
      footer={report && <ReportButtons report={report} />}
      list={{
        data: report && painted ? [...report.nights].reverse() : [],
        keyExtractor: ({ date }) => String(date),
        renderItem: ({ item }) => <NightCard {...item} onOpenRun={onOpenRun} />,
        initialNumToRender: 1,
        maxToRenderPerBatch: 2,
        ListHeaderComponent: header,
        ListEmptyComponent: report ? null : (
          <Empty
            icon="leaderboard"
            title={mode ? "No runs of this kind yet" : "No practice runs yet"}
            hint="Save a run, and your scores, cycle time and bonuses show here."
          >
            {onPractise && (
              <Button
                variant="accent"
                icon="timer"
                label="Start practising"
                onPress={onPractise}
              />
            )}
          </Empty>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.label } });
