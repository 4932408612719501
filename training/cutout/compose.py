"""Pasting one scene onto another, with the shadows and the camera's flaws that make it pass for a photo."""

from dataclasses import replace
from random import choice, randint, random, uniform

import cv2
import numpy as np

from cutout.masks import bounds, shrink
from cutout.photos import Size
from cutout.scene import Scene


def chance(probability: float) -> bool:
    return random() < probability


def blur(image: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(image, (0, 0), sigma)


def clouds(size: Size, columns: int, rows: int) -> np.ndarray:
    """Smooth noise about zero."""
    return cv2.resize(np.random.randn(rows, columns).astype(np.float32), size, interpolation=cv2.INTER_CUBIC)


def any_colour() -> np.ndarray:
    grey = choice([uniform(8, 50), uniform(195, 250), uniform(40, 220)])
    return np.clip(grey + np.random.randn(3) * choice([4, 15, 60]), 0, 255).astype(np.float32)


def mix(under: np.ndarray, over: np.ndarray, coverage: np.ndarray) -> np.ndarray:
    return cv2.blendLinear(under, np.broadcast_to(over, under.shape).astype(np.float32), 1 - coverage, coverage)


def mean_colour(rgb: np.ndarray, mask: np.ndarray) -> np.ndarray:
    return np.array(cv2.mean(rgb, (mask > 0.5).astype(np.uint8))[:3], np.float32)


def isolated(scene: Scene) -> Scene:
    """With the tint of the old background taken out of the edge."""
    core = shrink(scene.solid > 0.5, 2).astype(np.float32)
    weight = blur(core, 1.5)
    spread = blur(scene.rgb * core[..., None], 1.5) / (weight[..., None] + 1e-5)
    return replace(scene, rgb=mix(scene.rgb, spread, (1 - core) * np.clip(weight * 100, 0, 1)), unknown=0 * core)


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
        shift = np.array([[1, 0, uniform(-9, 9)], [0, 1, uniform(-3, 10)]])
        cast = blur(cv2.warpAffine(piece.solid, shift, piece.size), uniform(1, 7))
        scene.rgb = scene.rgb * (1 - shadow * (0.6 * cast + 0.5 * blur(piece.solid, 1.5)))[..., None]
    scene.rgb = mix(scene.rgb, piece.rgb, piece.solid)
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
    folds = mix(scene.rgb, (scene.rgb - old) * contrast + old, cloth**4)
    return replace(scene, rgb=np.clip(folds + cloth[..., None] * (colour - old).astype(np.float32), 0, 255))


def redyed(scene: Scene) -> Scene:
    return dyed(scene, scene.garment * (1 - scene.cover), any_colour())


def mirrored(scene: Scene) -> Scene:
    return scene.changed(lambda layer: cv2.flip(layer, 1)) if chance(0.5) else scene


def photographed(scene: Scene) -> Scene:
    """As a careless phone would take it: tilted, at times sideways, unevenly lit, soft and compressed."""
    width, height = size = scene.size
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), choice([8, 8, 8, 35]) * uniform(-1, 1), 1)
    scene = scene.changed(lambda layer: cv2.warpAffine(layer, matrix, size, borderMode=cv2.BORDER_REPLICATE))
    hues = np.eye(3)[np.random.permutation(3) if chance(0.25) else slice(None)]
    lit = cv2.transform(scene.rgb, hues * np.random.uniform(0.92, 1.08, 3) * uniform(0.7, 1.15))
    lit *= (1 + 0.07 * clouds(size, 3, 3) + uniform(0, 0.025) * clouds(size, width // 2, height // 2))[..., None]
    sharpness = uniform(-0.7, 1.2)
    scene = mirrored(compressed(replace(scene, rgb=cv2.addWeighted(lit, 1 + sharpness, blur(lit, 1), -sharpness, 0))))
    turns = choice([1, 1, 2, 3, 3])
    return scene.changed(lambda layer: np.rot90(layer, turns)) if chance(0.13) else scene


def compressed(scene: Scene) -> Scene:
    _, jpeg = cv2.imencode(".jpg", scene.rgb.clip(0, 255).astype(np.uint8), [cv2.IMWRITE_JPEG_QUALITY, randint(70, 98)])
    return replace(scene, rgb=np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR), np.float32))
