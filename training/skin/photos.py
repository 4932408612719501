"""The street photos for training, each with its bare skin and its pose."""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np

from common.images import read_rgb
from common.paint import blur
from common.paths import WORK
from common.street import labelled_as, labelled_photos, street_labels
from person.arms import find_landmarks

# BlazePose's landmarks on the person's own left and right.
NOSE, EARS, SHOULDERS, WRISTS, HIPS = 0, [7, 8], [11, 12], [15, 16], [23, 24]


@dataclass(frozen=True)
class Photo:
    number: int
    log_colour: np.ndarray
    skin: np.ndarray
    landmarks: np.ndarray

    @property
    def unit(self) -> float:
        """The distance from the shoulders to the hips."""
        return float(np.linalg.norm(self.landmarks[SHOULDERS].mean(0) - self.landmarks[HIPS].mean(0)))

    @property
    def channels(self) -> np.ndarray:
        """Log colour and skin."""
        return np.dstack([self.log_colour, blur(self.skin, 0.7)])

    def swatch(self, corner: np.ndarray, across: np.ndarray, down: np.ndarray, size: tuple[int, int]) -> np.ndarray:
        """The channels on a grid with those steps."""
        flags = cv2.WARP_INVERSE_MAP | cv2.INTER_CUBIC
        return cv2.warpAffine(self.channels, np.column_stack([across, down, corner]), size, flags=flags)


def posed_photos(as_skin: tuple[str, ...] = ("skin",)) -> Iterator[Photo]:
    (WORK / "skin").mkdir(parents=True, exist_ok=True)
    for path in labelled_photos("train"):
        rgb, labels, stored = read_rgb(path), street_labels(path.stem), WORK / "skin" / f"{path.stem}.npy"
        if not stored.exists():
            np.save(stored, find_landmarks(rgb, labels))
        skin = labelled_as(labels, *as_skin).astype(np.uint8)
        yield Photo(int(path.stem), np.log(rgb + np.float32(4)), skin, np.load(stored))
