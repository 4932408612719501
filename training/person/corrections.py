"""Corrections to the street photos' labels, for training only. Scoring takes the labels as their makers left them."""

import csv
from pathlib import Path

import cv2
import numpy as np

from common.street import LABEL, street_labels
from person.labels import (
    ARM_SKIN,
    BACKGROUND,
    BAG,
    BITS_OF_LABEL,
    BOTTOM,
    DRESS,
    GROUP_OF_PART,
    GROUPS,
    PART_BITS,
    SKIN,
    SKIRT,
    any_of,
)

# Model-labelled: the parts that one label of one photo may be.
with Path(__file__).with_suffix(".csv").open() as _table:
    _RENAMED = list(csv.DictReader(_table))

# A share of the figure's height. Nearly half of the "dresses" do not reach it, and are skirts.
BUST_LEVEL = 0.3
# A share of the figure's area. Larger "accessories" are bags, books and fans.
LARGEST_JEWEL = 0.008
# Rows and columns around a hand or a bag in which a handle may hang.
HANDLE_REACH = (135, 55)
# A label that the head finds less likely than this, over a square of this many pixels, is mostly a slip of the brush.
IMPLAUSIBLE, SLIP = 0.2, 5


def renamed(photo: Path) -> np.ndarray:
    labels, bits = street_labels(photo.stem), BITS_OF_LABEL.copy()
    _, top, _, height = cv2.boundingRect(labels)
    for label in (LABEL["dress"], LABEL["skirt"]):
        above_bust = (labels[: int(top + BUST_LEVEL * height)] == label).sum() / ((labels == label).sum() + 1)
        bits[label] = DRESS * (above_bust > 0.005) | (BOTTOM | SKIRT) * (above_bust < 0.06)
    bits[[LABEL[name] for name in ("gloves", "bracelet", "ring", "watch")]] = ARM_SKIN
    if (labels == LABEL["accessories"]).sum() > LARGEST_JEWEL * np.count_nonzero(labels):
        bits[LABEL["accessories"]] &= ~SKIN
    for row in _RENAMED:
        if row["photo"] == photo.stem:
            bits[LABEL[row["label"]]] = any_of(row["parts"].split())
    return bits[labels]


def doubt_handles(labels: np.ndarray) -> np.ndarray:
    """The makers often leave out the handles between a hand and a bag."""
    bag, hand = (cv2.dilate((labels == part).astype(np.uint8), np.ones(HANDLE_REACH)) > 0 for part in (BAG, ARM_SKIN))
    return labels | BAG * (bag & hand & (labels == BACKGROUND))


def doubt_slips(labels: np.ndarray, parts: np.ndarray) -> np.ndarray:
    """Where the present head firmly reads other `parts`, as on a forgotten shoe or lock of hair, either is right."""
    plausible = (parts @ GROUP_OF_PART * (labels[..., None] & list(GROUPS.values()) > 0)).sum(2)
    slips = cv2.morphologyEx((plausible < IMPLAUSIBLE).astype(np.uint8), cv2.MORPH_OPEN, np.ones((SLIP, SLIP)))
    return labels | PART_BITS[parts.argmax(2)] * (cv2.dilate(slips, np.ones((SLIP, SLIP))) > 0)
