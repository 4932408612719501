import { useEffect, useState } from "react";
import { Image } from "react-native";
import type { Size } from "../utils/geometry";

/** In pixels. Undefined until the picture has been read, and for one that cannot be. */
export const useImageSize = (uri: string | undefined): Size | undefined => {
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        () => setSize(undefined),
      );
  }, [uri]);

  return size;
};
