"""Has the teacher redraw a rough mask of a garment."""

from itertools import combinations

import numpy as np
from sklearn.cluster import KMeans

from common.masks import bounds, drop_specks, overlap, shrink
from common.paint import blur
from common.sam import Teacher

# In pixels: enough for straps and gaps, and a whole number of the teacher's attention windows.
SIDE = 672
# The teacher sees this much around the garment, as a share of its length.
MARGIN = 0.06
# Two things are a pair when each is at most this share of the whole, and together they overlap it this much.
PAIR_SHARE, PAIR_OVERLAP = 0.72, 0.88


def _redrawn(teacher: Teacher, rough: np.ndarray) -> np.ndarray:
    """Of the teacher's candidates, the one that is crisp and most like the rough mask."""
    candidates = teacher.in_box(bounds(rough))
    return max(candidates, key=lambda logits: overlap(logits > 0, rough) + overlap(logits > 1, logits > -1) / 2)


def _each_shoe(teacher: Teacher, rough: np.ndarray) -> list[np.ndarray]:
    """Asked for a pair at once, the teacher takes the floor between them too."""
    points = np.argwhere(shrink(rough, 3))[::40, ::-1]
    spread = points[KMeans(4, n_init=1, random_state=0).fit_transform(points).argmin(0)]
    parts = [drop_specks((logits > 0) & rough, 0.2) for point in spread for logits in teacher.at_point(point)]
    pairs = combinations([part for part in parts if part.sum() < PAIR_SHARE * rough.sum()], 2)
    pair = max(pairs, key=lambda pair: overlap(pair[0] ^ pair[1], rough), default=None)
    return list(pair) if pair and overlap(pair[0] | pair[1], rough) > PAIR_OVERLAP else [rough]


def outline(rgb: np.ndarray, rough: np.ndarray, is_footwear: bool) -> np.ndarray:
    """How likely the teacher finds each pixel to be garment."""
    left, top, right, bottom = bounds(rough)
    margin = round(MARGIN * max(right - left, bottom - top))
    frame = np.s_[max(0, top - margin) : bottom + margin, max(0, left - margin) : right + margin]
    teacher = Teacher(rgb[frame], SIDE)
    things = _each_shoe(teacher, rough[frame]) if is_footwear else [rough[frame]]
    logits = np.max([_redrawn(teacher, thing) for thing in things], 0)
    likely = np.zeros(rough.shape, np.float32)
    # The teacher's doubts come as a chequerboard.
    likely[frame] = 1 / (1 + np.exp(-blur(logits.clip(-8, 8), 1)))
    return likely
