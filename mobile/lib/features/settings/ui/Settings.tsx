import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../components/Card";
import { CheckRow, Segments } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAccount } from "../../../storage/account";
import { usePreferences } from "../../../storage/preferences";
import {
  usePhoneWorkspace,
  useSeasons,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { isCaptain, workspaceTitle } from "../../../workspace/identity";
import { closeWorkspace } from "../../../workspace/session";
import { SignedInAs } from "../../account";
import { InstallRow } from "../../install";
import { ScoutingAs } from "../../profile";
import { JoinCode } from "./JoinCode";
import { Members } from "./Members";
import { QuitWorkspace } from "./QuitWorkspace";

type Props = {
  onTeam(): void;
  onInvite(): void;
  onConnect(): void;
  onMembers(): void;
  onAccount(): void;
  onHandOver(): void;
};

const leadTimes = [5, 10, 15, 20, 30, 45].map((value) => ({
  value,
  label: String(value),
}));

function Team({ onTeam, onInvite, onConnect }: Props): ReactNode {
  const session = useWorkspace();
  const { workspace, linked } = session;
  const isDemo = usePhoneWorkspace()?.origin === "demo";
  const season = useSeasons().find(({ id }) => id === workspace.seasonId);
  return (
    <RowsCard heading={workspaceTitle(workspace)}>
      {linked && <JoinCode />}
      {!isDemo && (
        <ListRow
          left={<Icon name="qr_code" />}
          title="Invitation"
          detail="A code or a link for a teammate"
          onPress={onInvite}
        />
      )}
      {!linked && !isDemo && (
        <ListRow
          left={<Icon name="cloud_upload" />}
          title="Connect to a server"
          detail="Keeps the team’s phones in step"
          onPress={onConnect}
        />
      )}
      {isCaptain(session) || !linked ? (
        <ListRow
          left={<Icon name="groups" />}
          title={linked ? "Team, season and captain" : "Team and season"}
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
      <ScoutingAs />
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

export function Settings(links: Props): ReactNode {
  const { linked } = useWorkspace();
  const ended = useSyncState((state) => state.ended);
  const signedIn = useAccount(({ user }) => user !== undefined);
  const switchRow = (
    <ListRow
      left={<Icon name="swap_horiz" />}
      title="Switch workspace"
      onPress={() => void closeWorkspace()}
    />
  );
  return (
    <Pane width="main">
      {!ended && <Team {...links} />}
      {!ended && linked && <Members onAll={links.onMembers} />}
      <ThisPhone onHandOver={links.onHandOver} />
      {signedIn ? (
        <SignedInAs onAccount={links.onAccount}>{switchRow}</SignedInAs>
      ) : (
        switchRow
      )}
      <QuitWorkspace />
    </Pane>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: 14, paddingVertical: 7 },
});
