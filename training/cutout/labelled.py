"""Real photos with their answers, and the marks that corrections.csv has for them (see answers.py)."""

import csv
from collections import defaultdict
from functools import cache
from pathlib import Path

import numpy as np

from common.masks import read_layers
from cutout.photos import FOLDER, home_photos, read_small, shop_photos
from cutout.scene import Scene

Mark = tuple[str, int, np.ndarray]


@cache
def _corrections() -> dict[str, list[Mark]]:
    marks = defaultdict(list)
    with Path(__file__).with_name("corrections.csv").open() as table:
        for row in csv.DictReader(table):
            points = np.array(row["points"].split(), float).reshape(-1, 2)
            marks[row["photo"]].append((row["mark"], int(row["width"]), points))
    return dict(marks)


def answer_path(photo: Path) -> Path:
    return FOLDER / "answers" / f"{photo.stem}.png"


def marks_of(photo: Path) -> list[Mark]:
    return _corrections().get(photo.stem, [])


def is_marked(photo: Path, *kinds: str) -> bool:
    return any(kind in kinds for kind, _, _ in marks_of(photo))


def is_usable(photo: Path) -> bool:
    return answer_path(photo).exists() and not is_marked(photo, "unusable")


def is_hung(photo: Path) -> bool:
    return is_marked(photo, "top", "hanger")


@cache
def flat_photos(*kinds: str) -> list[Path]:
    """The usable home photos without a hanger, of these kinds or else of all."""
    paths = [photo.path for photo in home_photos() if photo.kind in kinds or not kinds]
    return [path for path in paths if is_usable(path) and not is_hung(path)]


@cache
def product_photos() -> list[Path]:
    return [path for path in shop_photos() if is_usable(path)]


def labelled_scene(photo: Path) -> Scene:
    garment, cover, unknown = read_layers(answer_path(photo))
    rgb = read_small(photo).astype(np.float32)
    return Scene(rgb, garment.copy(), garment, cover, unknown, is_cover_whole=not is_hung(photo))
