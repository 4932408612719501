import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

/** Rejects if the user refuses, or if the device cannot tell where it is. */
export const locate = async (): Promise<{ latitude: number; longitude: number }> => {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error("Location was denied.");
  return (await getCurrentPositionAsync({ accuracy: Accuracy.Low })).coords;
};
