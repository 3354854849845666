import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { NewCompetition } from "../../lib/features/competition";

export default function NewCompetitionRoute(): ReactNode {
  return (
    <Screen title="New competition" pane={<NewCompetition onDone={goBack} />} />
  );
}
