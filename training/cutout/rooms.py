"""Backgrounds: floors, beds, rugs, walls and studio backdrops."""

from functools import cache
from pathlib import Path
from random import choice, randint, uniform

import cv2
import numpy as np

from common.masks import grow, largest_square, shrink, trace
from common.paint import blend, lit, mean_colour, quick_blur
from cutout.compose import any_colour, chance, clouds
from cutout.labelled import flat_photos, labelled_scene
from cutout.photos import Size
from cutout.scene import Scene

# In pixels: a smaller swatch would repeat too plainly.
LEAST_SWATCH = 80
# In levels: a plain floor is soon learnt, so a swatch is passed over as often as it is less busy than this.
BUSY = 12


def _square_of(rgb: np.ndarray, region: np.ndarray) -> np.ndarray:
    x, y, depth = largest_square(shrink(region, 4))
    reach = max(0, depth - 1)
    return rgb[y - reach : y + reach + 1, x - reach : x + reach + 1].astype(np.uint8)


@cache
def _swatch(photo: Path, is_cloth: bool) -> tuple[np.ndarray, float]:
    """A square of a real garment or of a real room, and how busy it is."""
    scene = labelled_scene(photo)
    square = _square_of(scene.rgb, (scene.garment + scene.unknown > 0.5) == is_cloth)
    return square, float(cv2.absdiff(square, cv2.blur(square, (21, 21))).mean())


def _tiled(swatch: np.ndarray, size: Size, degrees: float = 0, zoom: float = 1) -> np.ndarray:
    middle = len(swatch) / 2
    matrix = np.asarray(cv2.getRotationMatrix2D((middle, middle), degrees, zoom), float)
    matrix[:, 2] += np.multiply(size, np.random.uniform(0, 1, 2)) - middle
    return cv2.warpAffine(swatch, matrix, size, borderMode=cv2.BORDER_REFLECT).astype(np.float32)


def texture(size: Size, is_cloth: bool) -> np.ndarray:
    swatch, busyness = _swatch(choice(flat_photos()), is_cloth)
    if len(swatch) < LEAST_SWATCH or not chance((busyness + 1) / BUSY):
        return texture(size, is_cloth)
    return _tiled(swatch, size, choice([0, 90, uniform(0, 360)]), uniform(0.8, 1.9))


def _wall(size: Size) -> np.ndarray:
    rgb = lit(any_colour(), 1 + 0.04 * clouds(size, 4, 4))
    for _ in range(randint(0, 5)):
        ends = np.array([[uniform(0, 1), -0.1], [0, 1.1]])
        ends[1, 0] = ends[0, 0] + uniform(-0.05, 0.05)
        edge = trace(rgb.shape, ends[:, :: choice([1, 1, -1])] * size, choice([2, 4, 12, 60]))
        rgb = blend(rgb, any_colour(), edge * uniform(0.2, 1))
    return rgb


def _vacated(size: Size) -> np.ndarray:
    """A real photo with its floor spread over its garment, so that the furniture and feet around it remain."""
    scene = labelled_scene(choice(flat_photos()))
    floor = _tiled(_square_of(scene.rgb, scene.garment < 0.5), scene.size)
    vacancy = quick_blur(grow(scene.garment + scene.unknown > 0.5, 14).astype(np.float32), 4)
    return cv2.resize(blend(scene.rgb, floor, vacancy), size)


def _mat(size: Size) -> np.ndarray:
    """The outline of a box, a stool or a mat in the middle of the picture."""
    corners = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)]) * np.random.uniform(0.25, 0.55, 2)
    return trace(size[::-1], (0.5 + corners + np.random.uniform(-0.06, 0.06, (4, 2))) * size)


def room(size: Size) -> Scene:
    """A floor or a bed from a real photo, a garment's cloth as a bedspread, or a wall with doors."""
    rgb = texture(size, is_cloth=chance(0.25)) if chance(0.65) else choice([_wall, _vacated])(size)
    if chance(0.15):
        rgb = blend(rgb, _wall(size) if chance(0.6) else texture(size, is_cloth=False), _mat(size))
    return Scene.of(rgb)


def room_around(piece: Scene) -> Scene:
    """A room as large as the piece's picture, and often of its colour."""
    scene = room(piece.size)
    if chance(0.35):
        tone, contrast = mean_colour(piece.rgb, piece.garment) * uniform(0.85, 1.1), uniform(0.2, 1)
        shift = tone - contrast * mean_colour(scene.rgb, 1 - scene.solid)
        scene.rgb = cv2.transform(scene.rgb, np.column_stack([contrast * np.eye(3), shift]))
    return scene


def backdrop(size: Size) -> Scene:
    colour = choice([np.full(3, 255), np.full(3, 255), np.random.uniform(-4, 4, 3) + uniform(215, 250), any_colour()])
    return Scene.of(lit(colour, 1 + choice([0, 0, 0.03]) * clouds(size, 2, 3)))


def emptiness(size: Size) -> Scene:
    return backdrop(size) if chance(0.3) else Scene.of(texture(size, is_cloth=False))
