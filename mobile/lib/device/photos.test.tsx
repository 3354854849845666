import { act, renderHook } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { camera, chooseAfterWindowWent } from "../../test/imagePicker";
import { nativeSource } from "../../test/nativeSource";
import { pickPhoto, useInterruptedPhoto } from "./photos";

jest.mock(
  "../../../node_modules/expo-image-picker/src/ExponentImagePicker",
  () => require("../../test/imagePicker"),
);
jest.mock("./shrinkPhoto", () => ({ shrinkPhoto: async (uri) => uri }));

const onAndroid = Platform.OS === "android" ? test : test.skip;
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

async function openPicker(source, formKey) {
  const picked = pickPhoto(source, formKey);
  await settle();
  return { picked };
}

/** The pictures that a form is handed as it opens. */
async function openForm(formKey) {
  const photos = [];
  renderHook(() => useInterruptedPhoto(formKey, (photo) => photos.push(photo)));
  await settle();
  return (await Promise.all(photos)).map((uri) => new File(uri).textSync());
}

test("a photo that came back as usual is not handed over again", async () => {
  const { picked } = await openPicker("camera", "1234");
  camera.shoot("first robot");
  camera.returnToApp();
  expect(new File(await picked).textSync()).toBe("first robot");
  expect(await openForm("1234")).toEqual([]);
});

onAndroid(
  "after the app's process was ended behind the camera, the photo reaches its own form, once",
  async () => {
    await openPicker("camera", "1234");
    camera.shoot("second robot");
    expect(await openForm("5678")).toEqual([]);
    expect(await openForm("1234")).toEqual(["second robot"]);
    expect(await openForm("1234")).toEqual([]);
  },
);

onAndroid(
  "if no picture was taken, an earlier team's photo is not taken for it",
  async () => {
    await openPicker("camera", "1234");
    camera.shoot("third robot");
    camera.returnToApp();
    await settle();
    await openPicker("camera", "5678");
    expect(await openForm("5678")).toEqual([]);
  },
);

onAndroid(
  "after the app's window was destroyed behind the library, the choice reaches its form",
  async () => {
    await openPicker("library", "1234");
    const chosen = new File(Paths.document, "chosen.jpg");
    chosen.write("robot from the library");
    chooseAfterWindowWent(chosen.uri);
    expect(await openForm("1234")).toEqual(["robot from the library"]);
  },
);

onAndroid(
  "the picker still has the camera write into an empty file in the cache's ImagePicker folder",
  () => {
    const source = (name) =>
      nativeSource(
        `expo-image-picker/android/src/main/java/expo/modules/imagepicker/ImagePicker${name}.kt`,
      );
    expect(source("Constants")).toContain('CACHE_DIR_NAME = "ImagePicker"');
    expect(source("Utils")).toMatch(/CACHE_DIR_NAME[^}]+createNewFile\(\)/);
    expect(source("Module")).toMatch(
      /"launchCameraAsync"[^}]+createOutputFile\(cacheDirectory/,
    );
  },
);
