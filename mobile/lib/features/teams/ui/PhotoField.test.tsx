import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { keepPhoto } from "../../../device/photoStore";
import { PhotoField } from "./PhotoField";

jest.mock("../../../device/photoStore", () => ({ keepPhoto: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
// The picked address is the picture's size, and the saved one says how it was resized.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      const [width, height] = uri.split("x").map(Number);
      const context = (saved) => ({
        release() {},
        resize: (size) => context(JSON.stringify(size)),
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async () => ({ uri: saved }),
        }),
      });
      return context("whole");
    },
  },
}));

function takePhoto(granted, uri?) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri }] });
  const onChange = jest.fn();
  render(<PhotoField formKey="form" onChange={onChange} onWork={() => {}} />);
  fireEvent.press(screen.getByRole("button", { name: /camera/ }));
  return onChange;
}
const slowly = { timeout: 30_000 };

test("a refused camera is explained, and the form is left as it was", async () => {
  const onChange = takePhoto(false);
  await screen.findByText(/Settings.*allow Camera.*still save/, {}, slowly);
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ["4000x3000", '{"width":1600}'],
  ["3000x4000", '{"height":1600}'],
  ["800x600", "whole"],
])("a %s photo is at most 1600 px on its long edge", async (size, uri) => {
  const onChange = takePhoto(true, size);
  await waitFor(() => expect(onChange).toHaveBeenCalled(), slowly);
  expect(keepPhoto).toHaveBeenLastCalledWith(
    onChange.mock.calls[0][0].replace("/media/", ""),
    uri,
  );
});
