"""Backgrounds: floors, beds, rugs, walls and studio backdrops."""

from functools import cache
from random import choice, choices, randint, uniform

import cv2
import numpy as np

from cutout.compose import any_colour, blur, chance, clouds, mix
from cutout.labelled import flat_photos, labelled_scene
from cutout.masks import grow, shrink, trace
from cutout.photos import Size
from cutout.scene import Scene

# In pixels: a smaller swatch would repeat too plainly.
LEAST_SWATCH = 80


def _largest_square(rgb: np.ndarray, region: np.ndarray) -> np.ndarray:
    depth = cv2.distanceTransform(np.pad(shrink(region, 4), 1).astype(np.uint8), cv2.DIST_C, 3)[1:-1, 1:-1]
    y, x = np.unravel_index(depth.argmax(), depth.shape)
    reach = max(0, int(depth[y, x]) - 1)
    return rgb[y - reach : y + reach + 1, x - reach : x + reach + 1].astype(np.uint8)


@cache
def _swatches(is_cloth: bool) -> tuple[list[np.ndarray], list[float]]:
    """Squares of real garments or of real rooms, and how busy each is. A plain floor is soon learnt."""
    scenes = map(labelled_scene, flat_photos())
    squares = [_largest_square(scene.rgb, (scene.garment > 0.5) == is_cloth) for scene in scenes]
    squares = [square for square in squares if len(square) >= LEAST_SWATCH]
    return squares, [float(cv2.absdiff(square, cv2.blur(square, (21, 21))).mean()) + 1 for square in squares]


def _tiled(swatch: np.ndarray, size: Size, degrees: float = 0, zoom: float = 1) -> np.ndarray:
    reach = int(np.hypot(*size) / zoom / 2)
    sheet = np.pad(swatch, [(reach, reach), (reach, reach), (0, 0)], "symmetric")
    middle = reach + len(swatch) / 2
    matrix = np.asarray(cv2.getRotationMatrix2D((middle, middle), degrees, zoom), float)
    matrix[:, 2] += np.divide(size, 2) - middle
    return cv2.warpAffine(sheet, matrix, size, flags=cv2.INTER_CUBIC).astype(np.float32)


def texture(size: Size, is_cloth: bool) -> np.ndarray:
    return _tiled(choices(*_swatches(is_cloth))[0], size, choice([0, 90, uniform(0, 360)]), uniform(0.8, 1.9))


def _wall(size: Size) -> np.ndarray:
    rgb = (1 + 0.04 * clouds(size, 4, 4))[..., None] * any_colour()
    for _ in range(randint(0, 5)):
        ends = np.array([[uniform(0, 1), -0.1], [0, 1.1]])
        ends[1, 0] = ends[0, 0] + uniform(-0.05, 0.05)
        edge = trace(rgb.shape, ends[:, :: choice([1, 1, -1])] * size, choice([2, 4, 12, 60]))
        rgb = mix(rgb, any_colour(), edge * uniform(0.2, 1))
    return rgb


def _vacated(size: Size) -> np.ndarray:
    """A real photo with its floor spread over its garment, so that the furniture and feet around it remain."""
    scene = labelled_scene(choice(flat_photos()))
    floor = _tiled(_largest_square(scene.rgb, scene.garment < 0.5), scene.size)
    vacancy = blur(grow(scene.garment + scene.unknown > 0.5, 14).astype(np.float32), 4)
    return cv2.resize(mix(scene.rgb, floor, vacancy), size)


def _mat(size: Size) -> np.ndarray:
    """The outline of a box, a stool or a mat in the middle of the picture."""
    corners = np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)]) * np.random.uniform(0.25, 0.55, 2)
    return trace(size[::-1], (0.5 + corners + np.random.uniform(-0.06, 0.06, (4, 2))) * size)


def room(size: Size) -> Scene:
    """A floor or a bed from a real photo, a garment's cloth as a bedspread, or a wall with doors."""
    rgb = texture(size, is_cloth=chance(0.25)) if chance(0.65) else choice([_wall, _vacated])(size)
    if chance(0.15):
        rgb = mix(rgb, _wall(size) if chance(0.6) else texture(size, is_cloth=False), _mat(size))
    return Scene.of(rgb)


def backdrop(size: Size) -> Scene:
    colour = choice([np.full(3, 255), np.full(3, 255), np.random.uniform(-4, 4, 3) + uniform(215, 250), any_colour()])
    return Scene.of((1 + choice([0, 0, 0.03]) * clouds(size, 2, 3))[..., None] * colour)


def emptiness(size: Size) -> Scene:
    return backdrop(size) if chance(0.3) else Scene.of(texture(size, is_cloth=False))
