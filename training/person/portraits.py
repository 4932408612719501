"""Labels the openly licensed Fashionpedia photos in portraits.csv: more dresses, poses, builds and dark rooms.

The present head names the parts, but for those that the table says are absent, and SAM checks its outline.
"""

import argparse
import csv
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from common.images import read_rgb
from common.masks import bounds, overlap
from common.paint import blur
from common.sam import Teacher
from person.labels import ARM, BACKGROUND, GARMENT, GROUP_OF_PART, NOT_ARM, PART_BITS, SKIN, any_of
from person.reading import read_parts
from person.scene import PORTRAITS, bounds_of, nearest_labels, write_notes

GLANCE_PATCHES, PATCHES = 150, 760
# A share of the figure's height, around it.
MARGIN = 0.07
# In pixels: about as large as a street photo's figure.
AREA = 240_000
# Over a square of this many pixels, a doubt is more than an edge, and any part that is likely enough is right.
WIDE_DOUBT, LIKELY, SURE = 7, 0.2, 0.8


def _wide(mask: np.ndarray) -> np.ndarray:
    return cv2.morphologyEx(mask.view(np.uint8), cv2.MORPH_OPEN, np.ones((WIDE_DOUBT, WIDE_DOUBT))) > 0


def _main_figure(parts: np.ndarray) -> np.ndarray:
    _, regions = cv2.connectedComponents((parts[..., 0] < 0.5).view(np.uint8))
    return regions == 1 + np.bincount(regions.ravel())[1:].argmax()


def label(parts: np.ndarray, arm_share: np.ndarray, outlines: list[np.ndarray], absent: np.uint16) -> np.ndarray:
    figure, is_garment = _main_figure(parts), PART_BITS & GARMENT > 0
    outline = max((blur(logits, 1.2) > 0 for logits in outlines), key=lambda mask: overlap(mask, figure))
    shares = (parts + 1e-3) * (PART_BITS & (BACKGROUND | absent) == 0)
    shares[..., is_garment] *= (parts @ is_garment / (shares @ is_garment))[..., None]
    shares /= shares.sum(2, keepdims=True)
    groups = shares @ GROUP_OF_PART @ GROUP_OF_PART.T
    labels = PART_BITS[(groups + 0.01 * shares).argmax(2)]
    labels |= (shares > LIKELY) @ PART_BITS * _wide(shares.max(2) < SURE)
    labels |= (labels == SKIN) * (ARM * (arm_share > 0.95) | NOT_ARM * (arm_share < 0.05))
    disputed = _wide(figure != outline)
    return np.where(figure | disputed, nearest_labels(labels, figure), BACKGROUND) | BACKGROUND * disputed


def to_size(rgb: np.ndarray) -> np.ndarray:
    zoom = min(1, np.sqrt(AREA / rgb[..., 0].size))
    return cv2.resize(rgb, None, fx=zoom, fy=zoom, interpolation=cv2.INTER_AREA)


def store(name: str, rgb: np.ndarray, labels: np.ndarray) -> None:
    PORTRAITS.mkdir(parents=True, exist_ok=True)
    Image.fromarray(rgb).save(path := (PORTRAITS / name).with_suffix(".webp"))
    write_notes(path, labels, [])


def add_portrait(photo: Path, absent: np.uint16) -> None:
    rgb = read_rgb(photo)
    left, top, width, height = bounds_of(_main_figure(read_parts(rgb, GLANCE_PATCHES)[0]))
    margin = int(MARGIN * height)
    rgb = to_size(rgb[max(0, top - margin) : top + height + margin, max(0, left - margin) : left + width + margin])
    parts, arm_share = read_parts(rgb, PATCHES)
    outlines = Teacher(rgb, 512).in_box(bounds(_main_figure(parts)))
    store(photo.name, rgb, label(parts, arm_share, outlines, absent))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="Fashionpedia's test photos")
    folder = parser.parse_args().folder
    with Path(__file__).with_suffix(".csv").open() as table:
        for row in csv.DictReader(table):
            add_portrait(folder / row["file"], any_of(row["absent"].split()))


if __name__ == "__main__":
    main()
