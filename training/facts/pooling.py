"""Sums the backbone's patches over a piece into a few vectors. It has no weights, so its results can be cached."""

import torch
from torch import Tensor
from torch.nn import functional

from common.backbone import PATCH

SIDE = 224
GRID = SIDE // PATCH

# The rows of a pooled sticker. ACROSS and DOWN say how the patches change to the right and downward,
# FLANKS how the outer columns differ from the middle.
SUMMARY, MEAN, SPREAD, ACROSS, DOWN, FLANKS = range(6)

# Colours are read from every fourth pixel of every fourth row.
SWATCH_STEP = 4


def pool(summary: Tensor, patches: Tensor, alpha: Tensor) -> Tensor:
    """(1, 1536), (1, 1536, GRID, GRID) and (1, SIDE, SIDE) to (1, 6, 1536)."""
    cover = functional.avg_pool2d(alpha[None], PATCH).flatten() + 1e-6
    weights = cover / cover.sum()

    def standardise(values: Tensor) -> Tensor:
        centred = values - (weights * values).sum()
        return centred / ((weights * centred**2).sum() + 0.1).sqrt()

    cells = torch.arange(GRID * GRID)
    x, y = standardise((cells % GRID).float()), standardise((cells // GRID).float())
    tokens = patches[0].flatten(1).T
    mean = weights[None] @ tokens
    spread = (weights[None] @ (tokens - mean) ** 2).sqrt()
    moments = (torch.stack([x, y, standardise(x**2)]) * weights) @ tokens
    return torch.cat([summary, mean, spread, moments])[None]


def swatch(pixels: Tensor, alpha: Tensor) -> Tensor:
    """A small RGBA copy of the sticker, from 0 to 1."""
    return torch.cat([pixels.float() / 255, alpha[..., None]], 3)[:, 2::SWATCH_STEP, 2::SWATCH_STEP]
