import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, space } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useIsRead, useWorkspace } from "../../../workspace/hooks";
import { useIdOnNow, useTimetable, venueTimeText } from "../../competition";
import { MatchRow, matchRowText } from "../../matches";
import type { Opening } from "../tools";

/** The match that is on now and the two after it. */
export function OnTheField({ onOpen }: Opening): ReactNode {
  const ourTeam = useWorkspace().workspace.teamNumber;
  const timetable = useTimetable();
  const nowId = useIdOnNow(timetable);
  const coming = timetable?.slots.slice(timetable.playedCount).slice(0, 3);
  const isRead = useIsRead(timetable?.competition.id);
  if (!isRead || !timetable || !coming?.length) return null;
  const { timeZone } = timetable.competition;
  return (
    <View style={{ gap: space.label }}>
      <Txt kind="label" role="heading">
        On the field
      </Txt>
      {coming.map(({ match, expected }) => {
        const status =
          match.id === nowId
            ? { text: "Now", color: colors.good }
            : {
                text: expected ? venueTimeText(expected, timeZone) : "",
                color: colors.text.body,
              };
        const row = { match, ourTeam, status };
        return (
          <Touchable
            key={match.id}
            aria-label={matchRowText(row)}
            shades={colors.surface}
            onPress={() => onOpen(`matches/${match.id}`)}
          >
            <MatchRow {...row} />
          </Touchable>
        );
      })}
    </View>
  );
}
