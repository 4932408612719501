"""Colour, noise and filters on float images."""

from functools import cache
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Field = NDArray[Any]

GAMMA = 2.2


def rgb(code: str) -> Field:
    return (np.frombuffer(bytes.fromhex(code[1:]), np.uint8).astype(np.float32) / 255) ** GAMMA


def to_bytes(linear: Field) -> Field:
    return (np.clip(linear, 0, 1) ** (1 / GAMMA) * 255 + 0.5).astype(np.uint8)


def ramp(values: Field, start: float, end: float) -> Field:
    """0 at `start`, 1 at `end`, and smooth between."""
    share = np.clip((values - start) / (end - start), 0, 1)
    return share * share * (3 - 2 * share)


def mix(under: Field, over: Field, cover: Field) -> Field:
    return under + (over - under) * cover[..., None]


def wave(values: Field, period: float) -> Field:
    return np.cos(values * (2 * np.pi / period))


@cache
def _lattice(seed: int) -> Field:
    return np.random.default_rng(seed).standard_normal((256, 256), np.float32)


def noise(u: Field, v: Field, seed: int = 0) -> Field:
    """Smooth noise with features one unit wide and a deviation near 1."""
    columns, rows = (u % 256).astype(np.float32), (v % 256).astype(np.float32)
    return cv2.remap(_lattice(seed), columns, rows, cv2.INTER_CUBIC, borderMode=cv2.BORDER_WRAP)


def blur(image: Field, sigma: float) -> Field:
    """A Gaussian blur, done at a lower resolution where it is wide."""
    image = image.astype(np.float32)
    shrink = int(sigma / 4)
    if shrink < 2:
        return cv2.GaussianBlur(image, (0, 0), sigma)
    rows, columns = image.shape[:2]
    small = cv2.resize(image, (columns // shrink + 1, rows // shrink + 1), interpolation=cv2.INTER_AREA)
    large = cv2.resize(cv2.GaussianBlur(small, (0, 0), sigma / shrink), (columns, rows))
    return cv2.GaussianBlur(large, (0, 0), shrink / 2)


def swell(u: Field, v: Field, seed: int) -> Field:
    """Like `noise`, but a sum of waves: no lattice shows when its slope is lit."""
    random = np.random.default_rng(seed)
    total = np.zeros_like(u)
    for across, down, phase in random.normal(0, (1.6, 1.6, 9), (12, 3)).tolist():
        total += np.sin(u * across + v * down + phase)
    return total / 2.45


def turned(x: Field, y: Field, radians: float) -> tuple[Field, Field]:
    cos, sin = float(np.cos(radians)), float(np.sin(radians))
    return x * cos - y * sin, x * sin + y * cos
