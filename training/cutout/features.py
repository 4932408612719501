"""Backbone features squeezed to a twelfth of their size, so that thousands of pictures can be cached."""

from functools import cache
from pathlib import Path

import numpy as np

from common.backbone import Backbone
from common.images import read_rgb
from common.splits import street_photos
from cutout.photos import FOLDER, home_photos, to_view

CHANNELS = 512
# Each component is stored in one byte, with this many steps to a standard deviation.
STEPS = 24

_backbone = cache(Backbone)


@cache
def projection() -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    """The mean, the whitening matrix and the variance that each principal component had."""
    path = FOLDER / "projection.npz"
    if not path.exists():
        paths = [photo.path for photo in home_photos()[:70]] + street_photos("train")[:20]
        rows = np.concatenate([_backbone()(to_view(read_rgb(path)))[0].reshape(1536, -1).T for path in paths])
        deviation = rows.std(0)
        variance, axes = np.linalg.eigh(np.cov((rows / deviation).T, dtype=np.float32))
        variance, axes = variance[::-1][:CHANNELS], axes[:, ::-1][:, :CHANNELS]
        path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(path, mean=rows.mean(0), matrix=axes / deviation[:, None] / np.sqrt(variance), variance=variance)
    saved = np.load(path)
    return saved["mean"], saved["matrix"], saved["variance"]


@cache
def feature_scale() -> np.ndarray:
    """Turns the bytes into the head's input, in which the stronger components still count somewhat more."""
    strength = projection()[2] ** 0.25
    return (strength / strength.mean() / STEPS).astype(np.float32)


def squeezed_features(view: np.ndarray) -> np.ndarray:
    """Bytes shaped (rows, columns, CHANNELS)."""
    mean, matrix, _ = projection()
    patches = _backbone()(view)[0]
    components = (patches.reshape(len(mean), -1).T - mean) @ matrix
    return np.clip(np.rint(components * STEPS), -127, 127).astype(np.int8).reshape(*patches.shape[1:], CHANNELS)


def features_of(photo: Path) -> np.ndarray:
    path = FOLDER / "features" / f"{photo.stem}.npy"
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        np.save(path, squeezed_features(to_view(read_rgb(photo))))
    return np.load(path)
