"""What becomes of a sticker when its garment is photographed again, or its picture is passed around."""

import io

import cv2
import numpy as np
from PIL import Image, ImageOps

from facts.squares import SURROUNDINGS, in_place, trim

WORKING_SIDE = 300


def _tilt(pixels: np.ndarray, random: np.random.Generator) -> np.ndarray:
    height, width = pixels.shape[:2]
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    moved = corners + random.normal(0, random.uniform(0, 0.04), (4, 2)) * [width, height]
    moved = moved @ cv2.getRotationMatrix2D((0, 0), random.normal(0, 8), 1)[:, :2]
    moved = (moved - moved.min(0)).astype(np.float32)
    return cv2.warpPerspective(pixels, cv2.getPerspectiveTransform(corners, moved), moved.max(0).astype(int) + 1)


def _relight(rgb: np.ndarray, random: np.random.Generator) -> np.ndarray:
    falloff = cv2.resize(random.normal(1, 0.05, (2, 2)), rgb.shape[1::-1])[..., None]
    gain = random.lognormal(0, 0.12) * random.lognormal(0, 0.025, 3) * falloff
    return (255 * gain * (rgb / 255) ** random.lognormal(0, 0.1)).clip(0, 255).astype(np.uint8)


def _pass_around(rgb: np.ndarray, random: np.random.Generator) -> np.ndarray:
    file = io.BytesIO()
    ImageOps.scale(Image.fromarray(rgb), random.uniform(0.5, 1.2)).save(
        file, "JPEG", quality=int(random.integers(55, 96))
    )
    return np.array(Image.open(file).resize((rgb.shape[1], rgb.shape[0])))


def alter(sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    pixels = np.array(trim(sticker))
    factor = WORKING_SIDE / max(pixels.shape)
    pixels = cv2.resize(
        pixels, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC
    )
    pixels[..., :3] = _pass_around(_relight(pixels[..., :3], random), random)
    if random.random() < 0.4:
        left, top, right, bottom = (random.uniform(-0.06, 0.09, 4).clip(0) * (pixels.shape[1::-1] * 2)).astype(int)
        pixels = pixels[top : len(pixels) - bottom, left : pixels.shape[1] - right]
    return Image.fromarray(_tilt(pixels, random))


def recolour(sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Another hue and depth, so that a rare kind is not known by the colours of its few photos."""
    pixels = np.array(sticker)
    pixels[..., :3] = 255 * (pixels[..., random.permutation(3)] / 255) ** random.lognormal(0, 0.35)
    return Image.fromarray(pixels)


def reprint(sticker: Image.Image, fabric: Image.Image) -> Image.Image:
    """A plain piece in a patterned fabric, with its own folds and seams."""
    pixels = np.array(trim(sticker))
    light = pixels[..., :3].mean(2) + 10
    shading = light / np.median(light[pixels[..., 3] > 127])
    height, width = light.shape
    tiled = np.pad(np.array(fabric), ((0, height), (0, width), (0, 0)), "symmetric")[:height, :width]
    pixels[..., :3] = (tiled * shading[..., None]).clip(0, 255)
    return Image.fromarray(pixels)


def laid_over(under: Image.Image, over: Image.Image, depth: float) -> Image.Image:
    """The shadow that it casts is black at a depth of 1."""
    shaded = np.array(under)
    shadow = depth * cv2.GaussianBlur(np.array(over)[..., 3] / 255, (0, 0), 3)
    shaded[..., :3] = shaded[..., :3] * (1 - shadow[..., None])
    return Image.alpha_composite(Image.fromarray(shaded), over)


def roughly_in_place(sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Mirrored, framed and lit otherwise, and with an outline as unsure as the person head's can be."""
    pixels = np.array(ImageOps.mirror(in_place(sticker, random.uniform(0.4, 1.6, 4) * SURROUNDINGS)))
    doubt = cv2.resize(random.normal(0, 0.18, (7, 7)), pixels.shape[:2], interpolation=cv2.INTER_CUBIC)
    soft = cv2.GaussianBlur(pixels[..., 3] / 255, (0, 0), 3)
    pixels[..., 3] = 255 * (4 * (soft / soft.max() - 0.5 + doubt.clip(-0.35, 0.35)) + 0.5).clip(0, 1)
    pixels[..., :3] = _relight(pixels[..., :3], random)
    return Image.fromarray(pixels)
