"""A photo with its labels, and the tools and materials for painting on it."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from common.images import read_rgb
from common.splits import garment_photos


@dataclass(frozen=True)
class Scene:
    rgb: np.ndarray
    labels: np.ndarray


def blur(image: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(image.astype(np.float32), (0, 0), sigma)


def blend(under: np.ndarray, over: np.ndarray, alpha: np.ndarray) -> np.ndarray:
    return (under + (over - under) * alpha[..., None]).astype(np.float32)


def random_paint(rng: Generator) -> np.ndarray:
    return rng.uniform(90, 245) * (1 - rng.uniform(0, 1) ** 2 * np.array([0, 0.25, 0.5])) + rng.normal(0, 8, 3)


@cache
def _unworn() -> list[Path]:
    return [photo.path for photo in garment_photos("train") if photo.category in ("top", "dress")]


def random_garment(rng: Generator) -> np.ndarray:
    return cv2.resize(read_rgb(_unworn()[rng.integers(len(_unworn()))]), (400, 500))


def random_fabric(height: int, width: int, rng: Generator) -> np.ndarray:
    swatch = random_garment(rng)[170:350, 140:260]
    return np.pad(swatch, ((0, height), (0, width), (0, 0)), "reflect")[:height, :width]
