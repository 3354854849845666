import type { Contents } from "@toolbox/rules/competition";
import {
  comparableName,
  type Competition,
  type CrewMember,
} from "@toolbox/rules/records";
import { crewOf, isSameName, scoutNamesIn } from "@toolbox/rules/rota";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Row } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { RowsCard } from "../../../components/RowsCard";
import { Touchable } from "../../../components/Touchable";
import { ErrorText, Txt } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { useWorkspace } from "../../../workspace/hooks";
import { useMemberNames } from "../../../workspace/useMemberName";
import { joinEdit, leaveEdits } from "../edits";

function DriveTeamSwitch({
  member,
  onChange,
}: {
  member: CrewMember;
  onChange(member: CrewMember): void;
}): ReactNode {
  const { name, drives = false } = member;
  return (
    <Touchable
      role="switch"
      aria-label={`${name} is on the drive team`}
      aria-checked={drives}
      onPress={() => onChange({ name, drives: !drives })}
      style={styles.switch}
    >
      <View style={[styles.pill, drives && styles.driving]}>
        <Txt
          kind="badge"
          color={drives ? colors.page : colors.text.body}
          maxFontSizeMultiplier={1.3}
        >
          Drive team
        </Txt>
      </View>
    </Touchable>
  );
}

type Props = { competition: Competition; seen: Contents[] };

/** Everyone whom this phone has heard of, each with a tick. A tick is saved at once. */
export function WhoIsHere({ competition, seen }: Props): ReactNode {
  const { engine, user } = useWorkspace();
  const { report, error } = useFailure();
  // A typed name stays listed after it is unticked, so that one tap brings it back.
  const [left, setLeft] = useState<CrewMember[]>([]);
  const crew = crewOf(competition);
  const heardOf = [
    ...seen.flatMap(({ entries }) => scoutNamesIn(entries)),
    ...useMemberNames(),
    user.displayName,
  ].map((name): CrewMember => ({ name }));
  const known = [
    ...heardOf,
    ...seen.flatMap((one) => crewOf(one.competition)),
    ...left,
    ...crew,
  ];
  const people = crewOf({
    crew: Object.fromEntries(
      known.map((one) => [comparableName(one.name), one]),
    ),
  }).filter(({ name }) => name !== "");

  const join = (member: CrewMember): void =>
    report(engine.saveBatch([joinEdit(competition.id, member)]));
  function leave(member: CrewMember): void {
    const { competitions } = engine.store.getState().records;
    setLeft([...left, member]);
    report(
      engine.saveBatch(leaveEdits(competitions, competition.id, member.name)),
    );
  }

  if (people.length === 0) return null;
  return (
    <RowsCard>
      <ErrorText>{error}</ErrorText>
      {people.map((person) => {
        const isHere = crew.some(({ name }) => isSameName(name, person.name));
        return (
          <Row key={comparableName(person.name)} style={styles.person}>
            <View style={styles.name}>
              <CheckRow
                label={person.name}
                checked={isHere}
                onChange={(ticked) => (ticked ? join : leave)(person)}
              />
            </View>
            {isHere && <DriveTeamSwitch member={person} onChange={join} />}
          </Row>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  person: { gap: 0 },
  name: { flex: 1 },
  switch: { paddingHorizontal: 10 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.neutral.rest,
  },
  driving: {
    backgroundColor: colors.accent.rest,
    borderColor: colors.accent.rest,
  },
});
