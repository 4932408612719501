"""The street photos' pixel labels, as their makers numbered them."""

import csv
from pathlib import Path

import numpy as np
from PIL import Image

from common.paths import PHOTOS
from common.splits import Split, street_photos

with (PHOTOS / "street-labels.csv").open() as _table:
    LABEL = {row["label"]: int(row["value"]) for row in csv.DictReader(_table)}


def street_labels(stem: str) -> np.ndarray:
    with Image.open(PHOTOS / "street-labels" / f"{stem}.png") as image:
        return np.array(image)


def labelled_as(labels: np.ndarray, *names: str) -> np.ndarray:
    return np.isin(labels, [LABEL[name] for name in names])


def labelled_photos(split: Split) -> list[Path]:
    """The street photos, but for any whose labels are blank."""
    return [photo for photo in street_photos(split) if street_labels(photo.stem).any()]
