import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Touchable } from "../../../components/Touchable";
import { RobotPhoto } from "../../../workspace/RobotPhoto";

type Props = { id: string; title: string; onRemove?(): void };

/** A small robot photo that opens large. */
export function PhotoThumbnail({ id, title, onRemove }: Props): ReactNode {
  const [enlarged, setEnlarged] = useState(false);
  const close = (): void => setEnlarged(false);
  return (
    <>
      <Touchable
        aria-label={
          onRemove ? "Enlarge or remove the photo" : "Enlarge the photo"
        }
        onPress={() => setEnlarged(true)}
      >
        <RobotPhoto key={id} id={id} thumbnail />
      </Touchable>
      {enlarged && (
        <Dialog
          title={title}
          onClose={close}
          actions={
            <>
              <Button label="Close" onPress={close} />
              {onRemove && (
                <Button
                  variant="plain"
                  label="Remove photo"
                  onPress={onRemove}
                />
              )}
            </>
          }
        >
          <RobotPhoto key={id} id={id} />
        </Dialog>
      )}
    </>
  );
}
