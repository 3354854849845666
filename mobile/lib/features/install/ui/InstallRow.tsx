import { useState, type ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { inIphoneTab } from "../../../device/homeScreen";
import {
  installReason,
  InstallSteps,
  installTitle,
  type InstallProps,
} from "./InstallSteps";

/** The way back to the steps for someone who skipped the card. It shows only in an iPhone's browser tab. */
export function InstallRow({ onHandOver }: InstallProps): ReactNode {
  const [explaining, setExplaining] = useState(false);
  if (!inIphoneTab) return null;
  return (
    <>
      <ListRow
        title={installTitle}
        detail={installReason}
        onPress={() => setExplaining(true)}
      />
      {explaining && (
        <InstallSteps
          onHandOver={onHandOver}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
}
