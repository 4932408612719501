"""A picture with its answers, and how it is cached as an example."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np

from cutout.features import CHANNELS, squeezed_features
from cutout.photos import CELL, FOLDER, PATCH_COUNT, Size, resize, view_size

EXAMPLES = FOLDER / "examples"
# In a cached example, coverages run from 0 to FULL, and UNKNOWN marks pixels that teach nothing.
FULL, UNKNOWN = 254, 255


@dataclass
class Scene:
    """All arrays are float32. `rgb` runs to 255 and the masks to 1. `solid` is what comes along when it is pasted."""

    rgb: np.ndarray
    solid: np.ndarray
    garment: np.ndarray
    cover: np.ndarray
    unknown: np.ndarray
    is_worn: bool = False
    # In real photos a hanger is marked only where it lies on the cloth.
    is_cover_whole: bool = True
    patches: int = PATCH_COUNT

    @classmethod
    def of(cls, rgb: np.ndarray, garment: np.ndarray | float = 0) -> "Scene":
        masks = np.zeros((4, *rgb.shape[:2]), np.float32)
        masks[:2] = garment
        return cls(rgb.astype(np.float32), *masks)

    @property
    def size(self) -> Size:
        return self.rgb.shape[1], self.rgb.shape[0]

    def changed(self, change: Callable[[np.ndarray], np.ndarray]) -> "Scene":
        layers = (self.rgb, self.solid, self.garment, self.cover, self.unknown)
        rgb, solid, garment, cover, unknown = (np.ascontiguousarray(change(layer)) for layer in layers)
        return replace(self, rgb=rgb, solid=solid, garment=garment, cover=cover, unknown=unknown)

    def cropped(self, left: float, top: float, right: float, bottom: float) -> "Scene":
        """The part of the box that lies in the picture."""
        return self.changed(lambda layer: layer[max(0, int(top)) : int(bottom), max(0, int(left)) : int(right)])


def save_example(name: str, scene: Scene, features: np.ndarray | None = None) -> None:
    rgb = np.clip(scene.rgb, 0, 255).astype(np.uint8)
    if features is None:
        features = squeezed_features(resize(rgb, view_size(rgb.shape[1] / rgb.shape[0], scene.patches)))
    rows, columns = features.shape[:2]
    size = (columns * CELL, rows * CELL)
    answers = np.rint(np.clip(resize(np.dstack([scene.garment, scene.cover]), size), 0, 1) * FULL).astype(np.uint8)
    answers[resize(scene.unknown, size) > 0.5] = UNKNOWN
    if not scene.is_cover_whole:
        answers[answers.max(2) < FULL // 2, 1] = UNKNOWN
    EXAMPLES.mkdir(exist_ok=True)
    np.save(EXAMPLES / f"{name}.pixels.npy", np.dstack([resize(rgb, size), answers]))
    np.save(EXAMPLES / f"{name}.npy", np.dstack([features, np.full((rows, columns), scene.is_worn, np.int8)]))
    # Training may already be running, and must never see half a file.
    (EXAMPLES / f"{name}.npy").rename(EXAMPLES / f"{name}.patches.npy")


def load_example(path: Path) -> tuple[np.ndarray, bool, np.ndarray]:
    """The features, whether it is worn, and the pixels with their two answers."""
    patches = np.load(path)
    pixels = np.load(str(path).replace(".patches.", ".pixels."), mmap_mode="r")
    return patches[..., :CHANNELS], bool(patches[0, 0, -1]), pixels
