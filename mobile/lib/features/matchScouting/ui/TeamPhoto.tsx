import { photosOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useContentsOf } from "../../../workspace/competition";
import { RobotPhoto } from "../../../workspace/RobotPhoto";

type Props = { competitionId: string | undefined; team: number; width: number };

/** The photo from a team's pit record, by which a scout finds the robot. Nothing if there is none. */
export function TeamPhoto({ competitionId, team, width }: Props): ReactNode {
  const { pits } = useContentsOf(competitionId);
  const [id] = photosOf(pits.find((pit) => pit.teamNumber === team) ?? {});
  return (
    id && (
      <View style={{ width, maxWidth: "100%", alignSelf: "center" }}>
        <RobotPhoto key={id} id={id} />
      </View>
    )
  );
}
