"""One picture that the head learns from."""

import zlib
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from PIL import Image

from facts.features import features_of
from facts.labels import Labels
from facts.squares import on_white

Random = np.random.Generator


@dataclass(frozen=True)
class Example:
    sticker: str
    version: str
    labels: Labels
    make: Callable[[Random], Image.Image]
    # Whether `make` gives a finished square in place of a sticker.
    is_in_place: bool = False

    @property
    def photo(self) -> str:
        return self.sticker.split("-")[0]

    @property
    def source(self) -> str:
        return self.sticker.split("/")[0]

    def random(self) -> Random:
        return np.random.default_rng(zlib.crc32(f"{self.sticker}.{self.version}".encode()))

    def features(self) -> tuple[np.ndarray, np.ndarray]:
        def square() -> Image.Image:
            picture = self.make(self.random())
            return picture if self.is_in_place else on_white(picture)

        return features_of(f"{self.sticker}.{self.version}", square)
