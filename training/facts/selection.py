"""Picks what a head reads from the pooled features."""

import torch
from torch import Tensor, nn

from common.backbone import TAPPED_LAYERS, WIDTH

# For each row of a pooled sticker, the backbone layers that are taken from it.
Blocks = dict[int, tuple[int, ...]]


class Selection(nn.Module):
    """Takes some blocks and standardises them."""

    def __init__(self, blocks: Blocks, pooled: Tensor) -> None:
        super().__init__()
        taps = len(TAPPED_LAYERS)
        self.places = torch.tensor([row * taps + TAPPED_LAYERS.index(layer) for row in blocks for layer in blocks[row]])
        self.deviation, self.mean = torch.std_mean(self._take(pooled), 0)
        self.width = len(self.mean)

    def _take(self, pooled: Tensor) -> Tensor:
        return pooled.reshape(pooled.shape[0], -1, WIDTH).index_select(1, self.places).flatten(1).float()

    def forward(self, pooled: Tensor) -> Tensor:
        return (self._take(pooled) - self.mean) / self.deviation


class Components(nn.Module):
    """The principal components of some blocks, whitened."""

    def __init__(self, blocks: Blocks, pooled: Tensor, count: int) -> None:
        super().__init__()
        self.selection = Selection(blocks, pooled)
        _, strengths, directions = torch.pca_lowrank(self.selection(pooled), count)
        self.projection = nn.Buffer(directions / strengths * len(pooled) ** 0.5)

    def forward(self, pooled: Tensor) -> Tensor:
        return self.selection(pooled) @ self.projection
