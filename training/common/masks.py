"""Small tools for masks, which are booleans or coverages from 0 to 1."""

import os
from pathlib import Path

import cv2
import numpy as np
import numpy.typing as npt


def read_mask(path: Path) -> np.ndarray:
    return np.asarray(cv2.imread(str(path), cv2.IMREAD_GRAYSCALE), np.float32) / 255


def read_layers(path: Path) -> list[np.ndarray]:
    return [layer * np.float32(1 / 255) for layer in cv2.split(np.asarray(cv2.imread(str(path))))]


def write_mask(path: Path, mask: np.ndarray) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    # Another process may be reading it.
    draft = path.with_suffix(f".{os.getpid()}.png")
    cv2.imwrite(str(draft), np.rint(mask * 255.0).astype(np.uint8))
    draft.rename(path)


def overlap(first: np.ndarray, second: np.ndarray) -> float:
    return float((first & second).sum() / max(1, (first | second).sum()))


def drop_specks(mask: np.ndarray, least_share: float) -> np.ndarray:
    """Keeps the connected parts that have at least this share of the largest one's area."""
    count, labels, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    areas = stats[1:, cv2.CC_STAT_AREA]
    return np.concatenate([[False], areas >= least_share * areas.max()])[labels.astype(int)] if count > 1 else mask


def _disc(radius: int) -> np.ndarray:
    return cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius + 1, 2 * radius + 1))


def grow(mask: np.ndarray, radius: int) -> np.ndarray:
    return cv2.dilate(mask.astype(np.uint8), _disc(radius)) > 0


def shrink(mask: np.ndarray, radius: int) -> np.ndarray:
    return cv2.erode(mask.astype(np.uint8), _disc(radius)) > 0


def touching(mask: np.ndarray, seeds: np.ndarray) -> np.ndarray:
    """The connected parts of the mask that hold a seed."""
    count, labels = cv2.connectedComponents(mask.astype(np.uint8))
    return (np.bincount(labels[seeds & mask], minlength=count) > 0)[labels.astype(int)]


def trace(shape: tuple[int, ...], points: npt.ArrayLike, width: float = 0) -> np.ndarray:
    """The coverage of a line through the points or, without a width, of the polygon that they enclose."""
    ink = np.zeros(shape[:2], np.uint8)
    eighths = np.rint(np.asarray(points) * 8).astype(np.int32)
    if width:
        cv2.polylines(ink, [eighths], False, 255, max(1, round(width - 1)), cv2.LINE_AA, 3)
    elif len(eighths):
        cv2.fillPoly(ink, [eighths], 255, cv2.LINE_AA, 3)
    return ink.astype(np.float32) / 255


def bounds(mask: np.ndarray) -> tuple[int, int, int, int]:
    """Left, top, right and bottom."""
    left, top, width, height = cv2.boundingRect((mask > 0.5).astype(np.uint8))
    return left, top, left + width, top + height


def largest_square(mask: np.ndarray) -> tuple[int, int, int]:
    """The x and y of the middle of the largest square in the mask, and how many pixels deep that lies."""
    depths = cv2.distanceTransform(np.pad(mask, 1).astype(np.uint8), cv2.DIST_C, 3)[1:-1, 1:-1]
    _, depth, _, (x, y) = cv2.minMaxLoc(depths)
    return x, y, int(depth)
