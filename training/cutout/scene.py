"""A picture with its answers."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import numpy as np

from cutout.photos import Size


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

    @classmethod
    def of(cls, rgb: np.ndarray, garment: np.ndarray | float = 0) -> "Scene":
        masks = np.zeros((4, *rgb.shape[:2]), np.float32)
        masks[:2] = garment
        return cls(rgb.astype(np.float32, order="C"), *masks)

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
