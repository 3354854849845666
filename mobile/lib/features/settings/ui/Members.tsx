import type { Member } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Badge, ListRow, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { Txt } from "../../../components/Txt";
import { useTextScale } from "../../../device/textScale";
import { useWorkspace } from "../../../workspace/hooks";
import { useMembers } from "../useMembers";

const rowsInSettings = 4;

/** Stands in for a list of members that hasn't arrived. */
export function NoMembersYet({ error }: { error?: string }): ReactNode {
  return <Txt style={styles.waiting}>{error ?? "Loading members…"}</Txt>;
}

function MemberRow({
  member,
  onRemove,
}: {
  member: Member;
  onRemove(): void;
}): ReactNode {
  const { userId, displayName, email } = member;
  const { user, workspace } = useWorkspace();
  // With large text the badge or button drops below the name.
  const flexBasis = 140 * useTextScale();
  return (
    <Row style={styles.member}>
      <View style={[styles.words, { flexBasis }]}>
        <Txt kind="control">
          {userId === user.id ? `${displayName} (you)` : displayName}
        </Txt>
        <Txt numberOfLines={1}>{email}</Txt>
      </View>
      {userId === workspace.ownerId ? (
        <Badge label="Captain" />
      ) : (
        user.id === workspace.ownerId && (
          <IconButton
            icon="person_remove"
            color={colors.text.error}
            label={`Remove ${displayName}`}
            onPress={onRemove}
          />
        )
      )}
    </Row>
  );
}

/** With `onAll`, a long list shows only its newest members, and a row that leads to the rest. */
export function Members({ onAll }: { onAll?(): void }): ReactNode {
  const { members, error, remove } = useMembers();
  const [removing, setRemoving] = useState<Member>();
  const shortened = onAll && members && members.length > rowsInSettings;
  return (
    <RowsCard heading={onAll && "Members"}>
      {!members && <NoMembersYet error={error} />}
      {members?.slice(shortened ? 1 - rowsInSettings : 0).map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          onRemove={() => setRemoving(member)}
        />
      ))}
      {shortened && (
        <ListRow title={`All ${members.length} members`} onPress={onAll} />
      )}
      {removing && (
        <Confirm
          title={`Remove ${removing.displayName}?`}
          message="Their access ends at once and the join code changes. What they have already sent stays."
          action="Remove member"
          onConfirm={() => remove(removing.userId)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </RowsCard>
  );
}

export function AllMembers(): ReactNode {
  return (
    <Pane width="main">
      <Members />
    </Pane>
  );
}

const styles = StyleSheet.create({
  waiting: { paddingHorizontal: 14, paddingVertical: 10 },
  member: {
    flexWrap: "wrap",
    rowGap: 0,
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 6,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
