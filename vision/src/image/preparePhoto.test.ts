import { crc32 } from "node:zlib";
import { LIMITS } from "@penderie/core";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { preparePhoto } from "./preparePhoto";

const RED = [200, 40, 60];

const plain = (width = 60, height = 40, alpha = 1) =>
  sharp({ create: { width, height, channels: 4, background: { r: RED[0], g: RED[1], b: RED[2], alpha } } });

const noisy = () =>
  sharp({ create: { width: 200, height: 200, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 40 } } });

const firstPixel = async ({ bytes }) => [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)];

const expectNear = (pixel, wanted, tolerance = 4) =>
  pixel.forEach((value, channel) => expect(Math.abs(value - wanted[channel])).toBeLessThanOrEqual(tolerance));

describe("preparePhoto", () => {
  it.each(["jpeg", "png", "webp", "avif"])("stores an opaque %s as a JPEG of the same colour", async (format) => {
    const photo = await preparePhoto(await plain().toFormat(format).toBuffer());
    expect(photo).toMatchObject({ format: "jpeg", width: 60, height: 40 });
    expectNear(await firstPixel(photo), RED);
  });

  it.each([
    [1, "northwest"],
    [2, "northeast"],
    [3, "southeast"],
    [4, "southwest"],
    [5, "northwest"],
    [6, "southwest"],
    [7, "southeast"],
    [8, "northeast"],
  ])("turns EXIF orientation %i upright", async (orientation, gravity) => {
    const corner = { create: { width: 16, height: 16, channels: 3, background: "white" } };
    const upload = await plain()
      .composite([{ input: corner, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const photo = await preparePhoto(upload);
    expect(photo.width).toBe(orientation < 5 ? 60 : 40);
    expectNear(await firstPixel(photo), [255, 255, 255], 16);
  });

  it.each([
    ["Display P3", () => plain().withIccProfile("p3").jpeg(), 4],
    ["16-bit sRGB", () => plain().toColourspace("rgb16").withIccProfile("srgb").png(), 4],
    ["16-bit Display P3", () => plain().toColourspace("rgb16").withIccProfile("p3").png(), 4],
    ["16 bits without a profile", () => plain().toColourspace("rgb16").png(), 4],
    // Inks cannot print this red exactly.
    ["CMYK", () => plain().removeAlpha().withIccProfile("cmyk").jpeg(), 24],
  ])("converts %s to sRGB", async (_, make, tolerance) => {
    expectNear(await firstPixel(await preparePhoto(await make().toBuffer())), RED, tolerance);
  });

  it("drops the place where the photo was taken", async () => {
    const upload = await plain()
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .jpeg()
      .toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await sharp((await preparePhoto(upload)).bytes).metadata()).exif).toBeUndefined();
  });

  it("keeps real transparency", async () => {
    const upload = await plain().extend({ left: 10, background: "#0000" }).png().toBuffer();
    expect((await sharp((await preparePhoto(upload)).bytes).stats()).isOpaque).toBe(false);
  });

  it.each([
    [4000, 3000],
    [20, 70_000],
  ])("shrinks %i × %i to what can be stored", async (width, height) => {
    const photo = await preparePhoto(await plain(width, height).png({ compressionLevel: 1 }).toBuffer());
    expect(photo.width * photo.height).toBeLessThanOrEqual(LIMITS.storedPixels);
    expect(photo.width / photo.height).toBeCloseTo(width / height, 2);
  });

  it.each(["jpeg", "png", "webp", "avif"])("refuses a truncated %s", async (format) => {
    const whole = await noisy().toFormat(format).toBuffer();
    for (const length of [20, whole.length >> 1]) {
      await expect(preparePhoto(whole.subarray(0, length))).rejects.toMatchObject({ fault: "damagedImage" });
    }
  });

  it("refuses too many pixels from the header alone", async () => {
    const upload = await plain().png().toBuffer();
    upload.writeUInt32BE(30_000, 16);
    upload.writeUInt32BE(30_000, 20);
    upload.writeUInt32BE(crc32(upload.subarray(12, 29)), 29);
    await expect(preparePhoto(upload)).rejects.toMatchObject({ fault: "imageTooLarge" });
  });

  it.each([
    ["nothing", async () => Buffer.alloc(0), "emptyFile"],
    ["too many bytes", async () => Buffer.alloc(LIMITS.uploadBytes + 1), "imageTooLarge"],
    ["text", async () => Buffer.from("my shirt"), "unsupportedFormat"],
    [
      "an SVG",
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      "unsupportedFormat",
    ],
    ["a GIF", () => plain().gif().toBuffer(), "unsupportedFormat"],
  ])("refuses %s", async (_, make, fault) => {
    await expect(preparePhoto(await make())).rejects.toMatchObject({ fault });
  });
});
