import { renderHook, waitFor } from "@testing-library/react-native";
import * as Picker from "expo-image-picker";
import { Provider } from "react-redux";
import { startStore } from "../../test/startStore";
import { cameraSheetAnswered } from "../store";
import { usePhotoPicker } from "./usePhotoPicker";

jest.mock("expo-image-picker");
jest.mock("./useFailureToast", () => ({ useFailureToast: () => jest.fn() }));

const PHOTO = { uri: "file:///library/a.jpg", width: 300, height: 400 };

test.each([
  [true, [PHOTO]],
  [false, []],
])("a denied camera offers the library (accepted: %s)", async (wantsLibrary, photos) => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Picker.launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO] });
  const store = await startStore();
  const { result } = renderHook(usePhotoPicker, { wrapper: (props) => <Provider store={store} {...props} /> });

  const taken = result.current.takePhoto();
  await waitFor(() => expect(store.getState().sheet).toEqual({ name: "cameraDenied" }));
  store.dispatch(cameraSheetAnswered({ wantsLibrary }));

  expect(await taken).toEqual(photos);
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});
