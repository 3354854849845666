import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import {
  lookAt,
  useCompetition,
  useViewedCompetition,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";

/** Put it over any list or figure of the viewed competition. It shows only while that isn't where the team is. */
export function ViewingNotice(): ReactNode {
  const session = useWorkspace();
  const current = useCompetition();
  const viewed = useViewedCompetition();
  if (!viewed || viewed.id === current?.id) return null;
  return (
    <Row>
      <Txt color={colors.stale} style={{ flex: 1 }}>
        Looking at {viewed.name}
      </Txt>
      <Button
        variant="plain"
        label="Stop looking"
        onPress={() => lookAt(session, undefined)}
      />
    </Row>
  );
}
