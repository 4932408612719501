"""A piece's outline as a few numbers. Its proportions tell a hem better than the backbone does."""

import torch
from torch import Tensor
from torch.nn import functional

# A swatch is summed over squares of this many pixels.
_CELL = 4
_LEVELS = 12


def silhouette(swatches: Tensor) -> Tensor:
    """How much of each cell the piece covers, and its width for its length at even steps from top to bottom."""
    cover = swatches[..., 3]
    cells = functional.avg_pool2d((cover + cover.flip(2))[:, None], _CELL)
    widths = cover.sum(2)
    is_there = (widths / 3).clamp(1e-4, 1)
    length = is_there.sum(1, keepdim=True)
    level = _LEVELS * is_there.cumsum(1) / length - 0.5
    nearness = (-((level[:, None] - torch.arange(_LEVELS)[:, None]) ** 2)).exp() * is_there[:, None] + 1e-6
    proportions = (nearness * widths[:, None]).sum(2) / nearness.sum(2) / length
    return torch.cat([cells[..., : cells.shape[3] // 2].flatten(1), 6 * (proportions + 0.1).log()], 1)
