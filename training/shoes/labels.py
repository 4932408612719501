"""Draws the maps that the head learns from the outlines in labels.csv.

Points are in hundredths of the square round the sticker. Each shoe has a `length` from heel to toe, a `seam` parts two
shoes, a `lining` goes round what a foot would cover, and a `strap` of some width crosses that.
"""

import csv
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from common.masks import trace

# As a share of the square's side: how far inside its outline a shoe's core is whole.
CORE_DEPTH = 0.1


@dataclass(frozen=True)
class Mark:
    part: str
    points: np.ndarray
    width: float


def read_marks() -> dict[str, list[Mark]]:
    marks: dict[str, list[Mark]] = {}
    with Path(__file__).with_name("labels.csv").open() as table:
        for row in csv.DictReader(table):
            points = np.array(row["points"].split(), float).reshape(-1, 2) / 100
            marks.setdefault(row["photo"], []).append(Mark(row["part"], points, float(row["width"] or 0) / 100))
    return marks


def _along(shoe: np.ndarray, lengths: list[np.ndarray]) -> np.ndarray:
    """How far from heel to toe each of a shoe's pixels lies, by the length that passes nearest to its middle."""
    pixels = np.argwhere(shoe)[:, ::-1] / len(shoe)
    heel, toe = min(lengths, key=lambda ends: np.linalg.norm(ends.mean(0) - pixels.mean(0)))
    return np.asarray((pixels - heel) @ (toe - heel) / np.sum((toe - heel) ** 2)).clip(0, 1)


def draw_maps(marks: list[Mark], outline: np.ndarray) -> np.ndarray:
    """The lining, the core and the way along, (side, side, 3), within a square outline."""
    side = len(outline)

    def traced(part: str, width: float = 0) -> np.ndarray:
        inks = [trace(outline.shape, m.points * side, width or m.width * side) for m in marks if m.part == part]
        return np.asarray(np.max([np.zeros(outline.shape), *inks], 0))

    apart = (outline & (traced("seam", 3) == 0)).astype(np.uint8)
    depth = cv2.distanceTransform(np.pad(apart, 1), cv2.DIST_L2, 5)[1:-1, 1:-1]
    count, shoes = cv2.connectedComponents(apart)
    along = np.zeros(outline.shape)
    for shoe in range(1, count):
        along[shoes == shoe] = _along(shoes == shoe, [mark.points for mark in marks if mark.part == "length"])
    lining = traced("lining") * (1 - traced("strap")) * outline
    return np.dstack([lining, (depth / (CORE_DEPTH * side)).clip(0, 1), along]).astype(np.float32)
