"""Projects a sticker on the directions in which garments differ most and pictures of one garment differ least."""

import torch
from torch import Tensor
from torch.nn import functional

from facts.pooling import MEAN, SPREAD, SUMMARY
from facts.selection import Blocks, Components

APPEARANCE: Blocks = {SUMMARY: (9, 12), MEAN: (3, 6, 9, 12), SPREAD: (6, 9)}
COMPONENTS = 384
# The same as in vision/src/similarity/likeness.ts.
LENGTH = 256
# There are too few copies to measure every covariance, so the diagonal counts this much more.
CAUTION = 0.4


class Identity(Components):
    def __init__(self, garments: Tensor, originals: Tensor, copies: Tensor) -> None:
        super().__init__(APPEARANCE, garments, COMPONENTS)
        changes = super().forward(originals) - super().forward(copies)
        scatter = changes.T @ changes
        _, steadiest_first = torch.linalg.eigh(scatter + CAUTION * scatter.diag().diag())
        self.projection = self.projection @ steadiest_first[:, :LENGTH]

    def forward(self, pooled: Tensor) -> Tensor:
        return functional.normalize(super().forward(pooled))
