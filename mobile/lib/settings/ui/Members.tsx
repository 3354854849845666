import type { Member } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  listMembers,
  patchWorkspace,
  removeMember,
} from "../../api/workspaces";
import { space } from "../../colors";
import { Button } from "../../components/Button";
import { Badge, Card, Row } from "../../components/Card";
import { Confirm } from "../../components/Dialog";
import { ErrorText, Txt } from "../../components/Txt";
import { useWorkspace } from "../../workspace/hooks";
import { rememberWorkspace } from "../../workspace/session";
import { useRefresh } from "../../workspace/useRefresh";

const nameOf = ({ displayName, email }: Member): string => displayName || email;

export function Members(): ReactNode {
  const { engine, user, workspace } = useWorkspace();
  const [members, setMembers] = useState<Member[]>();
  const [removing, setRemoving] = useState<Member>();
  const [promoting, setPromoting] = useState<Member>();
  const { refresh, error } = useRefresh(async () =>
    setMembers(await listMembers(workspace.id)),
  );

  async function remove({ userId }: Member): Promise<void> {
    await removeMember(workspace.id, userId);
    setMembers((all) => all?.filter((member) => member.userId !== userId));
    // Brings the new join code.
    await engine.sync();
  }

  return (
    <Card heading="Members" style={styles.list}>
      {!members && !error && <Txt>Loading members…</Txt>}
      {members?.map((member) => (
        <View key={member.userId} style={styles.member}>
          <Row style={styles.wrap}>
            <Txt kind="control" style={styles.name}>
              {member.userId === user.id
                ? `${nameOf(member)} (you)`
                : nameOf(member)}
            </Txt>
            {member.userId === workspace.ownerId && <Badge label="Captain" />}
          </Row>
          <Txt>{member.email}</Txt>
          {workspace.ownerId === user.id && member.userId !== user.id && (
            <Row style={styles.wrap}>
              <Button
                label="Make captain"
                spoken={`Make ${nameOf(member)} captain`}
                style={styles.action}
                onPress={() => setPromoting(member)}
              />
              <Button
                label="Remove"
                spoken={`Remove ${nameOf(member)}`}
                style={styles.action}
                onPress={() => setRemoving(member)}
              />
            </Row>
          )}
        </View>
      ))}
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
  list: { gap: space.groups },
  member: { gap: space.label },
  wrap: { flexWrap: "wrap" },
  name: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
