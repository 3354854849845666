import { limits } from "@toolbox/rules/records";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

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
  // One context decodes the photo once: a 50-megapixel one takes 200 MB.
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded image is measured, since the picker's figures can ignore its rotation.
    const whole = await context.renderAsync();
    const edge = limits.photoEdge;
    const size =
      whole.width >= whole.height ? { width: edge } : { height: edge };
    const image =
      Math.max(whole.width, whole.height) <= edge
        ? whole
        : await context.resize(size).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }))
      .uri;
  } finally {
    // Android cancels the work if the context is collected before this.
    context.release();
  }
}

/** The temporary address of a resized JPEG, or nothing if the user backed out. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<string | undefined> {
  const camera = source === "camera";
  // The system's library picker hands over one photo without a permission of its own.
  if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new PhotoRefused(source);
  const launch = camera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ["images"] }).catch(
    (error: Error) => {
      throw /permission/i.test(error.message)
        ? new PhotoRefused(source)
        : error;
    },
  );
  if (!assets?.[0]) return undefined;
  return shrink(assets[0].uri).catch(() => {
    throw new Error("That picture can’t be read. Choose a JPEG or PNG photo.");
  });
}
