import type { Box, Size } from "./box";

/** Where a box in a mask's pixels lies in the photo, when the mask is stretched over `frame`. */
export const boxInPhoto = (box: Box, mask: Size, frame: Box): Box => ({
  left: frame.left + (box.left * frame.width) / mask.width,
  top: frame.top + (box.top * frame.height) / mask.height,
  width: (box.width * frame.width) / mask.width,
  height: (box.height * frame.height) / mask.height,
});

/** The reverse of `boxInPhoto`. */
export const boxInMask = (box: Box, mask: Size, frame: Box): Box => ({
  left: ((box.left - frame.left) * mask.width) / frame.width,
  top: ((box.top - frame.top) * mask.height) / frame.height,
  width: (box.width * mask.width) / frame.width,
  height: (box.height * mask.height) / frame.height,
});
