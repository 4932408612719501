"""Pasting one scene onto another, with the shadows that make it pass for a photo."""

from dataclasses import replace
from random import choice, random, uniform

import cv2
import numpy as np

from common.masks import bounds, shrink
from common.paint import blend, lit, mean_colour, quick_blur
from cutout.photos import Size
from cutout.scene import Scene


def chance(probability: float) -> bool:
    return random() < probability


def clouds(size: Size, columns: int, rows: int) -> np.ndarray:
    """Smooth noise about zero."""
    return cv2.resize(np.random.randn(rows, columns).astype(np.float32), size, interpolation=cv2.INTER_CUBIC)


def any_colour() -> np.ndarray:
    grey = choice([uniform(8, 50), uniform(195, 250), uniform(40, 220)])
    return np.clip(grey + np.random.randn(3) * choice([4, 15, 60]), 0, 255).astype(np.float32)


def isolated(scene: Scene) -> Scene:
    """With the tint of the old background taken out of the edge."""
    core = shrink(scene.solid > 0.5, 2).astype(np.float32)
    weight = cv2.blur(core, (7, 7))
    spread = lit(cv2.blur(lit(scene.rgb, core), (7, 7)), 1 / (weight + 1e-5))
    return replace(scene, rgb=blend(scene.rgb, spread, (1 - core) * np.clip(weight * 100, 0, 1)), unknown=0 * core)


def placed(scene: Scene, size: Size, fill: float, centre: tuple[float, float] = (0.5, 0.5), tilt: float = 0) -> Scene:
    """Moved onto an empty canvas, of whose width or height it takes the share `fill`."""
    left, top, right, bottom = bounds(scene.solid)
    scale = fill * min(size[0] / (right - left), size[1] / (bottom - top))
    if scale < 0.6:
        smaller = scene.changed(lambda layer: cv2.resize(layer, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA))
        if smaller.solid.max() > 0.5:
            return placed(smaller, size, fill, centre, tilt)
    middle = ((left + right) / 2, (top + bottom) / 2)
    matrix = np.asarray(cv2.getRotationMatrix2D(middle, tilt, scale), float)
    matrix[:, 2] += np.multiply(centre, size) - middle
    return scene.changed(lambda layer: cv2.warpAffine(layer, matrix, size))


def paste(scene: Scene, piece: Scene, shadow: float = 0) -> None:
    if shadow:
        reach = choice([6, 10, 24])
        shift = np.array([[1, 0, reach * uniform(-1, 1)], [0, 1, reach * uniform(-0.4, 1)]])
        cast = quick_blur(cv2.warpAffine(piece.solid, shift, piece.size), uniform(1, 7))
        depth = uniform(0.4, 0.95)
        scene.rgb = lit(
            scene.rgb, (1 - shadow * depth * cast) * (1 - shadow * 0.6 * quick_blur(piece.solid, uniform(1, 4)))
        )
    scene.rgb = blend(scene.rgb, piece.rgb, piece.solid)
    scene.garment = scene.garment * np.clip(1 - piece.solid + piece.cover, 0, 1) + piece.garment
    scene.cover = scene.cover * (1 - piece.solid) + piece.cover
    scene.solid = np.maximum(scene.solid, piece.solid)
    scene.unknown = np.maximum(scene.unknown, piece.unknown)
    scene.is_worn |= piece.is_worn


def as_clutter(piece: Scene) -> Scene:
    return replace(piece, garment=0 * piece.garment, cover=0 * piece.cover, is_worn=False)


def as_cover(piece: Scene) -> Scene:
    return replace(as_clutter(piece), cover=piece.solid)


def dyed(scene: Scene, cloth: np.ndarray, colour: np.ndarray) -> Scene:
    """That part of the picture in another colour with the same folds."""
    old = mean_colour(scene.rgb, cloth)
    contrast = np.float32(np.clip((colour.mean() + 20) / (old.mean() + 20), 0.3, 1))
    # A pixel on the edge is partly room, and keeps that part.
    folds = blend(scene.rgb, old, np.square(np.square(cloth)) * (1 - contrast))
    return replace(scene, rgb=np.clip(folds + lit(colour - old, cloth), 0, 255))


def redyed(scene: Scene) -> Scene:
    return dyed(scene, scene.garment * (1 - scene.cover), any_colour())


def mirrored(scene: Scene) -> Scene:
    return scene.changed(lambda layer: cv2.flip(layer, 1)) if chance(0.5) else scene
