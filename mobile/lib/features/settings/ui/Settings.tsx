import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { ErrorText, Txt } from "../../../components/Txt";
import { usePreferences } from "../../../storage/preferences";
import {
  useSeasons,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { closeWorkspace } from "../../../workspace/session";
import { SignedInAs } from "../../account";
import { InstallRow } from "../../install";
import { JoinCode } from "./JoinCode";
import { Members } from "./Members";
import { QuitWorkspace } from "./QuitWorkspace";

type Props = {
  onTeam(): void;
  onMembers(): void;
  onAccount(): void;
  onHandOver(): void;
};

const leadTimes = [5, 10, 15, 20, 30, 45].map((value) => ({
  value,
  label: String(value),
}));

function Team({ onTeam }: Pick<Props, "onTeam">): ReactNode {
  const { user, workspace } = useWorkspace();
  const season = useSeasons().find(({ id }) => id === workspace.seasonId);
  return (
    <RowsCard heading={`${workspace.teamNumber} ${workspace.teamName}`}>
      <JoinCode />
      {workspace.ownerId === user.id ? (
        <ListRow
          title="Team, season and captain"
          detail={season?.name}
          onPress={onTeam}
        />
      ) : (
        season && (
          <Txt center style={styles.padded}>{`Season: ${season.name}`}</Txt>
        )
      )}
    </RowsCard>
  );
}

function ThisPhone({ onHandOver }: Pick<Props, "onHandOver">): ReactNode {
  const { haptics, reminderLeadMinutes, writeError } = usePreferences();
  return (
    <RowsCard heading="This phone">
      <View style={styles.padded}>
        <Segments
          label="Reminder lead time, in minutes"
          options={leadTimes}
          value={reminderLeadMinutes}
          onChange={(minutes) =>
            void usePreferences.update({ reminderLeadMinutes: minutes })
          }
        />
        <ErrorText>{writeError}</ErrorText>
      </View>
      <CheckRow
        role="switch"
        label="Haptics"
        detail="Vibrate when a tap is counted"
        checked={haptics}
        onChange={(on) => void usePreferences.update({ haptics: on })}
      />
      <InstallRow onHandOver={onHandOver} />
    </RowsCard>
  );
}

export function Settings({
  onTeam,
  onMembers,
  onAccount,
  onHandOver,
}: Props): ReactNode {
  const ended = useSyncState((state) => state.ended);
  return (
    <Pane width="main">
      {!ended && <Team onTeam={onTeam} />}
      {!ended && <Members onAll={onMembers} />}
      <ThisPhone onHandOver={onHandOver} />
      <SignedInAs onAccount={onAccount}>
        <ListRow
          left={<Icon name="swap_horiz" />}
          title="Switch workspace"
          onPress={() => void closeWorkspace()}
        />
      </SignedInAs>
      <QuitWorkspace />
    </Pane>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: 14, paddingVertical: 7 },
});
