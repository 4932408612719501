"""Projects a sticker on the directions in which garments differ most and pictures of one garment differ least."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from facts.network import Blocks, Selection
from facts.pooling import MEAN, SPREAD, SUMMARY

APPEARANCE: Blocks = {SUMMARY: (9, 12), MEAN: (3, 6, 9, 12), SPREAD: (6, 9)}
COMPONENTS = 384
# The same as in vision/src/similarity/likeness.ts.
LENGTH = 256
# There are too few copies to measure every covariance, so the diagonal counts this much more.
CAUTION = 0.4


class Identity(nn.Module):
    def __init__(self, garments: Tensor, originals: Tensor, copies: Tensor) -> None:
        super().__init__()
        self.selection = Selection(APPEARANCE, garments)
        _, strengths, directions = torch.pca_lowrank(self.selection(garments), COMPONENTS)
        whitening = directions / strengths * len(garments) ** 0.5
        changes = (self.selection(originals) - self.selection(copies)) @ whitening
        scatter = changes.T @ changes
        _, steadiest_first = torch.linalg.eigh(scatter + CAUTION * scatter.diag().diag())
        self.projection = nn.Buffer(whitening @ steadiest_first[:, :LENGTH])

    def forward(self, pooled: Tensor) -> Tensor:
        return functional.normalize(self.selection(pooled) @ self.projection)
