import type { Member } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  listMembers,
  patchWorkspace,
  removeMember,
} from "../../../api/workspaces";
import { Button, IconButton } from "../../../components/Button";
import { Badge, Card, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { ErrorText, Txt } from "../../../components/Txt";
import { useTextScale } from "../../../device/textScale";
import { useWorkspace } from "../../../workspace/hooks";
import { rememberWorkspace } from "../../../workspace/session";
import { useRefresh } from "../../../workspace/useRefresh";

const nameOf = ({ displayName, email }: Member): string => displayName || email;

export function Members(): ReactNode {
  const { engine, user, workspace } = useWorkspace();
  const [members, setMembers] = useState<Member[]>();
  const [removing, setRemoving] = useState<Member>();
  const [promoting, setPromoting] = useState<Member>();
  const { refresh, error } = useRefresh(async () =>
    setMembers(await listMembers(workspace.id)),
  );
  const isCaptain = workspace.ownerId === user.id;
  // With large text the buttons drop below the name.
  const flexBasis = 140 * useTextScale();

  async function remove({ userId }: Member): Promise<void> {
    await removeMember(workspace.id, userId);
    setMembers((all) => all?.filter((member) => member.userId !== userId));
    // Brings the new join code.
    await engine.sync();
  }

  return (
    <Card heading="Members">
      {!members && !error && <Txt>Loading members…</Txt>}
      {members?.map((member) => (
        <Row key={member.userId} style={styles.member}>
          <View style={[styles.words, { flexBasis }]}>
            <Txt kind="control">
              {member.userId === user.id
                ? `${nameOf(member)} (you)`
                : nameOf(member)}
            </Txt>
            <Txt numberOfLines={1}>{member.email}</Txt>
          </View>
          {member.userId === workspace.ownerId && <Badge label="Captain" />}
          {isCaptain && member.userId !== user.id && (
            <Row style={styles.actions}>
              <IconButton
                icon="star"
                label={`Make ${nameOf(member)} captain`}
                onPress={() => setPromoting(member)}
              />
              <IconButton
                icon="delete"
                label={`Remove ${nameOf(member)}`}
                onPress={() => setRemoving(member)}
              />
            </Row>
          )}
        </Row>
      ))}
      {isCaptain && members && members.length > 1 && (
        <Txt>The star hands over the captain’s role.</Txt>
      )}
      <ErrorText>{error}</ErrorText>
      {error ? <Button label="Try again" onPress={refresh} /> : null}
      {removing && (
        <Confirm
          title={`Remove ${nameOf(removing)}?`}
          message="Their access ends at once and the join code changes. What they have already sent stays."
          action="Remove member"
          onConfirm={() => remove(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
      {promoting && (
        <Confirm
          title={`Make ${nameOf(promoting)} captain?`}
          message="You stay a member. Only the captain can remove members, change the season or delete the workspace."
          action="Make captain"
          variant="accent"
          onConfirm={async () =>
            rememberWorkspace(
              await patchWorkspace(workspace.id, { ownerId: promoting.userId }),
            )
          }
          onClose={() => setPromoting(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { flexWrap: "wrap", rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: { gap: 0 },
});
