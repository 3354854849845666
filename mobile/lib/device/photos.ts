import { limits } from "@toolbox/rules/records";
import * as ImagePicker from "expo-image-picker";
import { useEffect, useEffectEvent } from "react";
import { notePick, takeInterruptedPick } from "./interruptedPick";
import { shrinkPhoto } from "./shrinkPhoto";

export type PhotoSource = "camera" | "library";

class PhotoRefused extends Error {
  constructor(source: PhotoSource) {
    const what = source === "camera" ? "Camera" : "Photos";
    super(
      `To add a photo, open your phone’s Settings, choose this app and allow ${what}. You can still save without one.`,
    );
  }
}

async function shrink(uri: string): Promise<string> {
  const small = await shrinkPhoto(uri, limits.photoEdge);
  if (!small)
    throw new Error("That picture can’t be read. Choose a JPEG or PNG photo.");
  return small;
}

/**
 * The temporary address of a resized JPEG, or nothing if the user backed out.
 * `formKey` names the form that asks, for `useInterruptedPhoto`.
 */
export async function pickPhoto(
  source: PhotoSource,
  formKey: string,
): Promise<string | undefined> {
  const camera = source === "camera";
  // The system's library picker hands over one photo without a permission of its own.
  if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new PhotoRefused(source);
  const launch = camera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const dropNote = notePick(formKey);
  const { assets } = await launch({ mediaTypes: ["images"] })
    .catch((error: Error) => {
      throw /permission/i.test(error.message)
        ? new PhotoRefused(source)
        : error;
    })
    .finally(dropNote);
  return assets?.[0] && shrink(assets[0].uri);
}

/** If Android closed the app while this form waited for `pickPhoto`, hands over that result when the form opens again. */
export function useInterruptedPhoto(
  formKey: string,
  onPhoto: (photo: Promise<string>) => void,
): void {
  const deliver = useEffectEvent(onPhoto);
  useEffect(() => {
    void takeInterruptedPick(formKey).then(
      (uri) => uri && deliver(shrink(uri)),
    );
  }, [formKey]);
}
