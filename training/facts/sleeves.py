"""Makes folded, hidden and shorter sleeves out of long ones."""

import cv2
import numpy as np
from PIL import Image, ImageOps

from common.masks import bounds
from facts.alter import WORKING_SIDE, laid_over
from facts.squares import trim

# As shares of a long sleeve.
LENGTHS = {"threeQuarter": (0.62, 0.76), "short": (0.28, 0.42)}
FOLDS = {"foldedAtShoulder": (0.05, 0.2), "foldedHigh": (0.2, 0.35), "foldedAtElbow": (0.35, 0.55)}
# The share of folded sleeves that lie over the front.
IN_FRONT = 0.35
# The trunk is where a disc fits that is this wide beside the widest that fits anywhere.
TRUNK_DISC = 0.7
# In radii of that widest disc: a sleeve starts this far from the trunk, and one that lies free reaches this far.
SEAM, FREE_REACH = 0.08, 0.55


def _pixels(sticker: Image.Image) -> np.ndarray:
    return np.array(ImageOps.contain(trim(sticker), (WORKING_SIDE, WORKING_SIDE)))


def _depths(mask: np.ndarray) -> np.ndarray:
    return cv2.distanceTransform(mask.astype(np.uint8), cv2.DIST_L2, 5)


def _beyond_trunk(cloth: np.ndarray) -> np.ndarray:
    """How far each pixel of cloth is from the trunk, in radii of the widest disc."""
    depths = _depths(np.pad(cloth, 1))[1:-1, 1:-1]
    return cloth * (_depths(depths < TRUNK_DISC * depths.max()) / depths.max() - TRUNK_DISC).clip(0)


def _trunk_sides(cloth: np.ndarray) -> tuple[int, int]:
    """At the hips, since higher up the sleeves are part of the outline."""
    trunk = cloth & (_beyond_trunk(cloth) == 0)
    _, top, _, bottom = bounds(trunk)
    left, _, right, _ = bounds(trunk[(top + 2 * bottom) // 3 :])
    return left, right


def _free_sleeves(cloth: np.ndarray) -> dict[int, np.ndarray]:
    """Each sleeve that lies beside the trunk, by the column of its shoulder."""
    beyond = _beyond_trunk(cloth)
    left, right = _trunk_sides(cloth)
    _, parts = cv2.connectedComponents((beyond > SEAM).astype(np.uint8))
    sleeves = {}
    for part in np.unique(parts[beyond > FREE_REACH]):
        middle = np.nonzero(parts == part)[1].mean()
        if not left < middle < right:
            sleeves[left if middle <= left else right - 1] = parts == part
    return sleeves


def _along_sleeve(cloth: np.ndarray, side: int, sleeve: np.ndarray) -> np.ndarray:
    """For each pixel, from 0 at the shoulder to 1 at the cuff."""
    rows, columns = np.indices(cloth.shape)
    from_shoulder = np.hypot(columns - side, rows - cloth[:, side].argmax())
    return from_shoulder / from_shoulder[sleeve].max()


def _unit(vector: np.ndarray) -> np.ndarray:
    return vector / (np.linalg.norm(vector) + 1e-9)


def has_free_sleeves(sticker: Image.Image) -> bool:
    return len(_free_sleeves(_pixels(sticker)[..., 3] > 0)) == 2


def shorten_sleeves(length: str, sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    pixels = _pixels(sticker)
    cloth = pixels[..., 3] > 0
    kept = random.uniform(*LENGTHS[length])
    for side, sleeve in _free_sleeves(cloth).items():
        pixels[sleeve & (_along_sleeve(cloth, side, sleeve) > kept), 3] = 0
    return Image.fromarray(pixels)


def fold_sleeves(place: str, sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Turns both sleeves over the front or under the back, so that their cuffs point at the trunk."""
    pixels = _pixels(sticker)
    cloth = pixels[..., 3] > 0
    points = np.indices(cloth.shape, np.float32)[::-1].transpose(1, 2, 0)
    aim = np.array([np.mean(_trunk_sides(cloth)), random.uniform(0.35, 0.95) * len(cloth)])
    kept, flaps = random.uniform(*FOLDS[place]), []
    for side, sleeve in _free_sleeves(cloth).items():
        along = _along_sleeve(cloth, side, sleeve)
        crease = points[sleeve & (along < max(kept, along[sleeve].min()) + 0.05) & (along > kept - 0.05)].mean(0)
        across = _unit(_unit(points[sleeve & (along > 0.8)].mean(0) - crease) - _unit(aim - crease))
        past = (points - crease) @ across
        is_flap = (past > 0) & (sleeve | ((points[..., 0] - side) * (side - aim[0]) > 0))
        mirror = (points - 2 * past[..., None] * across).astype(np.float32)
        flap = np.dstack([pixels[..., :3], pixels[..., 3] * is_flap])
        flaps.append(Image.fromarray(cv2.remap(flap, mirror[..., 0], mirror[..., 1], cv2.INTER_LINEAR)))
        pixels[is_flap, 3] = 0
    folded, is_in_front = Image.fromarray(pixels), random.random() < IN_FRONT
    for each in flaps:
        folded = laid_over(folded, each, random.uniform(0.5, 1)) if is_in_front else laid_over(each, folded, 0.6)
    return folded


def crop_sleeves(sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Sleeves that run out of the photo."""
    pixels = _pixels(sticker)
    left, right = _trunk_sides(pixels[..., 3] > 0)
    first, second = (random.uniform(0.2, 0.6) + random.uniform(-0.15, 0.15, 2)) * (left, pixels.shape[1] - right)
    return Image.fromarray(pixels[:, left - int(first) : right + int(second)])
