import { matchLabel } from "@toolbox/rules/records";
import {
  inScheduleOrder,
  isPast,
  MINUTE,
  type OurMatch,
} from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useNow } from "../../../components/useNow";
import { NEW } from "../../../editing/types";
import { useEditedList, useUnsavedIds } from "../../../editing/useDraft";
import { useWorkspace } from "../../../workspace/hooks";
import { dotted } from "../../matches";
import {
  isSwitchedOn,
  reminderSwitches,
  switchReminder,
} from "../reminderState";
import { useSchedule } from "../schedule";
import { teamsOf, timesOf } from "../words";
import { timesDraftId } from "./ListedMatchEditor";
import { ReminderOffer } from "./ReminderOffer";
import { ReminderNote, ReminderSwitch } from "./ReminderSwitch";
import { RunningLate } from "./RunningLate";

const MatchRow = memo(function MatchRow({
  match,
  now,
  onOpen,
  ...marks
}: {
  match: OurMatch;
  now: number;
  unsent: boolean;
  warning?: string;
  onOpen(id: string): void;
}): ReactNode {
  const session = useWorkspace();
  const on = useStore(reminderSwitches(session), (state) =>
    isSwitchedOn(state, match),
  );
  const { run, error } = useAction();
  const past = isPast(match, now);
  const borderLeftColor = past
    ? colors.neutral.rest
    : colors[match.alliance].deep;
  return (
    <View style={[styles.row, { borderLeftColor }]}>
      <ListRow
        title={dotted(
          matchLabel(match),
          allianceNames[match.alliance],
          past && "Past",
        )}
        detail={[...timesOf(match, now), ...teamsOf(match)].join("\n")}
        dim={past}
        {...marks}
        onPress={() => onOpen(match.id)}
      />
      {!past && (
        <ReminderSwitch
          label={`Remind me of ${matchLabel(match)}`}
          match={match}
          now={now}
          on={on}
          onChange={(wanted) =>
            run(() => switchReminder(session, match.id, wanted))
          }
        />
      )}
      <ErrorText>{error}</ErrorText>
    </View>
  );
});

export function MatchSchedule({
  onOpen,
  onLineup,
}: {
  onOpen(id: string): void;
  onLineup(): void;
}): ReactNode {
  const { records, marksOf } = useEditedList("scheduled-matches");
  const unsavedNew = useUnsavedIds("scheduled-matches").find((id) =>
    id.startsWith(NEW),
  );
  const unsavedParts = useUnsavedIds("matches");
  // To the minute, as the times are, so that the rows aren't drawn again at each tick.
  const now = Math.floor(useNow(5000) / MINUTE) * MINUTE;
  const matches = inScheduleOrder(useSchedule(records), now);
  return (
    <ListPane
      footer={
        <Button
          // The line-up brings our matches by itself.
          variant={
            matches.some(({ listed }) => listed) && !unsavedNew
              ? "neutral"
              : "accent"
          }
          icon="add"
          label={unsavedNew ? "Continue unsaved match" : "Add match"}
          onPress={() => onOpen(unsavedNew ?? NEW)}
        />
      }
      list={{
        data: matches,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <>
            {item.eventName !== (matches[index - 1]?.eventName ?? "") && (
              <Txt kind="label" role="heading" style={styles.event}>
                {item.eventName || "Other matches"}
              </Txt>
            )}
            <MatchRow
              match={item}
              now={now}
              onOpen={onOpen}
              {...marksOf(item.id)}
              {...(unsavedParts.includes(timesDraftId(item.id)) && {
                warning: "Has unsaved changes",
              })}
            />
          </>
        ),
        ListHeaderComponent:
          matches.length > 0 ? (
            <View style={styles.header}>
              <RunningLate matches={matches} now={now} />
              <ReminderOffer>
                <ReminderNote />
              </ReminderOffer>
            </View>
          ) : null,
        ListEmptyComponent: (
          <Empty
            icon="calendar_month"
            title="No matches yet"
            hint="Our matches in the line-up appear here by themselves, each with a countdown on Home and a reminder to queue."
          >
            <Button label="Open Matches" onPress={onLineup} />
          </Empty>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.buttons, marginBottom: space.label },
  event: { marginBottom: space.label },
  row: {
    borderLeftWidth: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surface.rest,
  },
});
