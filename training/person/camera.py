"""Frames a scene and photographs it anew."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from common.backbone import CELL
from common.images import compressed
from common.paint import blur, lit
from person.labels import BACKGROUND
from person.scene import Scene, ripples

# How much of a larger build shows at these shares of the figure's height: little in the head and the feet.
BUILD_LEVELS, BUILD_SHARES = [0.1, 0.22, 0.42, 0.58, 0.95], [0.3, 0.7, 1.1, 1, 0.4]


class Grid(NamedTuple):
    rows: int
    columns: int


def frame(scene: Scene, grid: Grid, centre: np.ndarray, height: float, widening: float = 0, tilt: float = 0) -> Scene:
    """The view of `height` pixels around `centre`. `widening` is 0.5 for half as wide again, and `tilt` in radians."""
    step = float(height) / (grid.rows * CELL)
    down, across = ((np.arange(count * CELL, dtype=np.float32) - (count * CELL - 1) / 2) * step for count in grid)
    levels = (centre[1] + down - scene.figure.top) / scene.figure.height
    narrowing = 1 / (1 + float(widening) * blur(np.interp(levels, BUILD_LEVELS, BUILD_SHARES)[:, None], CELL))
    x = (float(centre[0]) - float(tilt) * down[:, None]) + across * narrowing
    y = (float(centre[1]) + down[:, None]) + float(tilt) * across
    rgb = blur(scene.rgb, 0.35 * step) if step > 1.4 else scene.rgb
    return Scene(
        cv2.remap(rgb, x, y, cv2.INTER_CUBIC if step < 0.7 else cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE),
        cv2.remap(scene.labels, x, y, cv2.INTER_NEAREST, borderMode=cv2.BORDER_REPLICATE),
    )


def put_on_page(scene: Scene, rng: Generator) -> Scene:
    above, below, left, right = (
        (rng.uniform(0, 0.7, 4) ** 2 * np.repeat(scene.labels.shape, 2) + 1).astype(int).tolist()
    )
    page = [float(rng.choice([15, 245, 255]))] * 3
    return Scene(
        cv2.copyMakeBorder(scene.rgb, above, below, left, right, cv2.BORDER_CONSTANT, value=page),
        np.pad(scene.labels, [(above, below), (left, right)], constant_values=BACKGROUND),
    )


def expose(rgb: np.ndarray, rng: Generator) -> np.ndarray:
    """As bytes: at times dim, soft or compressed, and often sharper than the small street photos can be."""
    if rng.random() < 0.3:
        rgb = lit(rgb, rng.uniform(0.4, 1.1) * (1 + 0.15 * ripples(rgb.shape[:2], 4, 3, rng)))
    sharpening = rng.uniform(-1, 1.3)
    pixels = cv2.addWeighted(rgb, 1 + sharpening, blur(rgb, rng.uniform(0.6, 1.3)), -sharpening, 0, dtype=cv2.CV_8U)
    return pixels if rng.random() < 0.5 else compressed(pixels, int(rng.integers(45, 95)))
