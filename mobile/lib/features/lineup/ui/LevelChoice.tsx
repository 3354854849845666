import { firstFreeMatch } from "@toolbox/rules/lineup";
import { levelOptions } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Picker } from "../../../components/Picker";
import type { Typing } from "../usePad";

export function LevelChoice({ pad, press }: Typing): ReactNode {
  return (
    <Picker
      label="Level"
      hideLabel
      options={levelOptions}
      value={pad.at.level}
      onChange={(level) =>
        press((now, lineup) => ({
          pad: { ...now, at: firstFreeMatch(lineup, level), cell: undefined },
        }))
      }
    />
  );
}
