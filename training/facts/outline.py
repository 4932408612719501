"""Outlines the garment in a photo."""

from pathlib import Path

import numpy as np

from common.images import read_rgb
from common.masks import drop_specks, grow, read_mask, shrink, write_mask
from common.paint import blur
from common.paths import PHOTOS, WORK
from cutout.guess import guess
from cutout.photos import resize


def _segment(photo: Path, size: tuple[int, int]) -> np.ndarray:
    likely = guess(photo)[..., 0]
    likely *= grow(drop_specks(likely > likely.max() / 2, 0.2), 2) / likely.max()
    return (resize(likely, size) * 2 - 0.5).clip(0, 1)


def _unlike(rgb: np.ndarray, backdrop: np.ndarray | float, tolerance: float) -> np.ndarray:
    return ((np.abs(rgb - backdrop).max(2) - tolerance) / 12).clip(0, 1)


def _key_out(rgb: np.ndarray) -> np.ndarray | None:
    """What differs from a shop's plain, pale backdrop. It keeps chains that are too fine for the head."""
    border = np.concatenate([rgb[0], rgb[-1], rgb[:, 0], rgb[:, -1]])
    backdrop = np.median(border, 0)
    unevenness = np.quantile(np.abs(border - backdrop), 0.98)
    if backdrop.min() < 190 or unevenness > 14:
        return None
    return _unlike(rgb, backdrop, 2 * unevenness + 10)


def _recover(rgb: np.ndarray) -> np.ndarray:
    """A piece that was cut out and laid on white, without the tape measure or hook that came with it."""
    return blur(shrink(grow(drop_specks(shrink(rgb.min(2) < 246, 6), 0.2), 6), 1), 0.7)


def _coverage(photo: Path) -> np.ndarray:
    rgb = read_rgb(photo)
    if photo.parent.name == "thrift":
        return _recover(rgb)
    # These are trimmed so closely that their border is not all backdrop.
    if photo.parent.name == "abo":
        return _unlike(rgb, 255.0, 14)
    keyed = None if photo.is_relative_to(PHOTOS) else _key_out(rgb)
    return _segment(photo, (rgb.shape[1], rgb.shape[0])) if keyed is None else keyed


def outline(photo: Path) -> np.ndarray:
    """Coverage from 0 to 255 at the photo's size."""
    path = WORK / "facts" / "masks" / photo.parent.name / f"{photo.stem}.png"
    if not path.exists():
        write_mask(path, _coverage(photo))
    return np.rint(read_mask(path) * 255).astype(np.uint8)
