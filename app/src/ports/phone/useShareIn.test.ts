import { act, renderHook } from "@testing-library/react-native";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { useShareIn } from "./useShareIn";

jest.mock("expo-linking", () => ({ useLinkingURL: () => null, createURL: () => "penderie://" }));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () =>
  Object.assign(new globalThis.expo.EventEmitter(), { getShareIntent: jest.fn(), clearShareIntent: jest.fn() }),
);

const URI = "file:///shared/50%25%20off%20%232.png";
const IMAGE = { fileName: "50% off #2.png", mimeType: "image/png" };

/** As each platform's half of the library sends it. */
const value = Platform.select({
  ios: JSON.stringify({
    type: "media",
    files: [{ ...IMAGE, path: URI, width: 1170, height: 2532 }],
  }),
  android: {
    type: "file",
    files: [
      { ...IMAGE, filePath: "/shared/50% off #2.png", contentUri: "content://shop/1", width: "1170", height: "2532" },
    ],
  },
});

test("a shared image is reported once as a file, and the same image can be shared again", () => {
  const onShared = jest.fn();
  const { rerender } = renderHook(() => useShareIn(onShared));

  act(() => ShareIntentModule.emit("onChange", { value }));
  rerender({});
  expect(onShared.mock.calls).toEqual([[{ uri: URI, width: 1170, height: 2532, mimeType: "image/png" }]]);
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledTimes(1);

  act(() => ShareIntentModule.emit("onChange", { value }));
  expect(onShared).toHaveBeenCalledTimes(2);
});
