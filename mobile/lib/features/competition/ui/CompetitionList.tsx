import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import {
  lookAt,
  useCompetition,
  useCompetitions,
  useContents,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { dayText } from "../words";
import { CompetitionCard } from "./CompetitionCard";

type Props = { onAdd(): void; onEdit(id: string): void; onLineup(): void };

export function CompetitionList({ onAdd, onEdit, onLineup }: Props): ReactNode {
  const session = useWorkspace();
  const currentId = useCompetition()?.id;
  const contents = useContents();
  const { competition: viewed } = contents;
  const others = useCompetitions()
    .filter(({ id }) => id !== viewed?.id)
    .reverse();

  return (
    <Pane
      // Another competition starts at the top, where its card is.
      key={viewed?.id}
      footer={
        <Button
          variant={viewed?.id === currentId ? "accent" : "neutral"}
          icon="add"
          label="New competition"
          onPress={onAdd}
        />
      }
    >
      {viewed && (
        <CompetitionCard
          competition={viewed}
          contents={contents}
          onEdit={() => onEdit(viewed.id)}
          onLineup={onLineup}
        />
      )}
      {others.length > 0 && (
        <View style={{ gap: space.label }}>
          <Txt kind="heading" role="heading">
            {viewed ? "Look at another" : "Choose one"}
          </Txt>
          {others.map((other) => (
            <ListRow
              key={other.id}
              title={other.name}
              detail={
                dayText(other) +
                (other.id === currentId ? " · the team is here" : "")
              }
              right={
                other.id === currentId && (
                  <Icon name="flag" color={colors.good} />
                )
              }
              onPress={() => lookAt(session, other.id)}
            />
          ))}
        </View>
      )}
      {!viewed && others.length === 0 && (
        <Empty
          icon="trophy"
          title="No competitions yet"
          hint="Add the one that you are at. It keeps each event’s matches, figures and picks apart."
        />
      )}
    </Pane>
  );
}
