import { useState, type ReactNode } from "react";
import { MenuButton } from "../../../components/Menu";
import { useContents } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { isCaptain } from "../../../workspace/identity";
import { SharePits } from "./SharePits";

type Props = { onAddList(): void; onQuestions(): void };

/** For the header of Teams: what is set up once before the visits begin. */
export function TeamsMenu({ onAddList, onQuestions }: Props): ReactNode {
  const session = useWorkspace();
  const contents = useContents();
  const { competition } = contents;
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <MenuButton
        label="Set up the pit visits"
        title="Pit visits"
        items={[
          {
            icon: "content_copy",
            title: "Add a team list",
            detail: "Paste it, type it or open a file",
            onPress: onAddList,
          },
          competition !== undefined &&
            contents.teams.length > 0 && {
              icon: "groups",
              title: "Split among scouts",
              onPress: () => setSharing(true),
            },
          isCaptain(session) && {
            icon: "help",
            title: "Our pit questions",
            onPress: onQuestions,
          },
        ]}
      />
      {sharing && competition && (
        <SharePits
          contents={contents}
          competition={competition}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
