// Stands in for expo-image-picker's native module, with the rules of its Android half.
import { File, Paths } from "expo-file-system";

let shots = 0;
let pending = null;

/** The camera app. Once it is open, a test makes it `shoot`, and then says what Android does. */
export const camera = {};

export default {
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync() {
    const file = new File(Paths.cache, "ImagePicker", `${++shots}.jpg`);
    file.create({ intermediates: true });
    const result = { canceled: false, assets: [{ uri: file.uri }] };
    return new Promise((resolve) =>
      Object.assign(camera, {
        shoot: (picture) => file.write(picture),
        returnToApp: () => resolve(result),
      }),
    );
  },
  launchImageLibraryAsync: () => new Promise(() => {}),
  async getPendingResultAsync() {
    const result = pending;
    pending = null;
    return result;
  },
};

/** The user chose `uri` in the library, and Android had destroyed the app's window meanwhile. */
export function chooseAfterWindowWent(uri) {
  pending = { canceled: false, assets: [{ uri }] };
}
