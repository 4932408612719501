"""Works out a real photo's answer: the teacher's masks, mended by corrections.csv.

Where the teacher and the head that prompted it disagree, nothing is taught unless that table settles it. It is
model-labelled, in the photo's pixels. A mark is a line of some width, or a polygon if its width is 0: `top` is the
garment's true upper edge, `cloth` and `room` overrule the teacher, and `hanger` is a hanger where it lies on the cloth.
`checked` says that the teacher is right everywhere else, `guessed` that the head is, and `unusable` drops the photo.
"""

from pathlib import Path

import numpy as np

from common.masks import bounds, drop_specks, grow, read_layers, read_mask, shrink, touching, trace
from common.paint import blur
from cutout.labelled import is_hung, is_marked, marks_of
from cutout.photos import FOLDER, read_small, resize

# In pixels: how far below a corrected upper edge all is taken for cloth.
TOP_DEPTH = 16
# As a share of the room: a smaller hole in the teacher's mask is noise.
PINHOLE = 0.0002


def mask_path(photo: Path) -> Path:
    return FOLDER / "masks" / f"{photo.stem}.png"


def guess_path(photo: Path) -> Path:
    return FOLDER / "guesses" / f"{photo.stem}.png"


def _cloth_likelihood(rgb: np.ndarray, garment: np.ndarray) -> np.ndarray:
    """From its colour alone, how likely each pixel is to be this photo's garment."""
    bins = (rgb // 16).astype(np.int32) @ np.array([256, 16, 1])
    cloth, room = (np.bincount(bins[side], minlength=4096) / (side.sum() + 1) for side in (garment, ~grow(garment, 2)))
    return blur(((cloth + 1e-5) / (cloth + room + 2e-5)).astype(np.float32)[bins], 0.6)


def _overlooked(rgb: np.ndarray, garment: np.ndarray) -> np.ndarray:
    """Slits of the room's colour and straps of the cloth's, which may have been too fine for teacher and head alike."""
    likely = _cloth_likelihood(rgb, garment)
    room = touching(likely < 0.12, ~garment)
    slits = room & garment & shrink(grow(garment & ~room, 4), 6)
    straps = touching(likely > 0.9, garment) & ~grow(garment, 4)
    # Lower down, what looks like the garment's cloth is its shadow.
    _, top, _, bottom = bounds(garment)
    straps[top + (bottom - top) // 4 :] = False
    return grow(slits | (straps & ~grow(shrink(straps, 5), 7)), 1)


def _disputed(taught: np.ndarray, guessed: np.ndarray) -> np.ndarray:
    """Where they differ by more than an edge or the tip of a gap, at which the teacher is better."""
    differing = taught ^ guessed
    near_both_edges = grow(taught & guessed, 3) & grow(~taught & ~guessed, 3)
    blots = touching(differing, shrink(differing, 3)) | (differing & ~touching(~taught, ~guessed)) | ~grow(taught, 6)
    return grow(differing, 1) & grow(differing & blots & ~near_both_edges, 3)


def _inside_neck(garment: np.ndarray, doubtful: np.ndarray) -> np.ndarray:
    """Doubts that cloth encloses at the top of the middle, where the teacher punches out linings and labels."""
    left, top, right, bottom = bounds(garment)
    neck = np.zeros_like(garment)
    neck[top : (3 * top + bottom) // 4, (3 * left + 2 * right) // 5 : (2 * left + 3 * right) // 5] = True
    return touching(doubtful, neck) & ~touching(doubtful, grow(~garment, 1))


def answer_of(photo: Path) -> np.ndarray:
    """The garment, the cover and what is unknown, shaped (height, width, 3)."""
    rgb = read_small(photo)
    coverage = resize(read_mask(mask_path(photo)), (rgb.shape[1], rgb.shape[0]))
    cover = np.zeros_like(coverage)
    if not guess_path(photo).exists():
        return np.dstack([coverage, cover, cover])
    guessed, guessed_cover, _ = read_layers(guess_path(photo))
    garment = ~drop_specks(coverage < 0.5, PINHOLE)
    unknown = _disputed(garment, guessed > 0.5)
    if is_marked(photo, "checked"):
        # The teacher knows nothing of the cloth behind a hanger.
        unknown &= grow(guessed_cover > 0.25, 4) & is_hung(photo)
    garment[unknown] = guessed[unknown] > 0.5
    unknown &= not is_marked(photo, "guessed")
    unknown |= _overlooked(rgb, garment)
    for kind, width, points in marks_of(photo):
        if kind == "hanger":
            cover = np.maximum(cover, trace(garment.shape, points, width))
        elif kind == "top":
            above = trace(garment.shape, [*points, (points[-1, 0], -9), (points[0, 0], -9)]) > 0.5
            below = trace(garment.shape, [*points, *(points[::-1] + np.array([0, TOP_DEPTH]))]) > 0.5
            garment, unknown = (garment | below) & ~above, unknown & ~above & ~below
            # The line is a pixel or so out, which would teach that a rim of the hanger is cloth.
            unknown |= trace(garment.shape, points, 3) > 0.5
        elif kind in ("cloth", "room"):
            region = trace(garment.shape, points, width) > 0.5
            garment[region], unknown[region] = kind == "cloth", False
    unknown &= ~_inside_neck(garment, unknown)
    smooth = blur(drop_specks(garment, 0.02), 0.8)
    return np.dstack([np.clip(2 * smooth - 0.5, 0, 1), cover, unknown & (cover == 0)])
