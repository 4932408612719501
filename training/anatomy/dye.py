"""Other cloth and other light for a view, so that the head learns the cut and not the piece."""

import cv2
import numpy as np
from numpy.random import Generator

from anatomy.piece import ALPHA, LAYER, Piece
from common.masks import largest_square

SWATCH_SIDE = 96
# In grey levels: cloth that varies less than this is plain, so its light and dark are folds and seams.
PLAIN = 22


def swatch_of(piece: Piece) -> np.ndarray:
    """A square from deep inside the cloth."""
    x, y, depth = largest_square(piece.layers[::4, ::4, ALPHA] == 255)
    side = int(np.clip(8 * (depth - 1), 8, SWATCH_SIDE))
    return piece.layers[max(0, 4 * y - side // 2) :, max(0, 4 * x - side // 2) :][:side, :side, :ALPHA]


def busyness(swatch: np.ndarray) -> float:
    return float(swatch[::3, ::3].std((0, 1)).mean())


def reprint(layers: np.ndarray, swatch: np.ndarray, random: Generator) -> np.ndarray:
    """The view's folds and seams on another cloth, whose pattern breaks at each part and is paler on the inside."""
    side, zoom = len(layers), random.uniform(0.5, 1.5)
    swatch = cv2.resize(swatch, None, fx=zoom, fy=zoom, interpolation=cv2.INTER_AREA)
    bolt = cv2.copyMakeBorder(swatch, 0, side, 0, side, cv2.BORDER_REFLECT)

    def cut_length() -> np.ndarray:
        top, left = random.integers(min(swatch.shape[:2]), size=2)
        return bolt[top : top + side, left : left + side].astype(np.float32)

    cloth = cut_length()
    for part, paleness in (("sleeve.left", 0), ("sleeve.right", 0), ("inside", max(0, random.uniform(-0.3, 0.5)))):
        is_part = layers[..., LAYER[part]] > 127
        cloth[is_part] = cut_length()[is_part] * (1 - paleness) + 190 * paleness
    light = cv2.cvtColor(layers[..., :ALPHA], cv2.COLOR_RGB2GRAY) + np.float32(12)
    return cloth * (light / np.average(light, weights=layers[..., ALPHA] + 1e-3))[..., None]


def relight(rgb: np.ndarray, random: Generator) -> np.ndarray:
    """Another hue under uneven light, now and then out of focus."""
    light = cv2.resize(
        np.exp(random.normal(0, 0.1, (4, 4))).astype(np.float32), rgb.shape[:2], None, 0, 0, cv2.INTER_CUBIC
    )
    lit = cv2.convertScaleAbs(rgb[..., random.permutation(3)] * light[..., None])
    return cv2.GaussianBlur(lit, (0, 0), random.uniform(0.4, 1.1)) if random.random() < 0.2 else lit
