"""A labelled sticker: its colours, a mask for each part, and its landmarks."""

from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
from scipy.interpolate import CubicSpline

from anatomy.labels import SIDES, Label, Points, fill, panels
from common.images import read_rgb
from common.masks import read_mask, shrink
from common.paint import blur

# vision/src/anatomy/readParts.ts lists these in the same order.
PARTS = ("sleeve.left", "sleeve.right", "leg.left", "leg.right", "inside")
ALPHA = 3
LAYER = {part: ALPHA + 1 + index for index, part in enumerate(PARTS)}
# A neckline that turns by more than this many radians at a point has a corner there, as a V-neck has.
CORNER = 0.95


@dataclass(frozen=True)
class Piece:
    """`layers` holds bytes: red, green, blue and alpha, then one for each of PARTS."""

    layers: np.ndarray
    points: Points


def _rounded(line: np.ndarray) -> np.ndarray:
    steps = np.diff(line, axis=0)
    turns = np.abs(np.diff(np.unwrap(np.arctan2(steps[:, 1], steps[:, 0]))))
    along = np.concatenate([[0], np.cumsum(np.linalg.norm(steps, axis=1) + 1e-3)])
    corners = [0, *(np.flatnonzero(turns > CORNER) + 1), len(line) - 1]
    return np.concatenate(
        [
            CubicSpline(along[start : end + 1], line[start : end + 1], bc_type="natural")(
                np.linspace(along[start], along[end], 24)
            )
            for start, end in pairwise(corners)
        ]
    )


def _inside(label: Label, shape: tuple[int, ...]) -> np.ndarray:
    """All above the neckline. Over a collar that fans out, so as to take in a hood."""
    if label.is_worn or not len(label.neckline):
        return np.zeros(shape, bool)
    right = label.points["shoulder.right"] - label.points["shoulder.left"]
    up = np.array([right[1], -right[0]])
    first, last = label.neckline[[0, -1]]
    fan = right * (0.5 if label.has_collar else 0)
    above = [last + fan + 0.15 * up, last + fan + 2 * up, first - fan + 2 * up, first - fan + 0.15 * up]
    return fill(shape, [np.array([*_rounded(label.neckline), *above]), label.lining])


def _share_out(cloth: np.ndarray, polygons: Points) -> Points:
    """Gives each pixel of cloth to the panel that is nearest along the cloth. Later panels lie over earlier ones."""
    owners = np.zeros(cloth.shape, np.uint8)
    for number, polygon in enumerate(polygons.values(), 1):
        owners[fill(cloth.shape, [polygon])] = number
    for number in range(1, len(polygons) + 1):
        own = (owners == number) & cloth
        # A straight side can cut across a gap onto the next panel; such slivers are too thin to survive this.
        owners[(owners == number) & ~shrink(own, 3)] = 0
    while (reached := cloth & (owners == 0) & ((spread := cv2.dilate(owners, np.ones((3, 3)))) > 0)).any():
        np.copyto(owners, spread, where=reached)
    np.copyto(owners, cv2.dilate(owners, np.ones((5, 5))), where=owners == 0)
    return {name: owners == number for number, name in enumerate(polygons, 1)}


def load_piece(label: Label) -> Piece:
    alpha = read_mask(label.mask_path)
    layers = np.zeros((*alpha.shape, ALPHA + 1 + len(PARTS)), np.uint8)
    layers[..., :ALPHA] = read_rgb(label.photo_path)
    layers[..., ALPHA] = 255 * blur(alpha, 0.7).clip(0, 1)
    layers[..., LAYER["inside"]] = 255 * _inside(label, alpha.shape)
    limb = "leg" if "crotch" in label.points else "sleeve"
    for name, mask in _share_out(alpha > 0.5, panels(label.points)).items():
        if name in SIDES:
            layers[..., LAYER[f"{limb}.{name}"]] = 255 * mask
    return Piece(layers, label.points)
