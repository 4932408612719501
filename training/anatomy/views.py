"""Varied views of the labelled pieces, whole and close to the neck."""

import pickle
import zlib
from collections.abc import Iterator
from functools import cache

import cv2
import numpy as np
from numpy.random import Generator

from anatomy.alter import alter, resample
from anatomy.dye import PLAIN, busyness, relight, reprint, swatch_of
from anatomy.labels import LANDMARKS, Label, read_labels
from anatomy.piece import ALPHA, Piece, load_piece
from common.examples import Example

# These and the two frames below match vision/src/anatomy/frames.ts.
SIDE, DETAIL = 224, 128
# The share of plain pieces that are given a print, and among how many other pieces the busiest is chosen.
REPRINTED, SWATCHES = 0.3, 5


def _whole_frame(outline: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    extent = np.ptp(outline, axis=0)
    return outline.min(0) + extent / 2, 1.08 * np.sqrt(extent * extent.max())


def _neck_frame(left: np.ndarray, right: np.ndarray, chest: float) -> tuple[np.ndarray, np.ndarray]:
    width = max(float(np.linalg.norm(right - left)), chest)
    return (left + right) / 2 + (0, 0.12 * width), np.full(2, 0.95 * width)


def draw(piece: Piece, is_close: bool, random: Generator, is_varied: bool) -> tuple[np.ndarray, np.ndarray]:
    """The view's layers, and its landmarks as shares of its side: NaN for those that it does not have."""

    def jitter(deviation: float, *shape: int) -> np.ndarray:
        return random.normal(0, deviation * is_varied, shape)

    cloth = np.argwhere(piece.layers[::4, ::4, ALPHA] > 127)[:, ::-1] * 4.0
    middle, reach = cloth.mean(0), np.ptp(cloth, axis=0).max()
    camera = np.eye(3)
    camera[:2] = cv2.getRotationMatrix2D((0, 0), float(jitter(20 if random.random() < 0.2 else 4)), 1)
    camera[:2, :2] = camera[:2, :2] @ (np.diag(np.exp(jitter(0.1, 2))) + jitter(0.025, 2, 2))
    camera[2, :2] = jitter(0.15, 2)

    def project(points: np.ndarray) -> np.ndarray:
        return cv2.perspectiveTransform(((points - middle) / reach)[None], camera)[0]

    seen = dict(zip(piece.points, project(np.array(list(piece.points.values()))), strict=True))
    if is_close:
        chest = float(np.linalg.norm(seen["armpit.right"] - seen["armpit.left"]))
        centre, size = _neck_frame(seen["shoulder.left"], seen["shoulder.right"], chest)
        centre, size = centre + size * jitter(0.04, 2), size * np.exp(jitter(0.08))
        seen = {name: point for name, point in seen.items() if name.startswith("neck")}
    else:
        centre, size = _whole_frame(project(cloth))
        centre, size = centre + size * jitter(0.01, 2), size * np.exp(jitter(0.02))
    waves, phases, heights = random.normal(0, 5, (2, 4)), random.uniform(0, 2 * np.pi, 4), jitter(0.009, 4, 2)

    def ripple(shares: np.ndarray) -> np.ndarray:
        return np.sin(shares @ waves + phases) @ heights

    def source_of(pixels: np.ndarray) -> np.ndarray:
        flat = (pixels / SIDE + ripple(pixels / SIDE) - 0.5) * size + centre
        return cv2.perspectiveTransform(flat[None], np.linalg.inv(camera))[0] * reach + middle

    shares = (np.array([seen.get(name, (np.nan, np.nan)) for name in LANDMARKS]) - centre) / size + 0.5
    # Drawn at twice the size and halved, so that fine weaves do not alias.
    large = resample(piece.layers, lambda pixels: source_of(pixels / 2), (2 * SIDE, 2 * SIDE))
    return cv2.resize(large, (SIDE, SIDE)), shares - ripple(shares - ripple(shares))


def _example(layers: np.ndarray, landmarks: np.ndarray) -> Example:
    return {"layers": layers, "landmarks": landmarks.astype(np.float32)}


@cache
def _training_labels() -> list[Label]:
    """Few pieces show their lining, so those count twice."""
    labels = read_labels("train")
    return labels + [label for label in labels if len(label.lining)]


@cache
def _packed_piece(index: int) -> bytes:
    """As they are, the pieces would fill 2 GB in each worker."""
    return zlib.compress(pickle.dumps(load_piece(_training_labels()[index])), 1)


def _piece(index: int) -> Piece:
    return pickle.loads(zlib.decompress(_packed_piece(index)))


@cache
def _swatch(index: int) -> np.ndarray:
    return swatch_of(_piece(index)).copy()


def training_view(random: Generator) -> Example:
    index, *others = random.integers(len(_training_labels()), size=1 + SWATCHES)
    piece = _piece(index)
    is_close = "neck.left" in piece.points and random.random() < 0.42
    layers, landmarks = draw(alter(piece, random), is_close, random, True)
    rgb = layers[..., :ALPHA]
    if random.random() < REPRINTED and busyness(_swatch(index)) < PLAIN:
        rgb = reprint(layers, max(map(_swatch, others), key=busyness), random)
    layers[..., :ALPHA] = relight(rgb, random)
    return _example(layers, landmarks)


def tuning_views() -> Iterator[Example]:
    for label in read_labels("tune"):
        for is_close in (False, True) if len(label.neckline) else (False,):
            yield _example(*draw(load_piece(label), is_close, np.random.default_rng(0), False))
