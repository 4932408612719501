import { act, renderHook } from "@testing-library/react-native";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { useShareIn } from "./useShareIn";

jest.mock("expo-linking", () => ({ useLinkingURL: () => null, createURL: () => "penderie://" }));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () =>
  Object.assign(new globalThis.expo.EventEmitter(), { getShareIntent: jest.fn(), clearShareIntent: jest.fn() }),
);

const IMAGE = { fileName: "coat.png", mimeType: "image/png" };

/** As each platform's half of the library sends it. */
const value = Platform.select({
  ios: JSON.stringify({
    type: "media",
    files: [{ ...IMAGE, path: "file:///shared/coat.png", width: 1170, height: 2532 }],
  }),
  android: {
    type: "file",
    files: [{ ...IMAGE, filePath: "/shared/coat.png", contentUri: "content://shop/1", width: "1170", height: "2532" }],
  },
});

test("a shared image is reported once as a file, and the same image can be shared again", () => {
  const onShared = jest.fn();
  const { rerender } = renderHook(() => useShareIn(onShared));

  act(() => ShareIntentModule.emit("onChange", { value }));
  rerender({});
  expect(onShared.mock.calls).toEqual([
    [{ uri: "file:///shared/coat.png", width: 1170, height: 2532, mimeType: "image/png" }],
  ]);
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledTimes(1);

  act(() => ShareIntentModule.emit("onChange", { value }));
  expect(onShared).toHaveBeenCalledTimes(2);
});
