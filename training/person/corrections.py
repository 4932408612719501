"""Corrections to the street photos' labels, for training only. Scoring takes the labels as their makers left them."""

from functools import cache

import cv2
import numpy as np

from common.splits import garment_photos
from person.labels import ABOVE_BAG, ARM_SKIN, LABEL, read_notes

# Model-labelled: photos whose largest upper garment is not what its label says.
_LARGEST_UPPER_IS = {
    "jacket": "1 34 76 106 114 179 279 314 317 339 408 433 537 543 561 582 627 641 648 717 721 802 808 941",
    "top": "6 19 84 198 201 293 316 331 333 337 338 374 497 517 738 748 751 806 871 882 907",
    "dress": "53 54 169 199 242 379 612 658 667 924 942",
}
_UPPERS = "blazer blouse bodysuit cape cardigan coat jacket jumper shirt suit sweater sweatshirt t-shirt top vest"
# A share of the figure's height. Nearly half of the "dresses" do not reach it, and are skirts.
BUST_LEVEL = 0.3
# Cells of 8 pixels, and the rows and columns of them around a hand or a bag in which a handle may hang.
CELL, HANDLE_REACH = 8, (17, 7)
# For each category of unworn garment: its label, and the shares of the photo's height between which it surely lies.
_SURELY_CLOTH = {
    "top": ("top", 0.36, 0.68),
    "top|outer": ("vest", 0.36, 0.68),
    "outer": ("coat", 0.36, 0.68),
    "dress": ("dress", 0.36, 0.68),
    "bottom": ("pants", 0.3, 0.4),
}


@cache
def _renaming(photo: str) -> np.ndarray:
    labels = read_notes(photo)["labels"]
    renaming = np.arange(256, dtype=np.uint8)
    _, top, _, height = cv2.boundingRect(labels)
    for label in (LABEL["dress"], LABEL["skirt"]):
        above_bust = (labels[: int(top + BUST_LEVEL * height)] == label).sum() / ((labels == label).sum() + 1)
        if not 0.005 < above_bust < 0.06:
            renaming[label] = LABEL["dress" if above_bust >= 0.06 else "skirt"]
    for name, photos in _LARGEST_UPPER_IS.items():
        if photo.lstrip("0") in photos.split():
            largest = max(_UPPERS.split(), key=lambda upper: (labels == LABEL[upper]).sum())
            renaming[LABEL[largest]] = LABEL[name]
    return renaming


def _doubt_handles(labels: np.ndarray) -> np.ndarray:
    def near(*wanted: int) -> np.ndarray:
        return cv2.dilate(np.isin(labels[::CELL, ::CELL], wanted).astype(np.uint8), np.ones(HANDLE_REACH, np.uint8))

    between = near(LABEL["bag"], LABEL["purse"]) & near(ARM_SKIN)
    is_between = cv2.resize(between, labels.shape[::-1], interpolation=cv2.INTER_NEAREST) > 0
    return np.where(is_between & (labels == 0), np.uint8(ABOVE_BAG), labels)


@cache
def _unworn_categories() -> dict[str, str]:
    return {garment.path.stem: garment.category for garment in garment_photos("train")}


def _mark_cloth(labels: np.ndarray, photo: str) -> np.ndarray:
    """Names the middle of an unworn garment, or the head would be free to take any plain cloth for background."""
    if (category := _unworn_categories()[photo]) in _SURELY_CLOTH:
        name, top, bottom = _SURELY_CLOTH[category]
        height, width = labels.shape
        labels[int(top * height) : int(bottom * height), int(0.37 * width) : int(0.63 * width)] = LABEL[name]
    return labels


def correct(labels: np.ndarray, photo: str) -> np.ndarray:
    """Takes the labels of any view of the named photo."""
    if photo in _unworn_categories():
        return _mark_cloth(labels, photo)
    return _doubt_handles(cv2.LUT(labels, _renaming(photo)))
