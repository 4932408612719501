"""A photo with its labels, and the tools and materials for painting on it."""

from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from common.images import read_rgb
from common.paths import WORK
from common.splits import GarmentPhoto, garment_photos
from person.labels import BACKGROUND

FOLDER = WORK / "person"
NOTES, PORTRAITS = FOLDER / "notes", FOLDER / "portraits"


class Box(NamedTuple):
    left: int
    top: int
    width: int
    height: int


@dataclass(frozen=True)
class Scene:
    rgb: np.ndarray
    labels: np.ndarray

    @cached_property
    def figure(self) -> Box:
        return bounds_of(self.labels != BACKGROUND)


def bounds_of(mask: np.ndarray) -> Box:
    return Box(*cv2.boundingRect(mask.view(np.uint8)))


def notes_of(photo: Path) -> Path:
    return NOTES / f"{photo.stem}.npz"


def write_notes(photo: Path, labels: np.ndarray, hands: list[np.ndarray]) -> None:
    NOTES.mkdir(parents=True, exist_ok=True)
    np.savez_compressed(notes_of(photo), labels=labels, hands=np.reshape(hands, (-1, 2)))


def read_scene(photo: Path) -> tuple[Scene, np.ndarray]:
    """With the knuckles of those hands whose outlines are exact."""
    with np.load(notes_of(photo)) as notes:
        return Scene(read_rgb(photo).astype(np.float32), notes["labels"]), notes["hands"]


def nearest_labels(labels: np.ndarray, known: np.ndarray) -> np.ndarray:
    _, nearest = cv2.distanceTransformWithLabels(
        (~known).view(np.uint8), cv2.DIST_L2, 5, labelType=cv2.DIST_LABEL_PIXEL
    )
    return labels[known][nearest - 1]


def ripples(shape: tuple[int, ...], rows: int, columns: int, rng: Generator) -> np.ndarray:
    """Smooth noise with that many bumps down and across."""
    return cv2.resize(rng.standard_normal((rows, columns), np.float32), shape[::-1], interpolation=cv2.INTER_CUBIC)


def random_paint(rng: Generator) -> np.ndarray:
    return rng.uniform(90, 245) * (1 - rng.uniform(0, 1) ** 2 * np.array([0, 0.25, 0.5])) + rng.normal(0, 8, 3)


@cache
def _unworn(categories: tuple[str, ...]) -> list[GarmentPhoto]:
    return [photo for photo in garment_photos("train") if photo.category in categories]


def random_unworn(rng: Generator, categories: tuple[str, ...] = ("top", "dress")) -> GarmentPhoto:
    return _unworn(categories)[rng.integers(len(_unworn(categories)))]


def random_garment(rng: Generator) -> np.ndarray:
    return cv2.resize(read_rgb(random_unworn(rng).path), (400, 500))


def tiled(swatch: np.ndarray, height: int, width: int) -> np.ndarray:
    below, beside = max(0, height - len(swatch)), max(0, width - swatch.shape[1])
    return cv2.copyMakeBorder(swatch.astype(np.float32), 0, below, 0, beside, cv2.BORDER_REFLECT)[:height, :width]


def random_fabric(height: int, width: int, rng: Generator) -> np.ndarray:
    zoom = rng.uniform(0.6, 1.2)
    return tiled(cv2.resize(random_garment(rng)[170:350, 140:260], None, fx=zoom, fy=zoom), height, width)
