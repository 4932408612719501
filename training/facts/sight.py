"""All that the head is told about some squares."""

from typing import NamedTuple

from torch import Tensor

from facts.palette import palette
from facts.silhouette import silhouette


class Sight(NamedTuple):
    pooled: Tensor
    palettes: Tensor
    silhouettes: Tensor
    # A quarter of each swatch's pixels, as (n, count, 4).
    pixels: Tensor

    @classmethod
    def of(cls, pooled: Tensor, swatches: Tensor) -> "Sight":
        pixels = swatches[:, ::2, ::2].flatten(1, 2).to(pooled.dtype)
        return cls(pooled, palette(swatches), silhouette(swatches), pixels)

    def take(self, rows: Tensor) -> "Sight":
        return Sight(*(part.index_select(0, rows) for part in self))
