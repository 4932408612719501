"""Makes folded, hidden and shorter sleeves out of long ones."""

import cv2
import numpy as np
from PIL import Image, ImageOps

from common.masks import bounds
from facts.alter import WORKING_SIDE
from facts.squares import trim

# As shares of a long sleeve.
LENGTHS = {"threeQuarter": (0.62, 0.76), "short": (0.28, 0.42)}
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


def has_free_sleeves(sticker: Image.Image) -> bool:
    return len(_free_sleeves(_pixels(sticker)[..., 3] > 0)) == 2


def shorten_sleeves(length: str, sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    pixels = _pixels(sticker)
    cloth = pixels[..., 3] > 0
    rows, columns = np.indices(cloth.shape)
    kept = random.uniform(*LENGTHS[length])
    for side, sleeve in _free_sleeves(cloth).items():
        from_shoulder = np.hypot(columns - side, rows - cloth[:, side].argmax())
        pixels[sleeve & (from_shoulder > kept * from_shoulder[sleeve].max()), 3] = 0
    return Image.fromarray(pixels)


def fold_sleeves(sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Turns what lies beside the trunk over its front, or under its back."""
    pixels = _pixels(sticker)
    left, right = _trunk_sides(pixels[..., 3] > 127)
    whole = Image.fromarray(pixels)
    folded = whole.crop((left, 0, right, whole.height))
    is_in_front = random.random() < 0.5
    for start in (left - folded.width, right):
        flap = ImageOps.mirror(whole.crop((start, 0, start + folded.width, whole.height)))
        if is_in_front:
            under = np.array(folded)
            shadow = cv2.GaussianBlur(np.array(flap)[..., 3] / 255, (0, 0), 3)
            under[..., :3] = under[..., :3] * (1 - shadow[..., None])
            folded = Image.alpha_composite(Image.fromarray(under), flap)
        else:
            folded = Image.alpha_composite(flap, folded)
    return folded
