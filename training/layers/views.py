"""Frames the clothes of a street photo as the server does, and in other ways that they might be seen."""

from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from PIL import Image, ImageFilter

from common.backbone import PATCH
from common.street import street_labels
from facts.alter import recolour
from person.labels import BITS_OF_LABEL, GARMENT

# These three are the same as in vision/src/person/revisitLayers.ts. The margin is a share of the clothes' length.
COLUMNS, ROWS = 14, 30
MARGIN = 0.06
SIZE = (COLUMNS * PATCH, ROWS * PATCH)
# How often a view is cut off above the feet, and how often one of its garments gets another colour.
CUT_OFF, RECOLOURED = 0.15, 0.3

IS_CLOTH = BITS_OF_LABEL & GARMENT > 0


class View(NamedTuple):
    rgb: np.ndarray
    # The makers' label of each pixel of cloth, and 0 elsewhere.
    labels: np.ndarray


def _framed(photo: Path, margins: np.ndarray) -> View:
    labels = street_labels(photo.stem)
    labels *= IS_CLOTH[labels]
    left, top, width, height = cv2.boundingRect(labels)
    frame = np.array([left, top, left + width, top + height]) + [-1, -1, 1, 1] * margins * max(width, height)
    with Image.open(photo) as image:
        box = frame.clip(0, image.size * 2).tolist()
        rgb = image.convert("RGB").resize(SIZE, Image.Resampling.LANCZOS, box)
    return View(np.array(rgb), np.array(Image.fromarray(labels).resize(SIZE, Image.Resampling.NEAREST, box)))


def view_of(photo: Path, take: int) -> View:
    """The first take is what the server sees, and every other one is mirrored."""
    if take == 0:
        return _framed(photo, np.full(4, MARGIN))
    random = np.random.default_rng([int(photo.stem), take])
    margins = MARGIN * random.uniform(0.2, 1.8, 4)
    if random.random() < CUT_OFF:
        margins[3] = -random.uniform(0.1, 0.5)
    rgb, labels = _framed(photo, margins)
    picture = Image.fromarray(rgb)
    for label in np.unique(labels[labels > 0]):
        if random.random() < RECOLOURED:
            garment = Image.fromarray(labels == label).convert("L").filter(ImageFilter.BoxBlur(0.5))
            picture.paste(recolour(picture, random), mask=garment)
    return View(*(np.array(each)[:, :: (-1) ** take].copy() for each in (picture, labels)))
