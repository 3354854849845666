import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type Svg from "react-native-svg";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { AtPictureSize } from "../../../device/AtPictureSize";
import { printPage } from "../../../device/print";
import { sharePicture } from "../../../device/sharePicture";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { workspaceTitle } from "../../../workspace/identity";
import { poster, type Heading } from "../drawing/poster";
import type { Report } from "../report";
import { headingOf, reportPage } from "../reportPage";
import { Drawing } from "./Drawing";

/** About 300 dots an inch across a page. */
const pixelsAPoint = 3;

function PictureDialog({
  report,
  heading,
  onClose,
}: {
  report: Report;
  heading: Heading;
  onClose(): void;
}): ReactNode {
  const drawing = useRef<Svg>(null);
  const picture = useMemo(() => poster(report, heading), [report, heading]);
  const size = {
    width: picture.width * pixelsAPoint,
    height: picture.height * pixelsAPoint,
  };
  async function save(): Promise<void> {
    if (!drawing.current) return;
    await sharePicture(heading.title, drawing.current, size);
    onClose();
  }
  return (
    <Dialog
      title="For the portfolio"
      onClose={onClose}
      dismiss="Cancel"
      actions={
        <Button
          variant="accent"
          icon="download"
          label="Save picture"
          onPress={save}
        />
      }
    >
      <AtPictureSize size={size}>
        <Drawing
          ref={drawing}
          picture={picture}
          spoken={`${heading.title}: ${heading.subtitle}`}
        />
      </AtPictureSize>
    </Dialog>
  );
}

export function ReportButtons({ report }: { report: Report }): ReactNode {
  const { workspace } = useWorkspace();
  const team = workspace.teamNumber ? workspaceTitle(workspace) : "";
  const heading = headingOf(report, team, useSeason().name);
  const [previewing, setPreviewing] = useState(false);
  const look = { maxFontSizeMultiplier: 1.4, style: styles.half };
  return (
    <Row>
      <Button
        {...look}
        icon="print"
        label="Print"
        onPress={() => printPage(reportPage(report, heading))}
      />
      <Button
        {...look}
        icon="image"
        label="Picture"
        onPress={() => setPreviewing(true)}
      />
      {previewing && (
        <PictureDialog
          report={report}
          heading={heading}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
