"""Real photos with their answers: the teacher's masks, tidied by colour and mended by corrections.csv.

That table is model-labelled, in the photo's pixels. A mark is a line of some width, or a polygon if its width is 0:
`top` is the garment's true upper edge, `cloth` and `room` overrule the teacher, `hanger` is a hanger where it lies on
the cloth, and `unusable` drops the photo.
"""

import csv
from collections import defaultdict
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from common.images import read_rgb
from cutout.masks import bounds, drop_specks, grow, read_mask, shrink, touching, trace, write_mask
from cutout.photos import FOLDER, resize
from cutout.scene import Scene

Mark = tuple[str, int, np.ndarray]

# In pixels: how far below a corrected upper edge all is taken for cloth.
TOP_DEPTH = 16
# In pixels: shop photos are shrunk to this, which no home photo reaches.
LONGEST_SIDE = 900


@cache
def _corrections() -> dict[str, list[Mark]]:
    marks = defaultdict(list)
    with Path(__file__).with_name("corrections.csv").open() as table:
        for row in csv.DictReader(table):
            points = np.array(row["points"].split(), float).reshape(-1, 2)
            marks[row["photo"]].append((row["mark"], int(row["width"]), points))
    return dict(marks)


def _mask_path(photo: Path) -> Path:
    return FOLDER / "masks" / f"{photo.stem}.png"


def is_usable(photo: Path) -> bool:
    return _mask_path(photo).exists() and all(mark[0] != "unusable" for mark in _corrections().get(photo.stem, []))


def is_hung(photo: Path) -> bool:
    return photo.stem in _corrections()


def _cloth_likelihood(rgb: np.ndarray, garment: np.ndarray) -> np.ndarray:
    """From its colour alone, how likely each pixel is to be this photo's garment."""
    bins = (rgb // 16).astype(np.int32) @ np.array([256, 16, 1])
    cloth, room = (np.bincount(bins[side], minlength=4096) / (side.sum() + 1) for side in (garment, ~grow(garment, 2)))
    return cv2.GaussianBlur(((cloth + 1e-5) / (cloth + room + 2e-5)).astype(np.float32)[bins], (0, 0), 0.6)


def _tidy(rgb: np.ndarray, garment: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """The teacher fills narrow gaps, drops straps and punches out labels. Returns a better mask and its doubts."""
    garment = cv2.GaussianBlur(garment.astype(np.float32), (0, 0), 1.5) > 0.5
    likely = _cloth_likelihood(rgb, garment)
    holes = ~garment & ~drop_specks(~garment, 0.01)
    garment = garment | (holes & ~touching(holes, shrink(likely < 0.1, 1)))
    gaps = touching(likely < 0.12, ~garment) & garment
    straps = touching(likely > 0.9, garment) & ~garment
    narrow_gaps = gaps & ~grow(shrink(gaps, 5), 7)
    garment = (garment | (straps & grow(garment, 2))) & ~narrow_gaps
    # Lower down, what looks like the garment's cloth is its shadow.
    straps[sum(bounds(garment)[1::2]) // 2 :] = False
    return garment, grow(straps & ~grow(garment, 1), 1) | (gaps & ~narrow_gaps)


def _read_small(photo: Path) -> np.ndarray:
    rgb = read_rgb(photo)
    factor = min(1, LONGEST_SIDE / max(rgb.shape))
    return cv2.resize(rgb, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA)


def _label(photo: Path) -> np.ndarray:
    rgb = _read_small(photo)
    coverage = resize(read_mask(_mask_path(photo)), (rgb.shape[1], rgb.shape[0]))
    if photo.suffix == ".png":
        return np.dstack([coverage, 0 * coverage, 0 * coverage])
    garment, unknown = _tidy(rgb, coverage > 0.5)
    cover = np.zeros_like(coverage)
    for kind, width, points in _corrections().get(photo.stem, []):
        if kind == "hanger":
            cover = np.maximum(cover, trace(garment.shape, points, width))
        elif kind == "top":
            above = trace(garment.shape, [*points, (points[-1, 0], -9), (points[0, 0], -9)]) > 0.5
            below = trace(garment.shape, [*points, *(points[::-1] + np.array([0, TOP_DEPTH]))]) > 0.5
            garment, unknown = (garment | below) & ~above, unknown & ~above & ~below
        else:
            region = trace(garment.shape, points, width) > 0.5
            garment[region], unknown[region] = kind == "cloth", False
    smooth = cv2.GaussianBlur(drop_specks(garment, 0.02).astype(np.float32), (0, 0), 1)
    return np.dstack([np.clip(2 * smooth - 0.5, 0, 1), cover, unknown & (cover == 0)])


def labelled_scene(photo: Path) -> Scene:
    path = FOLDER / "answers" / f"{photo.stem}.png"
    if not path.exists():
        write_mask(path, _label(photo))
    garment, cover, unknown = cv2.split(np.asarray(cv2.imread(str(path)), np.float32) / 255)
    rgb = _read_small(photo).astype(np.float32)
    return Scene(rgb, garment.copy(), garment, cover, unknown, is_cover_whole=not is_hung(photo))
