"""A first idea of where the garment is in a photo, from the last head or, before there is one, from a linear probe."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
import torch
from sklearn.decomposition import PCA
from sklearn.linear_model import LogisticRegression

from cutout.features import CHANNELS, STEPS, feature_scale, features_of, projection
from cutout.network import CHECKPOINT, trained_head
from cutout.photos import CELL, home_photos, read_small, resize

PROBE_PHOTOS = 150

_head = cache(lambda: trained_head().eval())


def _first_component(features: np.ndarray) -> np.ndarray:
    """The last layers' strongest contrast within a photo is nearly always the garment against the room."""
    rows = features.reshape(-1, CHANNELS) * np.sqrt(projection()[2])
    component = PCA(1, random_state=0).fit_transform(rows).reshape(features.shape[:2])
    border = np.concatenate([component[0], component[-1], component[:, 0], component[:, -1]])
    return component * border.mean() < 0


@cache
def _probe() -> LogisticRegression:
    features = [features_of(photo.path) for photo in home_photos()[:PROBE_PHOTOS]]
    rows = np.concatenate([each.reshape(-1, CHANNELS)[::3] for each in features]).astype(np.float32) / STEPS
    targets = np.concatenate([_first_component(each).ravel()[::3] for each in features])
    return LogisticRegression(C=0.001).fit(rows, targets)


@torch.inference_mode()
def guess(photo: Path) -> np.ndarray:
    """How likely each pixel is to be garment and to be cover, shaped (height, width, 2)."""
    rgb, features = read_small(photo), features_of(photo)
    rows, columns = features.shape[:2]
    if CHECKPOINT.exists():
        detail = torch.from_numpy(resize(rgb, (columns * CELL, rows * CELL)))
        likely = _head()(torch.from_numpy(features * feature_scale())[None], detail[None])[0][0].numpy()
    else:
        garment = _probe().predict_proba(features.reshape(-1, CHANNELS) / STEPS)[:, 1].reshape(rows, columns)
        likely = [(garment / garment.max()) ** 2, 0 * garment]
    return cv2.resize(np.dstack(likely), rgb.shape[1::-1])
