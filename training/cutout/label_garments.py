"""Step 1: outlines the garment in each photo. A probe on the backbone finds it, and SAM draws its edge."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image
from sklearn.cluster import KMeans
from sklearn.decomposition import PCA
from sklearn.linear_model import LogisticRegression

from common.images import read_rgb
from cutout.features import STEPS, features_of, projection
from cutout.masks import drop_specks, overlap, write_mask
from cutout.photos import FOLDER, home_photos, shop_photos
from cutout.sam import embed, segment

PROBE_PHOTOS = 150
# Below this overlap with the probe, SAM has usually taken a part of the garment or a piece of the room.
LEAST_AGREEMENT = 0.6


def _first_component(features: np.ndarray) -> np.ndarray:
    """The last layers' strongest contrast within a photo is nearly always the garment against the room."""
    rows = features.reshape(-1, features.shape[2]) * np.sqrt(projection()[2])
    component = PCA(1, random_state=0).fit_transform(rows).reshape(features.shape[:2])
    border = np.concatenate([component[0], component[-1], component[:, 0], component[:, -1]])
    return component * border.mean() < 0


@cache
def _probe() -> LogisticRegression:
    features = [features_of(photo.path) for photo in home_photos()[:PROBE_PHOTOS]]
    rows = np.concatenate([each.reshape(-1, each.shape[2])[::3] for each in features]).astype(np.float32) / STEPS
    targets = np.concatenate([_first_component(each).ravel()[::3] for each in features])
    return LogisticRegression(C=0.001).fit(rows, targets)


def _spread_points(region: np.ndarray, count: int) -> np.ndarray:
    points = (np.argwhere(region)[:, ::-1] + 0.5) / region.shape[::-1]
    if len(points) <= count:
        return points
    return points[KMeans(count, n_init=1, random_state=0).fit_transform(points).argmin(0)]


def outline(photo: Path) -> tuple[np.ndarray, float]:
    """The garment's coverage at the photo's size, and how well it agrees with the probe."""
    features = features_of(photo)
    likely = _probe().predict_proba(features.reshape(-1, features.shape[2]) / STEPS)[:, 1].reshape(features.shape[:2])
    likely = cv2.resize(likely, (128, 128), interpolation=cv2.INTER_CUBIC)
    rough = drop_specks(likely > 0.72 * likely.max(), 0.1)
    left, top, width, height = cv2.boundingRect(rough.astype(np.uint8))
    depth = cv2.distanceTransform(rough.astype(np.uint8), cv2.DIST_L2, 3)
    clear = cv2.erode((likely < 0.1).astype(np.uint8), np.ones((9, 9))) > 0
    candidates, _ = segment(
        embed(photo),
        np.array([left, top, left + width, top + height]) / 128,
        _spread_points((depth > min(5, depth.max() / 2))[::2, ::2], 6),
        _spread_points(clear[::2, ::2], 3),
    )
    best = max(candidates, key=lambda logits: overlap(logits > 0, rough) + overlap(logits > 1, logits > -1))
    logits = cv2.resize(best, read_rgb(photo).shape[1::-1], interpolation=cv2.INTER_CUBIC)
    solid = ~drop_specks(~drop_specks(logits > 0, 0.03), 0.0006)
    return cv2.GaussianBlur(solid.astype(np.float32), (0, 0), 0.7), overlap(best > 0, rough)


def label(photo: Path) -> None:
    alpha = np.array(Image.open(photo).convert("RGBA"))[..., 3] / 255
    # A shop's own cutout needs only its faint drop shadow taken away.
    mask, agreement = (np.clip((alpha - 0.4) / 0.6, 0, 1), 1.0) if alpha.min() == 0 else outline(photo)
    if agreement >= LEAST_AGREEMENT:
        write_mask(FOLDER / "masks" / f"{photo.stem}.png", mask)


if __name__ == "__main__":
    for path in [photo.path for photo in home_photos()] + shop_photos():
        label(path)
