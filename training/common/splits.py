"""Which photos a model may learn from, which steer its making, and which only score it."""

import csv
import json
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from common.paths import PHOTOS

Split = Literal["train", "tune", "score"]

_HELD_OUT = json.loads((Path(__file__).resolve().parents[1] / "held-out.json").read_text())


@dataclass(frozen=True)
class GarmentPhoto:
    path: Path
    contributor: int
    kind: str
    category: str


def _split_of(group: str, member: int) -> Split:
    if member in _HELD_OUT["score"][group]:
        return "score"
    return "tune" if member in _HELD_OUT["tune"][group] else "train"


def garment_photos(split: Split) -> list[GarmentPhoto]:
    with (PHOTOS / "garments.csv").open() as table:
        photos = [
            GarmentPhoto(PHOTOS / "garments" / row["file"], int(row["contributor"]), row["kind"], row["category"])
            for row in csv.DictReader(table)
        ]
    return [photo for photo in photos if _split_of("contributors", photo.contributor) == split]


def street_photos(split: Split) -> list[Path]:
    return [path for path in sorted((PHOTOS / "street").glob("*.jpg")) if _split_of("street", int(path.stem)) == split]
