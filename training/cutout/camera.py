"""Turns a scene into an example, as a careless phone or a shop would picture it."""

from dataclasses import replace
from random import choice, randint, uniform

import cv2
import numpy as np

from common.backbone import CELL
from common.examples import Example
from common.images import compressed
from common.paint import blur, lit
from cutout.compose import chance, clouds
from cutout.photos import Size, resize
from cutout.scene import Scene

# In an example's answers, coverages run from 0 to FULL, and UNKNOWN marks pixels that teach nothing.
FULL, UNKNOWN = 254, 255

# Columns and rows of patches. A batch has one shape, so a scene is stretched to the nearest of a few.
USUAL_GRIDS = [(13, 58), (19, 40), (24, 32), (28, 28), (34, 23)]
COARSE_GRIDS = [(19, 26), (25, 20)]
# As many patches as in vision/src/cutout/hanger.ts.
CLOSE_UP_GRIDS = [(13, 19), (17, 14), (20, 12), (25, 10)]


def photographed(scene: Scene) -> Scene:
    """Tilted, seen at an angle, at times sideways, unevenly lit, and soft or oversharpened."""
    width, height = size = scene.size
    tilt = cv2.getRotationMatrix2D((width / 2, height / 2), choice([3, 8, 8, 30]) * uniform(-1, 1), uniform(1, 1.05))
    shear = uniform(-0.1, 0.1)
    matrix = tilt @ np.array([[1, 0, 0], [shear, 1, -shear * width / 2], [0, 0, 1]])
    scene = scene.changed(lambda layer: cv2.warpAffine(layer, matrix, size, borderMode=cv2.BORDER_REPLICATE))
    light = 1 + 0.07 * clouds(size, 3, 3)
    if chance(0.15):
        # The photographer's shadow, or the edge of a patch of sun.
        light *= 1 - uniform(0.15, 0.5) * np.clip(clouds(size, 3, 4) * uniform(3, 25), 0, 1)
    rgb, sharpness = lit(scene.rgb, light * uniform(0.75, 1.15)), uniform(-0.5, 1.4)
    scene = replace(scene, rgb=cv2.addWeighted(rgb, 1 + sharpness, blur(rgb, 0.9), -sharpness, 0))
    turn = choice([cv2.ROTATE_90_CLOCKWISE, cv2.ROTATE_90_CLOCKWISE, cv2.ROTATE_180])
    return scene.changed(lambda layer: cv2.rotate(layer, turn)) if chance(0.12) else scene


def to_example(scene: Scene, grids: list[Size]) -> Example:
    width, height = scene.size
    columns, rows = min(grids, key=lambda grid: abs(np.log(grid[0] / grid[1] * height / width)))
    size = (columns * CELL, rows * CELL)
    garment, cover, unknown = (
        resize(cv2.convertScaleAbs(np.minimum(layer, 1), alpha=FULL), size)
        for layer in (scene.garment, scene.cover, scene.unknown)
    )
    if not scene.is_cover_whole:
        cover[np.maximum(garment, cover) < FULL // 2] = UNKNOWN
    answers = np.where(unknown > FULL // 2, np.uint8(UNKNOWN), np.stack([garment, cover]))
    pixels = compressed(scene.rgb.clip(0, 255).astype(np.uint8), randint(70, 98))
    return {"pixels": resize(pixels, size), "answers": answers, "is_worn": np.array([scene.is_worn])}
