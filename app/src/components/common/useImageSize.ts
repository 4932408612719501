import { useEffect, useState } from "react";
import { Image } from "react-native";
import type { Size } from "../../utils/geometry";

/** In pixels. Undefined until the picture has been read. */
export const useImageSize = (uri: string | undefined): Size | undefined => {
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setSize({ width, height }));
  }, [uri]);

  return size;
};
