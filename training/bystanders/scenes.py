"""Stores the backbone's view of street photos with passers-by in them. Resumable.

The photos' makers labelled only the main person. So a staged scene stands one before a patchwork of other photos,
shrunk and out of focus, in which every large passer-by is known. In a real scene a detector gives their boxes.
"""

import random
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image
from transformers import AutoImageProcessor, Pipeline, pipeline

from bystanders.network import DEEP, FINER, MAIN, OTHER
from common.backbone import PATCH, run_backbone
from common.images import read_rgb
from common.masks import shrink
from common.paint import blend, blur
from common.paths import WORK
from common.street import labelled_photos, street_labels
from person.labels import BACKGROUND
from person.scene import PORTRAITS, read_scene

FOLDER = WORK / "bystanders"
# As in vision/src/tryon/body/background/bystanders.ts.
COLUMNS, ROWS = 20, 30
WIDTH, HEIGHT = COLUMNS * PATCH, ROWS * PATCH
ANSWERS = (FINER * COLUMNS, FINER * ROWS)
# How many street photos become each kind. The portraits add rooms and furniture.
STAGED, REAL = 300, 230
DETECTOR, DETECTOR_SIZE = "facebook/detr-resnet-50", {"shortest_edge": 352, "longest_edge": 528}
# A box that holds this share of the figure is the main person's.
MAIN_SHARE = 0.7


def _read(photo: Path, zoom: float = 1) -> tuple[np.ndarray, np.ndarray]:
    size = (round(zoom * WIDTH), round(zoom * HEIGHT))
    own = read_scene(photo)[0].labels & BACKGROUND == 0 if photo.parent == PORTRAITS else street_labels(photo.stem) > 0
    rgb, figure = read_rgb(photo), shrink(own, 1)
    rgb, figure = (cv2.resize(layer.astype(np.float32), size, interpolation=cv2.INTER_AREA) for layer in (rgb, figure))
    return rgb, figure


def _patchwork(photos: list[Path], rng: Generator) -> np.ndarray:
    """Colours and people, as four channels."""
    columns: list[np.ndarray] = []
    while sum(column.shape[1] for column in columns) < 1.3 * WIDTH:
        zoom = np.exp(rng.uniform(np.log(0.11), np.log(0.85)))
        trim = 1 + round(rng.uniform(0.02, 0.25) * zoom * WIDTH)
        tiles = [np.dstack(_read(photos[at], zoom)) for at in rng.integers(len(photos), size=int(1 / zoom) + 2)]
        columns.append(np.vstack(tiles)[rng.integers(int(zoom * HEIGHT)) :, trim:-trim][:HEIGHT])
    left = rng.integers(int(0.3 * WIDTH))
    return cv2.GaussianBlur(np.hstack(columns)[:, left : left + WIDTH], (0, 0), rng.uniform(0.3, 2))


@cache
def _detector() -> Pipeline:
    detector = pipeline("object-detection", DETECTOR)
    detector.image_processor = AutoImageProcessor.from_pretrained(DETECTOR, size=DETECTOR_SIZE)
    return detector


def _boxed(photo: Path) -> np.ndarray:
    """Where the detector finds anyone but the main person."""
    rgb, figure = _read(photo, 2)
    boxed = np.zeros_like(figure)
    for found in _detector()(Image.fromarray(rgb.astype(np.uint8)), threshold=0.6):
        left, top, right, bottom = np.maximum([*found["box"].values()], 0)
        if found["label"] == "person" and figure[top:bottom, left:right].sum() < MAIN_SHARE * figure.sum():
            boxed[top:bottom, left:right] = 1
    return cv2.resize(boxed, ANSWERS, interpolation=cv2.INTER_AREA) > 0


def _store(path: Path, photo: Path, behind: np.ndarray | None) -> None:
    rgb, figure = _read(photo)
    shares = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    shares[..., MAIN] = figure
    if behind is not None:
        rgb, shares[..., OTHER] = blend(behind[..., :3].copy(), rgb, blur(figure, 0.4)), behind[..., 3] * (1 - figure)
    truth = cv2.resize(shares, ANSWERS, interpolation=cv2.INTER_AREA).transpose(2, 0, 1)
    if behind is None:
        truth[OTHER] = _boxed(photo) * (1 - truth[MAIN])
    truth[0] = 1 - truth.sum(0)
    patches = run_backbone(rgb.clip(0, 255).astype(np.uint8))[0][-DEEP:]
    np.savez(path, patches=patches.astype(np.float16), truth=truth)


if __name__ == "__main__":
    FOLDER.mkdir(parents=True, exist_ok=True)
    streets = labelled_photos("train")
    random.Random(0).shuffle(streets)
    portraits = sorted(PORTRAITS.glob("*.webp"))[::2]
    for number, source in enumerate(streets[: STAGED + REAL] + portraits):
        if not (stored := FOLDER / f"{'staged' if number < STAGED else 'real'}-{source.stem}.npz").exists():
            _store(stored, source, _patchwork(streets, np.random.default_rng(number)) if number < STAGED else None)
