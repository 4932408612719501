import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import type { Photo } from "../ports";
import { cameraSheetAnswered, listen, openSheet, useAppDispatch, type AppThunk } from "../store";
import { useFailureToast } from "./useFailureToast";

/** Both resolve to an empty list when the user backs out. */
type PhotoPicker = { takePhoto(): Promise<Photo[]>; pickPhotos(limit: number): Promise<Photo[]> };

const photosOf = ({ assets }: ImagePickerResult): Photo[] =>
  (assets ?? []).map(({ uri, width, height, mimeType }) => ({ uri, width, height, mimeType: mimeType ?? undefined }));

/** Null when the camera is denied or the device has none. */
const capture = async (): Promise<Photo[] | null> => {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync().then(photosOf, () => null) : null;
};

const offerLibrary = (): AppThunk<Promise<boolean>> => (dispatch) =>
  new Promise((resolve) => {
    dispatch(openSheet({ name: "cameraDenied" }));
    dispatch(
      listen(cameraSheetAnswered.match, ({ payload }, { unsubscribe }) => {
        unsubscribe();
        resolve(payload.wantsLibrary);
      }),
    );
  });

export const usePhotoPicker = (): PhotoPicker => {
  const dispatch = useAppDispatch();
  const report = useFailureToast();

  const pickPhotos = (limit: number) =>
    launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }).then(photosOf, () => {
      report("unsupportedFormat");
      return [];
    });

  const takePhoto = async () => (await capture()) ?? ((await dispatch(offerLibrary())) ? pickPhotos(1) : []);

  return { takePhoto, pickPhotos };
};
