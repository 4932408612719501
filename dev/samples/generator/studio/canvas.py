"""A piece under construction: panels of fabric laid over each other as one coloured height field."""

from typing import NamedTuple

import cv2
import numpy as np
from scipy import sparse
from scipy.sparse.linalg import spsolve
from scipy.spatial import KDTree

from .fabrics import Fabric
from .fields import Field, blur, mix, ramp, turned
from .paths import Path, distances, join, offset, tangents
from .wrinkles import crumple

Window = tuple[slice, slice]

ASPECT = 4 / 5
# The air between a garment's front and back, as a share of a round tube's.
FULLNESS = 0.16


class Strip(NamedTuple):
    """Each pixel's place along a line and to its side. `inside` fades to 0 at the line's ends and at its reach."""

    window: Window
    along: Field
    aside: Field
    inside: Field


class Canvas:
    def __init__(self, rows: int, top: float, bottom: float, seed: int) -> None:
        self.scale = rows / (bottom - top)
        columns = round(rows * ASPECT)
        self.origin = np.array([-columns / 2 / self.scale, top])
        self.x, self.y = np.meshgrid(
            (np.arange(columns) / self.scale + self.origin[0]).astype(np.float32),
            (np.arange(rows) / self.scale + top).astype(np.float32),
        )
        self.colour = np.zeros((rows, columns, 3), np.float32)
        # Panels drape over `height`, but not over the weave in `grain`. `folds` run through every layer.
        self.cover, self.height, self.grain, self.folds, self.gloss = np.zeros((5, rows, columns), np.float32)
        self.random = np.random.default_rng(seed)

    def seed(self) -> int:
        return int(self.random.integers(1000))

    def window(self, path: Path, margin: float) -> Window:
        left, top = np.maximum((path.min(0) - margin - self.origin) * self.scale - 2, 0).astype(int)
        right, bottom = ((path.max(0) + margin - self.origin) * self.scale + 3).astype(int)
        return slice(top, bottom), slice(left, right)

    def _pixels(self, path: Path, window: Window) -> Field:
        return (path - self.origin) * self.scale - (window[1].start, window[0].start)

    def shape(self, outline: Path, margin: float = 1) -> tuple[Window, Field]:
        window = self.window(outline, margin)
        rows, columns = self.x[window].shape
        large = np.zeros((rows * 4, columns * 4), np.uint8)
        cv2.fillPoly(large, [(self._pixels(outline, window) * 4 + 2).astype(np.int32)], (255,))
        return window, cv2.resize(large, (columns, rows), interpolation=cv2.INTER_AREA).astype(np.float32) / 255

    def strip(self, line: Path, reach: float) -> Strip:
        window = self.window(line, reach)
        near = np.zeros(self.x[window].shape, np.uint8)
        cv2.polylines(near, [self._pixels(line, window).astype(np.int32)], False, (1,), int(2 * reach * self.scale) + 5)
        points = np.stack([self.x[window][near > 0], self.y[window][near > 0]], axis=1)
        nearest = KDTree(line).query(points)[1]
        heading, away, lengths = tangents(line)[nearest], points - line[nearest], distances(line)
        along, aside = np.zeros((2, *near.shape), np.float32)
        along[near > 0] = lengths[nearest] + (away * heading).sum(1)
        aside[near > 0] = heading[:, 0] * away[:, 1] - heading[:, 1] * away[:, 0]
        ends = ramp(np.minimum(along, float(lengths[-1]) - along), -0.15, 0)
        return Strip(window, along, aside, near * ends * ramp(abs(aside), reach, reach * 0.7))

    def paint(self, window: Window, cover: Field, colour: Field) -> None:
        self.colour[window] = mix(self.colour[window], colour, cover)

    def _lay(self, window: Window, cover: Field, fabric: Fabric, weave: tuple[Field, Field], height: Field) -> None:
        colour, grain = fabric.weave(*weave)
        total = np.minimum(self.cover[window] + cover, 1)
        self.paint(window, cover / np.maximum(total, 1e-4), colour)
        self.cover[window] = total
        for layer, value in ((self.height, height), (self.grain, grain), (self.gloss, fabric.gloss)):
            layer[window] += (value - layer[window]) * cover

    def panel(
        self, outline: Path, fabric: Fabric, lift: float = 0.2, edge: float = 0.3, rumple: float = 0, turn: float = 0
    ) -> None:
        """Flat cloth that rises by `lift` within about `edge` of its outline. `turn` is its grain's angle."""
        window, cover = self.shape(outline)
        cover = _round_corners(cover, edge * 0.22 * self.scale)
        depth = cv2.distanceTransform((cover > 0.5).astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_PRECISE)
        rise = blur(1 - np.exp(-depth / self.scale / edge), 0.8 + edge * 0.12 * self.scale)
        weave = turned(self.x[window], self.y[window], turn)
        height = blur(self.height[window], (0.3 + edge / 2) * self.scale) + lift * (0.2 + 0.8 * rise)
        if rumple:
            self.folds[window] += (rumple * crumple(*weave, self.seed()) - self.folds[window]) * rise * cover
            height += FULLNESS * lift * _dome(cover) / self.scale
        self._lay(window, cover, fabric, weave, height)

    def solid(self, outline: Path, fabric: Fabric, plump: float = 1, base: float | None = None) -> None:
        """A rounded form, as high as it is wide at `plump` 1. It stands on `base`, or on what is under it."""
        window, cover = self.shape(outline)
        floor = blur(self.height[window], 0.3 * self.scale) if base is None else base
        self._lay(window, cover, fabric, (self.x[window], self.y[window]), floor + plump * _dome(cover) / self.scale)

    def band(self, line: Path, width: float, fabric: Fabric, lift: float = 0.2, flatness: float = 6) -> None:
        """A collar, strap or lace, with the grain across it. At `flatness` 2 it is a cord."""
        window, along, aside, _ = self.strip(line, width / 2 + 0.3)
        outline = join(offset(line, width / 2), offset(line, -width / 2)[::-1])
        shape_window, shape = self.shape(outline)
        cover = np.zeros_like(self.cover)
        cover[shape_window] = shape
        rise = np.sqrt(1.05 - np.minimum(abs(aside) * 2 / width, 1) ** flatness)
        height = blur(self.height[window], 0.35 * self.scale) + lift * rise
        self._lay(window, cover[window], fabric, (along, aside), height)


def _round_corners(cover: Field, radius: float) -> Field:
    return np.clip((blur(cover, radius) - 0.5) * max(1, radius * 2) + 0.5, 0, 1)


def _dome(cover: Field) -> Field:
    """The shape blown up like a balloon, in pixels: the root of a Poisson solution, solved coarsely and relaxed."""
    shrink = max(1.0, max(cover.shape) / 160)
    small = cv2.resize(cover, None, fx=1 / shrink, fy=1 / shrink, interpolation=cv2.INTER_AREA) > 0.5
    down, across = (sparse.diags([-1.0, 2.0, -1.0], [-1, 0, 1], (size, size)) for size in small.shape)
    laplacian = sparse.kronsum(across, down, "csr")[small.ravel()][:, small.ravel()]
    coarse = np.zeros(small.shape, np.float32)
    coarse[small] = spsolve(laplacian, np.full(small.sum(), 2 * shrink**2))
    squared = blur(cv2.resize(coarse, cover.shape[::-1]), shrink * 0.7)
    for _ in range(40):
        squared = (cv2.blur(squared, (3, 3)) + 2 / 3) * cover
    return blur(np.sqrt(np.maximum(squared, 0)), 1.2)
