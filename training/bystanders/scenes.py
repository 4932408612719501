"""Stores the backbone's view of street photos with passers-by in them. Resumable.

The photos' makers labelled only the main person. So a staged scene stands one before a patchwork of other photos,
shrunk and out of focus, in which every large passer-by is known. In a real scene they are left for the head to find.
"""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from bystanders.network import DEEP, FINER, MAIN, OTHER
from common.backbone import PATCH, run_backbone
from common.images import read_rgb
from common.masks import shrink
from common.paint import blend, blur
from common.paths import WORK
from common.street import labelled_photos, street_labels

FOLDER = WORK / "bystanders"
# As in vision/src/tryon/body/bystanders.ts.
COLUMNS, ROWS = 20, 30
WIDTH, HEIGHT = COLUMNS * PATCH, ROWS * PATCH
COUNTS = {"staged": 300, "real": 230}


def _read(photo: Path, zoom: float = 1) -> tuple[np.ndarray, np.ndarray]:
    size = (round(zoom * WIDTH), round(zoom * HEIGHT))
    rgb, figure = read_rgb(photo), shrink(street_labels(photo.stem) > 0, 1)
    rgb, figure = (cv2.resize(layer.astype(np.float32), size, interpolation=cv2.INTER_AREA) for layer in (rgb, figure))
    return rgb, figure


def _patchwork(photos: list[Path], rng: Generator) -> np.ndarray:
    """Colours and people, as four channels."""
    columns: list[np.ndarray] = []
    while sum(column.shape[1] for column in columns) < 1.3 * WIDTH:
        zoom = np.exp(rng.uniform(np.log(0.11), np.log(0.85)))
        trim = 1 + round(rng.uniform(0.02, 0.25) * zoom * WIDTH)
        tiles = [np.dstack(_read(photos[at], zoom)) for at in rng.integers(len(photos), size=int(1 / zoom) + 2)]
        columns.append(np.vstack(tiles)[rng.integers(zoom * HEIGHT) :, trim:-trim][:HEIGHT])
    return cv2.GaussianBlur(np.hstack(columns)[:, rng.integers(0.3 * WIDTH) :][:, :WIDTH], (0, 0), rng.uniform(0.3, 2))


def _store(path: Path, photo: Path, behind: np.ndarray | None) -> None:
    rgb, figure = _read(photo)
    shares = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    shares[..., MAIN] = figure
    if behind is not None:
        rgb, shares[..., OTHER] = blend(behind[..., :3].copy(), rgb, blur(figure, 0.4)), behind[..., 3] * (1 - figure)
    shares[..., 0] = 1 - shares.sum(2)
    patches = run_backbone(rgb.clip(0, 255).astype(np.uint8))[0][-DEEP:]
    truth = cv2.resize(shares, (FINER * COLUMNS, FINER * ROWS), interpolation=cv2.INTER_AREA).transpose(2, 0, 1)
    np.savez(path, patches=patches.astype(np.float16), truth=truth)


if __name__ == "__main__":
    FOLDER.mkdir(parents=True, exist_ok=True)
    streets = labelled_photos("train")
    kinds = [kind for kind, count in COUNTS.items() for _ in range(count)]
    for kind, number in zip(kinds, np.random.default_rng(0).permutation(len(streets)), strict=False):
        if not (stored := FOLDER / f"{kind}-{streets[number].stem}.npz").exists():
            backdrop = _patchwork(streets, np.random.default_rng(number)) if kind == "staged" else None
            _store(stored, streets[number], backdrop)
