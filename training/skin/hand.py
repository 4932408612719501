"""Cuts hands out of the street photos."""

from typing import NamedTuple

import numpy as np

from skin.photos import Photo


class Frame(NamedTuple):
    size: tuple[int, int]
    wrist: tuple[float, float]
    pixels_per_unit: float


AT_EASE_FRAME = Frame((52, 104), (28, 24), 220)
# Model-labelled: the photos in which the person's own right hand hangs empty, and one that is typical of each view.
AT_EASE = [7, 82, 96, 121, 131, 154, 213, 223, 279, 283, 284, 314, 323, 363, 408, 427, 462, 477]
AT_EASE += [487, 494, 594, 606, 616, 642, 659, 701, 716, 722, 731, 838, 929, 948, 967, 993]
TYPICAL = {"handEdge": 427, "handBack": 929}
# BlazePose's elbow, wrist and knuckles, on the person's own left and right.
JOINTS = {"left": (13, 15, [17, 19]), "right": (14, 16, [18, 20])}


def hand_swatch(photo: Photo, side: str, frame: Frame) -> np.ndarray:
    """The hand mirrored, with its forearm pointing down."""
    elbow, wrist, knuckles = (photo.landmarks[joint] for joint in JOINTS[side])
    down = knuckles.mean(0) - elbow
    down *= photo.unit / frame.pixels_per_unit / np.linalg.norm(down)
    across = np.array([-down[1], down[0]])
    return photo.swatch(wrist - frame.wrist[0] * across - frame.wrist[1] * down, across, down, frame.size)
