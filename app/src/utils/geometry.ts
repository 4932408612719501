export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Box = Size & { left: number; top: number };

/** The largest size with that width-over-height ratio that fits the frame. */
export const fitWithin = (aspect: number, frame: Size): Size => {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
};

/** The subject is centred, so this much of a photo's width can go to let it stand taller. */
const MAX_SIDE_TRIM = 0.12;

/** The largest frame that a photo fills with nothing lost of its height. */
export const frameWithin = (aspect: number, room: Size): Size => {
  const { width, height } = fitWithin(aspect, { ...room, width: room.width / (1 - MAX_SIDE_TRIM) });
  return { width: Math.min(room.width, width), height };
};

/** From fractions of a picture to its pixels. */
export const scaleBox = (box: Box, picture: Size): Box => ({
  left: box.left * picture.width,
  top: box.top * picture.height,
  width: box.width * picture.width,
  height: box.height * picture.height,
});
