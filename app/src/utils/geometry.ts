export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Box = Size & { left: number; top: number };

/** The largest size with that width-over-height ratio that fits the frame. */
export const fitWithin = (aspect: number, frame: Size): Size => {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
};

/** From fractions of a picture to its pixels. */
export const scaleBox = (box: Box, picture: Size): Box => ({
  left: box.left * picture.width,
  top: box.top * picture.height,
  width: box.width * picture.width,
  height: box.height * picture.height,
});
